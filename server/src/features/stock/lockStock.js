import { prepared, queryRows, sql } from '../../db/query.js';
import { isRecalled, todayAt, usableQty } from './sellable.js';

/**
 * Locks the products' batches at a branch until commit, always in one order so that two carts cannot deadlock.
 * Gives a Map from product id to `{product, batches, sellable}`, where another tenant's product is missing.
 * What `orderId` has reserved counts as sellable.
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
  const products = await queryRows(
    prepared(sql`
    SELECT id, tenant_id, name, strength, price, tax_rate, rx_required, archived,
      (SELECT coalesce(sum(qty), 0)::int FROM reservations
       WHERE branch_id = ${branch.id} AND product_id = p.id AND order_id IS DISTINCT FROM ${orderId}) AS reserved
    FROM products p WHERE id = ANY(${productIds}::uuid[])`),
  );

  const stock = new Map(productIds.map(productId => [productId, { batches: [], sellable: 0 }]));
  for (const batch of batches) {
    const shelf = stock.get(batch.productId);
    shelf.batches.push(batch);
    shelf.sellable += batch.usableQty;
  }
  for (const product of products) {
    const shelf = stock.get(product.id);
    shelf.sellable = Math.max(shelf.sellable - product.reserved, 0);
    shelf.product = product.tenantId === branch.tenantId ? product : undefined;
  }
  return stock;
};
