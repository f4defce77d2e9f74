import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { attemptSale, sell } from '../support/sales.js';
import { lotsIn } from '../support/stock.js';
import { staffAs, withRelease } from './support/withRelease.js';

// Order 4 is ready with 5 units. Lot BAD was then recalled, and after that order 7 became ready with 5 more.
const tables = withRelease('0.2.0', () =>
  queryRows(sql`
    WITH first AS (SELECT o, r.product_id FROM orders o JOIN reservations r ON r.order_id = o.id),
    bad AS (
      INSERT INTO stock_batches (tenant_id, branch_id, product_id, batch_no, expiry, qty, quarantined_qty, cost_price)
      SELECT (o).tenant_id, (o).branch_id, product_id, 'BAD', '2097-06-30', 8, 8, 1 FROM first RETURNING *),
    recalled AS (
      INSERT INTO recalls (tenant_id, product_id, batch_no, reason, membership_id)
      SELECT bad.tenant_id, bad.product_id, bad.batch_no, reason, membership_id FROM bad, recalls),
    quarantined AS (
      INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, quarantine_delta, reason, at)
      SELECT id, branch_id, bad.product_id, 0, 8, 'quarantine', (o).status_at + interval '1 second' FROM bad, first),
    second AS (
      INSERT INTO orders
      SELECT copy.* FROM first, jsonb_populate_record(o, jsonb_build_object(
        'id', gen_random_uuid(), 'number', 7, 'status_at', (o).status_at + interval '2 seconds')) copy RETURNING *),
    lines AS (
      INSERT INTO order_lines
      SELECT copy.* FROM first JOIN order_lines l ON l.order_id = (o).id, second,
        jsonb_populate_record(l, jsonb_build_object('id', gen_random_uuid(), 'order_id', second.id)) copy),
    confirmed AS (
      INSERT INTO order_events (order_id, version, step, status, at)
      SELECT id, version, 'confirm', status, status_at FROM second)
    INSERT INTO reservations (order_id, product_id, branch_id, qty)
    SELECT id, product_id, branch_id, 5 FROM first, second`),
);

const orderNumbered = async (client, number) => {
  const [order] = (await client.get(`/orders?q=${number}`)).items;
  return { ...order, ...(await client.get(`/orders/${order.id}/pick-list`)) };
};

test('ready orders share the lots out, the oldest first', async () => {
  const pharmacist = await staffAs('pharmacist');
  const [first, second] = [await orderNumbered(pharmacist, 4), await orderNumbered(pharmacist, 7)];

  assert.deepEqual(tables.changed, []);
  assert.deepEqual(lotsIn(first.items), ['3 of EARLY', '2 of LATE']);
  assert.deepEqual([lotsIn(second.items), second.needsRepack], [['5 of LATE'], false]);
});

test('a bag that may hold a lot which was recalled after it was packed must be repacked', async () => {
  const pharmacist = await staffAs('pharmacist');
  const { id: orderId, takeOut } = await orderNumbered(pharmacist, 4);

  await assertRefused(
    attemptSale(pharmacist, undefined, { orderId }),
    409,
    'orders.refusal.repackFirst',
  );
  assert.deepEqual(lotsIn(takeOut), ['5 of BAD']);
  await pharmacist.post(`/orders/${orderId}/repack`);
  assert.equal((await sell(pharmacist, undefined, { orderId })).orderId, orderId);
});

test('an order that lost a whole line to a recall is told to take that lot out', async () => {
  const { takeOut } = await orderNumbered(await staffAs('pharmacist'), 3);
  assert.deepEqual(lotsIn(takeOut), ['2 of A1']);
});

test('a stored recall can be lifted, and the unit that was refunded stays in quarantine', async () => {
  const pharmacist = await staffAs('pharmacist');
  const { items } = await pharmacist.get('/recalls');
  const { id, productId } = items.find(recall => recall.batchNo === 'A1');
  await pharmacist.post(`/recalls/${id}/lift`, { reason: 'The maker withdrew it' });

  const { onHand, sellable } = await pharmacist.get(`/stock-levels/${productId}`);
  assert.deepEqual([onHand, sellable], [49, 48]);
});
