import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { StockBatch } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { statusesOf } from '../support/quotas.js';
import { attemptSale, openCounter, saleOf, sell } from '../support/sales.js';
import { visitorAs } from '../support/signingIn.js';
import { eventually, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { connectionsWhere, lockWaiters, stockLocksOf, whileLocked } from './support/locks.js';

const testServer = withServer();

const atLeastWaiting = count =>
  eventually(async () => {
    const waiters = await lockWaiters();
    return waiters.length >= count && waiters;
  });

const callAndLeave = async ({ token, membershipId }, path, request) => {
  const leaving = new AbortController();
  const reply = fetch(testServer.url + path, {
    ...request,
    signal: leaving.signal,
    headers: {
      Authorization: `Bearer ${token}`,
      'X-Membership-Id': membershipId,
      'Content-Type': 'application/json',
    },
  });
  const [waiter] = await atLeastWaiting(1);
  leaving.abort();
  await assert.rejects(reply);
  return waiter;
};

test('a pharmacy whose sales all wait on its own lock holds half the connections, and another sells', async () => {
  const [stuck, other] = [await openCounter(), await openCounter()];
  const tills = [stuck.cashier, stuck.pharmacist];

  const sales = await whileLocked(stockLocksOf(stuck), async () => {
    const sent = Array.from({ length: 20 }, (_, turn) => attemptSale(tills[turn % 2], stuck.lines));
    await atLeastWaiting(8);
    await sell(other.cashier, other.lines);
    assert.ok((await lockWaiters()).length <= 8);
    return sent;
  });

  const made = (await Promise.all(sales)).filter(({ status }) => status === 201);
  assert.equal((await stuck.cashier.get('/sales')).items.length, made.length);
  assert.ok(made.length > 0);
});

test('two pharmacies that are stuck at once leave connections for a third', async () => {
  const [first, second, other] = [await openCounter(), await openCounter(), await openCounter()];
  const sellMany = ({ cashier, lines }) =>
    Array.from({ length: 8 }, () => attemptSale(cashier, lines));

  const sales = await whileLocked(stockLocksOf(first, second), async () => {
    const sent = sellMany(first);
    await atLeastWaiting(7);
    sent.push(...sellMany(second));
    await atLeastWaiting(10);
    await sell(other.cashier, other.lines);
    assert.ok((await lockWaiters()).length <= 12);
    return sent;
  });

  assert.deepEqual([...new Set(statusesOf(await Promise.all(sales)))], [201]);
});

test("counting one address's attempts stays within its share of the connections", async () => {
  const { cashier, lines } = await openCounter();
  const visitor = visitorAs('crowd@example.test');

  const tries = await whileLocked(sql`LOCK TABLE attempts`, async () => {
    const sent = Array.from({ length: 20 }, () => visitor.askForCode());
    await atLeastWaiting(7);
    await sell(cashier, lines);
    const waiters = await lockWaiters();
    assert.ok(waiters.length > 0 && waiters.length <= 8, `${waiters.length} connections`);
    return sent;
  });

  assert.ok(!statusesOf(await Promise.all(tries)).includes(503));
});

test('a stock change that is saved says so, though the orders that it affects must wait', async () => {
  const counter = await openCounter();
  const order = await readyOrder(await createPerson(), counter, counter.lines);
  const batch = await StockBatch.findOne({ where: { productId: counter.lines[0].productId } });

  const reply = await whileLocked(
    sql`SELECT FROM orders WHERE id = ${order.id} FOR UPDATE`,
    async () => {
      const sent = counter.pharmacist.attempt.post(`/stock-batches/${batch.id}/quarantines`, {
        qty: batch.qty,
        note: 'Damp',
      });
      const [{ pid }] = await atLeastWaiting(1);
      await queryRows(sql`SELECT pg_cancel_backend(${pid})`);
      return sent;
    },
  );

  assert.equal((await batch.reload()).quarantinedQty, batch.qty);
  assert.ok(reply.status < 300, `answered ${reply.status}`);
  await runJob('rework-uncovered-orders');
  assert.notEqual((await counter.cashier.get(`/orders/${order.id}`)).status, 'ready');
});

test("a pharmacy's reports run two statements at a time, and leave room for its till", async () => {
  const { admin, cashier, lines } = await openCounter();

  const reports = await whileLocked(sql`LOCK TABLE transfer_lines`, async () => {
    const sent = Array.from({ length: 20 }, () => admin.attempt.get('/reports/stock-valuation'));
    await atLeastWaiting(2);
    await sell(cashier, lines);
    assert.ok((await lockWaiters()).length <= 2);
    return sent;
  });

  assert.ok((await Promise.all(reports)).some(({ status }) => status === 200));
});

test('a sale that waits too long for a lock is refused, is known not to be saved, and can be sent again', async () => {
  const counter = await openCounter();
  const [sale, writeId] = [saleOf(counter.lines), randomUUID()];
  const cashier = counter.cashier.with({ headers: { 'X-Write-Id': writeId } });

  await whileLocked(stockLocksOf(counter), () =>
    assertRefused(cashier.attempt.post('/sales', sale), 503, 'errors.tookTooLong'),
  );

  assert.equal((await counter.cashier.post(`/writes/${writeId}/outcome`)).outcome, 'not_saved');
  assert.equal((await counter.cashier.post('/sales', sale)).receiptNo, 1);
});

test('a read whose caller has left is cancelled, and its connection serves nobody else', async () => {
  const { admin } = await createPharmacy();

  await whileLocked(sql`LOCK TABLE transfer_lines`, async () => {
    const { pid } = await callAndLeave(admin, '/reports/stock-valuation');
    await eventually(async () => (await connectionsWhere(sql`pid = ${pid}`)).length === 0);
  });

  await admin.get('/reports/stock-valuation');
});

test('a sale whose caller has left is still made', async () => {
  const counter = await openCounter();
  const sale = saleOf(counter.lines);

  await whileLocked(stockLocksOf(counter), () =>
    callAndLeave(counter.cashier, '/sales', { method: 'POST', body: JSON.stringify(sale) }),
  );

  await eventually(
    async () => (await counter.cashier.attempt.get(`/sales/${sale.id}`)).status === 200,
  );
});
