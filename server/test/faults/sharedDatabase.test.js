import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { attemptSale, openCounter, saleOf, sell } from '../support/sales.js';
import { eventually } from '../support/waiting.js';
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
