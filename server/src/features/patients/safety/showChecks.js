import { found } from '@ambervial/domain/errors';
import { Order } from '../../../db/models/index.js';
import { recordLooks } from '../consents/looks.js';
import { openPatient } from '../records/openPatient.js';
import { checkPatient } from './checkPatient.js';
import { withRestOfOrder } from './withRestOfOrder.js';

/** The alerts show clinical details, so the look is recorded: in the audit log, and for the person who shared some. */
export const showChecks = async (staff, { productIds = [], lines = [], orderId, ...request }) => {
  const order = orderId && found(await Order.visibleTo({ staff }).findByPk(orderId));
  const patientId = request.patientId ?? order.patientId;
  const asked = [...lines, ...productIds.map(productId => ({ productId, mayBeOwed: true }))];

  const { consentIds, ...checks } = await checkPatient(staff, {
    patient: patientId && (await openPatient(staff, patientId)),
    order,
    branchId: order?.branchId ?? request.branchId,
    lines: order ? await withRestOfOrder(asked, order.id) : asked,
  });
  await recordLooks(staff, consentIds, 'checks');
  return checks;
};
