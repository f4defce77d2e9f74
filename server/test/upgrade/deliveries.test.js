import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Delivery } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { withRelease } from './support/withRelease.js';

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
  const deliveries = await Delivery.findAll({ include: ['lines'], order: ['number'] });

  assert.deepEqual(
    deliveries.map(({ lines, total, countsAsPaid }) => [lines[0].qty, total, countsAsPaid]),
    [
      [12, '13.2000', true],
      [3, '3.3000', true],
    ],
  );
});
