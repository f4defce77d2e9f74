import { PURCHASE_STEPS } from '@ambervial/domain/procurement/purchaseOrders';
import { inTransaction } from '../../../db/connection.js';
import { PurchaseOrder } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { publishPurchaseOrder } from './publishPurchaseOrder.js';
import { findPurchaseOrder, lockForStep } from './readPurchaseOrders.js';

const AUDITED_AS = {
  submit: 'purchaseOrder.submitted',
  receive: 'purchaseOrder.received',
  close: 'purchaseOrder.closed',
  cancel: 'purchaseOrder.cancelled',
};

/** Stores the outcome of a step on a locked order, and tells the audit log and the branch. */
export const recordStep = async (staff, order, step, status = PURCHASE_STEPS[step].to) => {
  const { id, version, number, supplierName } = order;
  await PurchaseOrder.update(
    { status, version: version + 1, ...(step === 'submit' && { submittedAt: new Date() }) },
    { where: { id } },
  );
  await audit(staff, AUDITED_AS[step], order, { number, supplierName });
  await publishPurchaseOrder({ ...order, status });
  return findPurchaseOrder(staff, id);
};

export const advancePurchaseOrder = (staff, id, step, version) =>
  inTransaction(async () => recordStep(staff, await lockForStep(staff, id, step, version), step));
