import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StockBatch, TransferLine } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { testStockOf } from './support/testStockOf.js';
import { staffAs } from './support/withRelease.js';

const receiveTransfer = () =>
  queryRows(sql`
    WITH received AS (
      UPDATE transfers SET status = 'received', closed_by = sent_by, closed_at = now() WHERE status = 'sent' RETURNING *
    ), batches AS (
      INSERT INTO stock_batches (tenant_id, branch_id, product_id, batch_no, expiry, qty, cost_price)
      SELECT t.tenant_id, to_branch_id, product_id, batch_no, expiry, l.qty, cost_price
      FROM received t JOIN transfer_lines l ON transfer_id = t.id JOIN stock_batches b ON b.id = batch_id RETURNING *
    ), days AS (
      INSERT INTO daily_stock_changes SELECT id, branch_id, date_trunc('day', now(), 'UTC'), qty, qty * cost_price FROM batches
    )
    INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, reason, ref_id)
    SELECT b.id, branch_id, product_id, qty, 'transfer', received.id FROM batches b, received`);

testStockOf('0.2.0', receiveTransfer);

test('a corrected lot follows goods that were transferred before the upgrade', async () => {
  const { batchId } = await TransferLine.findOne();
  await (
    await staffAs('admin')
  ).patch(`/stock-batches/${batchId}`, { batchNo: 'RIGHT', reason: 'Mistyped' });
  assert.equal(await StockBatch.count({ where: { batchNo: 'RIGHT' } }), 2);
});
