import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { staffAs, withRelease } from './support/withRelease.js';

// The release stored one receipt of 12 at 1.10. This adds another, of 3, a minute later.
withRelease('0.2.0', () =>
  queryRows(sql`
    WITH moved AS (
      INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, reason, ref_id, membership_id, at)
      SELECT batch_id, branch_id, product_id, 3, reason, ref_id, membership_id, at + interval '1 minute'
      FROM stock_moves WHERE ref_id IN (SELECT id FROM purchase_orders) RETURNING batch_id
    ), held AS (
      UPDATE stock_batches SET qty = qty + 3 WHERE id IN (SELECT batch_id FROM moved)
    ), received AS (
      UPDATE purchase_order_lines SET received = received + 3 WHERE received > 0
    )
    INSERT INTO audit_logs (tenant_id, branch_id, actor_id, action, entity, entity_id, at)
    SELECT tenant_id, branch_id, actor_id, action, entity, entity_id, at + interval '1 minute'
    FROM audit_logs WHERE action = 'purchaseOrder.received'`),
);

test('each past receipt becomes a delivery that counts as paid', async () => {
  const { items } = await (await staffAs('inventory')).get('/deliveries');

  assert.deepEqual(
    items.map(({ number, total, countsAsPaid }) => [number, total, countsAsPaid]),
    [
      [2, '3.30', true],
      [1, '13.20', true],
    ],
  );
});

test('a past delivery is corrected without touching another in its batch, and stays paid', async () => {
  const officer = await staffAs('inventory');
  const [later, earlier] = (await officer.get('/deliveries')).items;
  const correct = async ({ id }, changes) => {
    const [line] = (await officer.get(`/deliveries/${id}`)).lines;
    const body = { lines: [{ ...line, ...changes }], reason: 'Mistyped' };
    return (await officer.post(`/deliveries/${id}/corrections`, body)).lines[0];
  };
  const lines = [await correct(earlier, { qty: 10 }), await correct(later, { batchNo: 'NEW' })];

  const { items } = await officer.get(`/stock-batches?productId=${lines[0].productId}`);
  assert.deepEqual(
    lines
      .map(line => items.find(batch => batch.id === line.batchId))
      .map(batch => `${batch.qty} at ${batch.costPrice}`),
    ['10 at 1.1000', '3 at 1.1000'],
  );
  assert.equal((await officer.get(`/suppliers/${later.supplierId}`)).balance, '0.00');
});
