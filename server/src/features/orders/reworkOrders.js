import { canTake } from '@ambervial/domain/orders/orderSteps';
import { inTransaction } from '../../db/connection.js';
import { queryRows, sql, when } from '../../db/query.js';
import { todayAt, usableQty } from '../stock/sellable.js';
import { lockOrder } from './findOrder.js';
import { reserveOrder } from './reserveOrder.js';
import { takeStep } from './takeStep.js';

/**
 * Makes a new offer on orders whose reservation the branch's stock no longer covers; the newest give way first.
 * Call it after the stock change has committed, since an order is locked before its products.
 */
export const reworkOrders = async (branch, productIds) => {
  const exposed = await queryRows(sql`
    WITH short AS (
      SELECT array_agg(order_id) AS order_ids FROM reservations held
      WHERE branch_id = ${branch.id} ${when(productIds, sql`AND product_id = ANY(${productIds}::uuid[])`)}
      GROUP BY product_id
      HAVING sum(qty) > (
        SELECT coalesce(sum(${usableQty(todayAt(branch))}), 0) FROM stock_batches b
        WHERE b.branch_id = ${branch.id} AND b.product_id = held.product_id)
    )
    SELECT id FROM orders WHERE id IN (SELECT unnest(order_ids) FROM short) ORDER BY number DESC`);

  for (const { id } of exposed) {
    await inTransaction(async () => {
      const order = await lockOrder(id);
      if (canTake(order, 'rework') && (await reserveOrder(order)).fellShort) {
        await takeStep(order, 'rework');
      }
    });
  }
};
