import { prepared, queryRows, sql, when } from '../../../db/query.js';
import { heldQty, isRecalled, todayAt, usableQty } from './sellable.js';

/**
 * Locks products at a branch until commit, always in one order so that two carts cannot deadlock. Gives a Map from
 * product id to `{product, batches, sellable}`, in which another tenant's `product` is missing.
 * What `orderId` has reserved counts as sellable and not as held. `onHand` leaves out the batches that are used up.
 */
export const lockStock = async (branch, productIds, { orderId, onHand } = {}) => {
  const products = await queryRows(
    prepared(sql`
    SELECT p.id, name, strength, price, tax_rate, rx_required, archived
    FROM (
      SELECT product_id FROM stock_levels WHERE branch_id = ${branch.id} AND product_id = ANY(${productIds}::uuid[])
      ORDER BY product_id FOR NO KEY UPDATE
    ) locked JOIN products p ON p.id = product_id`),
  );
  // A statement of its own: only one that starts after the wait sees what the last lock holder did.
  const batches = await queryRows(
    prepared(sql`
    SELECT b.id, b.product_id, b.batch_no, b.expiry, b.qty, b.quarantined_qty, b.cost_price, b.supplier_id,
      ${isRecalled} AS recalled, ${usableQty(todayAt(branch))} AS usable_qty, ${heldQty(orderId)} AS held_qty,
      (SELECT coalesce(sum(qty), 0)::int FROM reservations
       WHERE branch_id = b.branch_id AND product_id = b.product_id AND order_id IS DISTINCT FROM ${orderId}) AS reserved
    FROM stock_batches b
    WHERE b.branch_id = ${branch.id} AND b.product_id = ANY(${productIds}::uuid[]) ${when(onHand, sql`AND b.has_units`)}
    ORDER BY b.product_id, b.expiry, b.id`),
  );

  const stock = new Map(
    productIds.map(productId => [productId, { batches: [], usable: 0, sellable: 0 }]),
  );
  for (const product of products) {
    stock.get(product.id).product = product;
  }
  for (const { reserved, ...batch } of batches) {
    const shelf = stock.get(batch.productId);
    shelf.batches.push(batch);
    shelf.usable += batch.usableQty;
    shelf.sellable = Math.max(shelf.usable - reserved, 0);
  }
  return stock;
};
