import { found } from '@ambervial/domain/errors';
import { suppliedProductIds, supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';
import { isRecalled } from '../../stock/ledger/sellable.js';
import { linesOf, visibleTo } from './findOrder.js';
import { heldBatches } from './queries.js';
import { reworkOrder } from './reworkOrders.js';

/** What left with a delivery, as `takeStock` gave it. */
export const dispatchedAllocations = order =>
  queryRows(sql`
    SELECT b.product_id, m.batch_id, b.batch_no, b.expiry, b.cost_price, -m.delta AS qty, ${isRecalled} AS recalled
    FROM stock_moves m JOIN stock_batches b ON b.id = m.batch_id
    WHERE m.branch_id = ${order.branchId} AND m.product_id = ANY(${suppliedProductIds(order)}::uuid[])
      AND m.at >= ${order.createdAt} AND m.ref_id = ${order.id} AND m.reason = 'sale'
    ORDER BY b.expiry, b.id`);

const inOrderOfLines = ({ lines }, lots) =>
  lines.flatMap(line => {
    const { productId, name } = supplyOf(line);
    const product = { productId, name, form: line.form, packSize: line.packSize };
    return lots
      .filter(lot => lot.productId === productId && lot.qty > 0)
      .map(({ batchId, batchNo, expiry, qty, recalled, toAdd }) => ({
        ...product,
        batchId,
        batchNo,
        expiry,
        qty,
        recalled,
        ...(toAdd > 0 && { toAdd }),
      }));
  });

/**
 * The batches that a ready order holds, or that a delivery took. Where the bag must be repacked,
 * `takeOut` lists what has to leave it, and an item's `toAdd` says how many have to go in.
 */
export const readPickList = async (staff, id) => {
  await reworkOrder(staff, id);
  const head = found(
    await queryRow(sql`SELECT * FROM orders o WHERE id = ${id} AND ${visibleTo({ staff })}`),
  );
  const order = { ...head, lines: await linesOf(id) };
  const held = await heldBatches(id);
  const picks =
    order.status === 'ready'
      ? held.map(lot => ({ ...lot, toAdd: lot.qty - lot.packedQty }))
      : await dispatchedAllocations(order);
  const surplus = held.map(lot => ({ ...lot, qty: lot.packedQty - lot.qty }));

  return { ...wholeList(inOrderOfLines(order, picks)), takeOut: inOrderOfLines(order, surplus) };
};
