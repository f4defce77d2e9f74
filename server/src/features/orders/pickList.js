import { found } from '@ambervial/domain/errors';
import {
  suppliedLines,
  suppliedProductIds,
  supplyOf,
} from '@ambervial/domain/orders/suppliedLines';
import { allocate } from '@ambervial/domain/stock/allocate';
import { queryRow, queryRows, sql } from '../../db/query.js';
import { wholeList } from '../../db/wholeList.js';
import { branchOf } from '../../http/identify.js';
import { isRecalled, todayAt, usableQty } from '../stock/sellable.js';
import { linesOf, visibleTo } from './findOrder.js';

/** What left with a delivery, as `takeStock` gave it. */
export const dispatchedAllocations = order =>
  queryRows(sql`
    SELECT b.product_id, m.batch_id, b.batch_no, b.expiry, b.cost_price, -m.delta AS qty, ${isRecalled} AS recalled
    FROM stock_moves m JOIN stock_batches b ON b.id = m.batch_id
    WHERE m.branch_id = ${order.branchId} AND m.product_id = ANY(${suppliedProductIds(order)}::uuid[])
      AND m.at >= ${order.createdAt} AND m.ref_id = ${order.id} AND m.reason = 'sale'
    ORDER BY b.expiry, b.id`);

const plannedAllocations = async (branch, order) => {
  const batches = await queryRows(sql`
    SELECT b.product_id, b.id AS batch_id, b.batch_no, b.expiry, ${usableQty(todayAt(branch))} AS usable_qty
    FROM stock_batches b
    WHERE b.branch_id = ${branch.id} AND b.product_id = ANY(${suppliedProductIds(order)}::uuid[]) AND b.qty > 0
    ORDER BY b.expiry, b.id`);

  return suppliedLines(order)
    .flatMap(line =>
      allocate(
        batches.filter(batch => batch.productId === line.productId),
        line.qty,
      ),
    )
    .map(({ batch, qty }) => ({ ...batch, qty, recalled: false }));
};

/** The batches to pick now for a ready order, or those that a delivery took, in the order of its lines. */
export const readPickList = async (staff, id) => {
  const head = found(
    await queryRow(sql`SELECT * FROM orders o WHERE id = ${id} AND ${visibleTo({ staff })}`),
  );
  const order = { ...head, lines: await linesOf(id) };
  const allocations = await (order.status === 'ready'
    ? plannedAllocations(branchOf(staff, order.branchId), order)
    : dispatchedAllocations(order));

  const items = order.lines.flatMap(line => {
    const { productId, name } = supplyOf(line);
    const product = { productId, name, form: line.form, packSize: line.packSize };
    return allocations
      .filter(allocation => allocation.productId === productId)
      .map(({ batchId, batchNo, expiry, qty, recalled }) => ({
        ...product,
        batchId,
        batchNo,
        expiry,
        qty,
        recalled,
      }));
  });
  return wholeList(items);
};
