import { branchOf } from '@ambervial/domain/branchReach';
import { planDelivery } from '@ambervial/domain/procurement/purchaseOrders';
import { createOnce } from '../../../db/createOnce.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { addStock } from '../../stock/ledger/ledger.js';
import { findRecallsOf } from '../../stock/ledger/recalledLots.js';
import { recordStep } from './advancePurchaseOrder.js';
import { findPurchaseOrder, lockForStep } from './readPurchaseOrders.js';
import { saveLines } from './saveLines.js';

const bookOnce = (staff, orderId, delivery) =>
  createOnce({
    id: delivery.id,
    sameAs: [staff.tenantId, orderId, delivery.lines],
    find: () => findPurchaseOrder(staff, orderId),
    create: async () => {
      const order = await lockForStep(staff, orderId, 'receive', delivery.version);
      const branch = branchOf(staff, order.branchId);
      const { lots, lines, status } = planDelivery(order, delivery.lines, todayAt(branch));

      await addStock(staff, branch, lots, { reason: 'receive', refId: orderId });
      await saveLines(orderId, lines);
      return recordStep(staff, order, 'receive', status);
    },
  });

/** Gives the order as it then stands, with the `recalledLots` that must stay off the shelf. */
export const bookDelivery = async (staff, orderId, delivery) => ({
  ...(await bookOnce(staff, orderId, delivery)),
  recalledLots: await findRecallsOf(delivery.lines),
});
