import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { moveColumns } from '../batches/listMoves.js';
import { isRecalled } from '../ledger/sellable.js';

/** Under a product's lock, each of its moves so far has at most this id, and each later one a greater. */
export const readLastMoveId = async () =>
  (await queryRow(sql`SELECT coalesce(max(id), 0) AS id FROM stock_moves`)).id;

/**
 * Puts a product's counted lots on the sheet beside what the books say, and gives their lines.
 * A lot that the branch never booked takes its cost from elsewhere in the pharmacy, or else the product's latest.
 */
export const saveCountedLines = ({ id, branchId }, productId, lots) =>
  queryRows(sql`
    INSERT INTO stocktake_lines (stocktake_id, product_id, batch_no, expiry, counted_qty, expected_qty, cost_price)
    SELECT ${id}, ${productId}, lot.*,
      (SELECT coalesce(sum(b.qty), 0) FROM stock_batches b
       WHERE b.branch_id = ${branchId} AND b.product_id = ${productId} AND b.expiry = lot.expiry AND upper(b.batch_no) = upper(lot.batch_no)),
      coalesce((
        SELECT b.cost_price FROM stock_batches b WHERE b.product_id = ${productId}
        ORDER BY upper(b.batch_no) <> upper(lot.batch_no), b.branch_id <> ${branchId}, b.received_at DESC LIMIT 1), 0)
    FROM ${rowsAsTable('lot', lots, { batchNo: 'text', expiry: 'date', countedQty: 'int' })}
    ON CONFLICT (stocktake_id, product_id, upper(batch_no), expiry)
    DO UPDATE SET counted_qty = excluded.counted_qty, expected_qty = excluded.expected_qty
    RETURNING *`);

/** The moves since each product's first count, oldest first. Sales alone cannot upset counts that all matched. */
export const readMovesSinceCounts = ({ id, branchId }, firstMoveId, productIds) =>
  queryRows(sql`
    WITH counted AS (
      SELECT product_id, min(after_move_id) AS after_move_id, bool_or(counted_qty <> book_qty) AS differs
      FROM stocktake_counts WHERE stocktake_id = ${id} ${when(productIds, sql`AND product_id = ANY(${productIds}::uuid[])`)}
      GROUP BY product_id
    ), since AS (
      SELECT m.*, bool_or(differs OR reason <> 'sale') OVER (PARTITION BY product_id) AS matters
      FROM stock_moves m JOIN counted USING (product_id)
      WHERE m.branch_id = ${branchId} AND m.id > ${firstMoveId} AND m.id > after_move_id
    )
    SELECT ${moveColumns}, m.product_id, (SELECT expiry FROM stock_batches WHERE id = m.batch_id),
      (SELECT allowed_qty FROM stocktake_answers WHERE stocktake_id = ${id} AND move_id = m.id) AS answer,
      coalesce((SELECT qty - received_qty FROM transfer_lines WHERE transfer_id = m.ref_id AND batch_id = m.batch_id), 0) AS unarrived_qty
    FROM since m WHERE matters ORDER BY m.id`);

/** Newest first. */
export const readBatchesOf = ({ branchId }, productIds) =>
  queryRows(sql`
    SELECT product_id, batch_no, expiry, qty, quarantined_qty, cost_price, ${isRecalled} AS recalled
    FROM stock_batches b WHERE branch_id = ${branchId} AND product_id = ANY(${productIds}::uuid[])
    ORDER BY received_at DESC`);

export const readLinesOf = ({ id }, productIds) =>
  queryRows(
    sql`SELECT * FROM stocktake_lines WHERE stocktake_id = ${id} AND product_id = ANY(${productIds}::uuid[])`,
  );

/** The only products that posting can change: those with a count that differed, or an answer. */
export const readDisputedProductIds = async ({ id }) =>
  (
    await queryRows(sql`
      SELECT product_id FROM stocktake_counts WHERE stocktake_id = ${id} AND counted_qty <> book_qty
      UNION SELECT product_id FROM stocktake_lines WHERE stocktake_id = ${id} AND change_qty <> 0
      UNION SELECT product_id FROM stocktake_answers JOIN stock_moves m ON m.id = move_id WHERE stocktake_id = ${id}`)
  ).map(row => row.productId);

const asTable = followed =>
  rowsAsTable('followed', followed, {
    productId: 'uuid',
    batchNo: 'text',
    expiry: 'date',
    expectedQty: 'int',
    countedQty: 'int',
    changeQty: 'int',
    costPrice: 'numeric',
  });

/** A table of a stocktake's lines, in which its `followed` lots stand for those stored of their products. */
export const currentLines = ({ id, followed }) => sql`(
  SELECT product_id, batch_no, expiry, expected_qty, counted_qty, change_qty, cost_price FROM stocktake_lines
  WHERE stocktake_id = ${id} AND product_id <> ALL(${followed.map(lot => lot.productId)}::uuid[])
  UNION ALL SELECT * FROM ${asTable(followed)}) lines`;

export const readTotals = stocktake =>
  queryRow(sql`
    SELECT count(DISTINCT product_id)::int AS counted, count(DISTINCT product_id) FILTER (WHERE change_qty <> 0)::int AS differences,
      coalesce(sum(greatest(change_qty, 0)), 0)::int AS over_qty, coalesce(sum(greatest(-change_qty, 0)), 0)::int AS short_qty,
      coalesce(sum(change_qty * cost_price), 0) AS variance_value
    FROM ${currentLines(stocktake)}`);

export const readChanges = stocktake =>
  queryRows(sql`SELECT * FROM ${currentLines(stocktake)} WHERE change_qty <> 0`);

export const saveFollowedLines = ({ id, followed }) =>
  queryRows(sql`
    INSERT INTO stocktake_lines (stocktake_id, product_id, batch_no, expiry, expected_qty, counted_qty, cost_price, shifted_qty)
    SELECT ${id}, product_id, batch_no, expiry, expected_qty, counted_qty, cost_price, change_qty - coalesce(counted_qty - expected_qty, 0)
    FROM ${asTable(followed)}
    ON CONFLICT (stocktake_id, product_id, upper(batch_no), expiry)
    DO UPDATE SET expected_qty = excluded.expected_qty, cost_price = excluded.cost_price, shifted_qty = excluded.shifted_qty`);
