import { checkVersion } from '@ambervial/domain/checkVersion';
import { found } from '@ambervial/domain/errors';
import { chargesToAdd } from '@ambervial/domain/procurement/charges';
import { changesNothing, changesOf } from '@ambervial/domain/procurement/deliveryChanges';
import { planCorrection } from '@ambervial/domain/procurement/planCorrection';
import { checkSupplier } from '@ambervial/domain/procurement/receiveOnOrder';
import { createOnce } from '../../../db/createOnce.js';
import { Delivery, DeliveryCorrection, DeliveryLine } from '../../../db/models/index.js';
import { amendDocument } from '../../balances/entries/postEntry.js';
import { audit } from '../../identity/audit/audit.js';
import { lockEverywhere } from '../../stock/ledger/lockStock.js';
import { findRecallsOf } from '../../stock/ledger/recalledLots.js';
import { lockPurchaseOrder } from '../purchaseOrders/readPurchaseOrders.js';
import { correctReturns, lockReturnsOf } from '../supplierReturns/correctReturns.js';
import { findSupplier } from '../suppliers/readSuppliers.js';
import { correctStock } from './correctStock.js';
import { findDelivery } from './readDeliveries.js';
import {
  addCharges,
  countOnOrder,
  productsOf,
  publishDelivery,
  refuseSecondInvoice,
  saveDeliveryLines,
} from './saveDelivery.js';

/** Locks a delivery, its order, all the products that it held or is to hold, and its returns. */
const lockForCorrection = async (staff, id, correction) => {
  const stored = found(await Delivery.ofBranches(staff).findByPk(id, { lock: true }));
  checkVersion(stored, correction.version, 'deliveries.changed');
  const order = stored.purchaseOrderId && (await lockPurchaseOrder(staff, stored.purchaseOrderId));
  const products = await productsOf(staff, [...(await stored.getLines()), ...correction.lines]);
  await lockEverywhere(staff, [...products.keys()]);
  const returns = await lockReturnsOf(stored);
  return { order, products, returns, delivery: await findDelivery(staff, id) };
};

const applyCorrection = async (staff, id, { id: correctionId, reason, ...correction }) => {
  const { delivery, order, products, returns } = await lockForCorrection(staff, id, correction);
  const supplier = await findSupplier(staff, correction.supplierId ?? delivery.supplierId);
  checkSupplier(order, supplier.id);
  const { currency } = staff.tenant;
  const plan = planCorrection(delivery, correction, { products, supplier, currency });
  const changes = changesOf(delivery, plan, products);
  if (changesNothing(changes)) {
    return;
  }

  await refuseSecondInvoice({ ...plan, id });
  const lines = await correctStock(staff, delivery, plan, { order, reason });
  await Delivery.update({ ...plan, version: delivery.version + 1 }, { where: { id } });
  await DeliveryLine.destroy({ where: { deliveryId: id } });
  await saveDeliveryLines(delivery, lines);

  const { at } = await DeliveryCorrection.create({
    id: correctionId,
    deliveryId: id,
    reason,
    changes,
    membershipId: staff.id,
  });
  await addCharges(staff, delivery, chargesToAdd(delivery.charges, plan), { correctionId, at });
  await amendDocument(staff, id, {
    partyId: supplier.id,
    reference: plan.invoiceNo,
    date: plan.invoiceDate,
    dueDate: plan.dueDate,
    amount: plan.total,
    note: reason,
  });
  await correctReturns(staff, returns, plan, reason);

  if (order) {
    await countOnOrder(order, { id, before: delivery.lines, after: lines });
  }
  const words = { number: delivery.number, supplierName: supplier.name, reason };
  await audit(
    staff,
    lines.length > 0 ? 'delivery.corrected' : 'delivery.cancelled',
    delivery,
    words,
  );
  await publishDelivery(delivery);
};

/** Makes a delivery what it should have been, with moves and charges dated now. */
export const correctDelivery = (staff, id, correction) => {
  const find = async () => {
    const delivery = await findDelivery(staff, id);
    return { ...delivery, recalledLots: await findRecallsOf(delivery.lines) };
  };
  return createOnce({
    id: correction.id,
    sameAs: [staff.tenantId, id, correction],
    create: () => applyCorrection(staff, id, correction).then(find),
    find,
  });
};
