import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import { queryRows, sql } from '../../db/query.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { lockStock } from './lockStock.js';

export const release = orderId => sql`DELETE FROM reservations WHERE order_id = ${orderId}`;

export const releaseStock = orderId => queryRows(release(orderId));

/** Replaces an order's reservation with as much of its lines as is sellable. Gives the units held, by product id. */
export const reserveStock = async (branch, orderId, lines) => {
  const wanted = unitsByProduct(lines);
  const stock = await lockStock(branch, [...wanted.keys()], { orderId, onHand: true });
  const held = [...wanted].map(([productId, qty]) => ({
    productId,
    qty: Math.min(qty, stock.get(productId).sellable),
  }));

  await releaseStock(orderId);
  await queryRows(sql`
    INSERT INTO reservations (order_id, branch_id, product_id, qty)
    SELECT ${orderId}, ${branch.id}, product_id, qty FROM ${rowsAsTable('held', held, { productId: 'uuid', qty: 'int' })}
    WHERE qty > 0`);
  return unitsByProduct(held);
};
