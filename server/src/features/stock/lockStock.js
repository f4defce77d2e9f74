import { prepared, queryRows, sql } from '../../db/query.js';
import { isRecalled, todayAt, usableQty } from './sellable.js';

/**
 * Locks the products' batches at a branch until commit, always in one order so that two carts cannot deadlock.
 * Gives a Map from product id to `{batches, sellable}`. What `orderId` has reserved counts as sellable.
 */
export const lockStock = async (branch, productIds, { orderId } = {}) => {
  const batches = await queryRows(
    prepared(sql`
    SELECT b.id, b.product_id, b.batch_no, b.expiry, b.qty, b.quarantined_qty, b.cost_price, b.supplier_id,
      ${isRecalled} AS recalled, ${usableQty(todayAt(branch))} AS usable_qty
    FROM stock_batches b WHERE b.branch_id = ${branch.id} AND b.product_id = ANY(${productIds}::uuid[])
    ORDER BY b.product_id, b.expiry, b.id FOR NO KEY UPDATE`),
  );
  // A statement of its own: only one that starts after the wait sees what the last lock holder reserved.
  const reservations = await queryRows(
    prepared(sql`
    SELECT product_id, qty FROM reservations
    WHERE branch_id = ${branch.id} AND product_id = ANY(${productIds}::uuid[]) AND order_id IS DISTINCT FROM ${orderId}`),
  );

  const stock = new Map(productIds.map(productId => [productId, { batches: [], sellable: 0 }]));
  for (const batch of batches) {
    const product = stock.get(batch.productId);
    product.batches.push(batch);
    product.sellable += batch.usableQty;
  }
  for (const { productId, qty } of reservations) {
    const product = stock.get(productId);
    product.sellable = Math.max(product.sellable - qty, 0);
  }
  return stock;
};
