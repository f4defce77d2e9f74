import { branchOf } from '@ambervial/domain/branchReach';
import { planDelivery } from '@ambervial/domain/procurement/purchaseOrders';
import { createOnce } from '../../../db/createOnce.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { recallsOfLots } from '../../care/recalls/readRecalls.js';
import { addStock } from '../../stock/ledger/ledger.js';
import { publishStock } from '../../stock/ledger/publishStock.js';
import { todayAt } from '../../stock/ledger/sellable.js';
import { recordStep } from './advancePurchaseOrder.js';
import { findPurchaseOrder, lockForStep } from './readPurchaseOrders.js';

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
      await queryRows(sql`
        UPDATE purchase_order_lines l
        SET received = given.received, unit_cost = coalesce(given.unit_cost, 0), has_cost = given.unit_cost IS NOT NULL
        FROM ${rowsAsTable('given', lines, { productId: 'uuid', received: 'int', unitCost: 'numeric' })}
        WHERE l.purchase_order_id = ${orderId} AND l.product_id = given.product_id`);
      await publishStock(branch.id);
      return recordStep(staff, order, 'receive', status);
    },
  });

/** Gives the order as it then stands, with the `recalledLots` that must stay off the shelf. */
export const bookDelivery = async (staff, orderId, delivery) => ({
  ...(await bookOnce(staff, orderId, delivery)),
  recalledLots: await recallsOfLots(staff, delivery.lines),
});
