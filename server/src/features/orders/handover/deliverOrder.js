import { branchOf } from '@ambervial/domain/branchReach';
import { found, Refusal } from '@ambervial/domain/errors';
import { checkReviewed } from '@ambervial/domain/orders/offer';
import { suppliedLines, suppliedProductIds } from '@ambervial/domain/orders/suppliedLines';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { createOnce } from '../../../db/createOnce.js';
import { DispatchedLot, Order, Sale } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { refuseNewAlerts } from '../../patients/safety/recheckOrder.js';
import { colleagueFor } from '../../sales/approvals/approvers.js';
import { patientOfSale } from '../../sales/till/patientOfSale.js';
import { recordSale } from '../../sales/till/recordSale.js';
import { moveStock, takeStock } from '../../stock/ledger/ledger.js';
import { lockStock } from '../../stock/ledger/lockStock.js';
import { releaseStock } from '../../stock/ledger/reservations.js';
import { listToUnpack, packedLotsOf } from '../core/bag.js';
import { withOrder, withSeenOrder } from '../core/lockOrder.js';
import { takeStep } from '../core/takeStep.js';
import { dispatchedAllocations, hasExpired } from '../packing/orderBatches.js';
import { reworkOrder } from '../packing/reworkOrders.js';
import { completeOrder } from './completeOrder.js';
import { handOverDoorPayments } from './doorPayments.js';

export const dispatchOrder = async ({ staff }, id, { version } = {}) => {
  await reworkOrder(staff, id);
  await withSeenOrder({ staff }, { id, version }, 'dispatch', async order => {
    checkReviewed(order);
    await refuseNewAlerts(staff, order);
    const taken = await takeStock(staff, order.branch, suppliedLines(order), {
      reason: 'sale',
      refId: id,
      orderId: id,
      held: await packedLotsOf(id),
    });
    await DispatchedLot.bulkCreate(taken.map(lot => ({ ...lot, orderId: id })));
    await releaseStock(id);
    await takeStep(order, 'dispatch', { staff });
  });
};

/** A recalled lot must come back. Where it reached the customer first, the books have to say so. */
const checkRecalls = async (staff, order, allocations, despiteRecall) => {
  const batchNo = [
    ...new Set(allocations.filter(lot => lot.recalled).map(lot => lot.batchNo)),
  ].join(', ');
  if (!batchNo) {
    return;
  }
  if (!despiteRecall) {
    throw new Refusal('orders.refusal.lotRecalled', { batchNo });
  }
  await audit(staff, 'order.recalledLotDelivered', order, { number: order.number, batchNo });
};

/** Makes the sale from what was paid at the door, where no branch check applies. */
export const deliverOrder = async ({ staff }, orderId, request) => {
  const { id, payments, despiteRecall, withinLimit } = request;
  const { branchId } = found(
    await Order.visibleTo({ staff }).findByPk(orderId, { attributes: ['branchId'] }),
  );
  const colleague = await colleagueFor(staff, branchOf(staff, branchId), request);

  return createOnce({
    id,
    sameAs: [staff.tenantId, orderId, payments],
    find: () => Sale.findByPk(id),
    create: () =>
      withOrder({ staff }, orderId, 'deliver', async order => {
        const allocations = await dispatchedAllocations(order);
        await checkRecalls(staff, order, allocations, despiteRecall);
        await handOverDoorPayments(order, request);
        const lines = await completeOrder(staff, order, 'deliver');
        return recordSale(staff, order.branch, {
          id,
          orderId,
          payments,
          lines,
          ...pricingOf(order),
          allocations,
          customerId: order.profileId,
          patient: await patientOfSale(staff, { order }),
          colleague,
          withinLimit,
          verifiedLocation: false,
        });
      }),
  });
};

/** Puts every unit back into the batch that it came from, with the value that it left with. Unfit ones must be unpacked. */
export const failDelivery = ({ staff }, id, { reason }) =>
  withOrder({ staff }, id, 'failDelivery', async order => {
    await lockStock(order.branch, suppliedProductIds(order));
    // Read under that lock, so that a recall made while we waited for it counts.
    const allocations = await dispatchedAllocations(order);
    await moveStock(
      staff,
      allocations.map(lot => ({ ...lot, delta: lot.qty, looseDelta: lot.looseQty })),
      { reason: 'return', refId: id },
    );
    await takeStep(order, 'failDelivery', { staff, reason });
    await listToUnpack(
      id,
      allocations.filter(lot => lot.recalled || hasExpired(lot, order.branch)),
    );
  });
