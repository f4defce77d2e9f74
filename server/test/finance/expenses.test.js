import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openBooks } from '../support/finance.js';
import { withServer } from '../support/withServer.js';

withServer();

const spend = (client, amount, extra) =>
  client.post('/expenses', { category: 'supplies', amount, fromDrawer: true, ...extra });

test('an expense dated yesterday counts in yesterday’s drawer and figures', async () => {
  const { finance, day, expectedOn } = await openBooks({ takenYesterday: 20 });
  await spend(finance, '5', { date: day(-1) });
  const spentOn = async date =>
    (await finance.get(`/expenses?from=${date}&to=${date}`)).totals.amount;

  assert.deepEqual([await spentOn(day(-1)), await spentOn(day(0))], ['5.00', '0.00']);
  assert.equal(await expectedOn(-1), '15.00');
  await assertRefused(spend(finance.attempt, '5', { date: day(1) }), 422, 'finance.futureDate');
});

test('an expense of a closed day changes no drawer, and can be removed until the next close', async () => {
  const { finance, day, expectedOn } = await openBooks({ takenYesterday: 20 });
  const close = await finance.post('/day-closes', { date: day(-1), countedCash: '15' });
  const slip = await spend(finance, '50', { date: day(-1) });
  await finance.delete(`/expenses/${slip.id}`);
  const late = await spend(finance, '5', { date: day(-1) });

  assert.equal(await expectedOn(0), '0.00');
  assert.deepEqual(await finance.get(`/day-closes/${close.id}`), close);
  await finance.post('/day-closes', { countedCash: '0' });
  await assertRefused(finance.attempt.delete(`/expenses/${late.id}`), 409);
});

test('an expense from before the branch existed opens no earlier day', async () => {
  const { finance, day } = await openBooks();
  const rent = await spend(finance, '900', { date: day(-20), method: 'bank' });
  assert.deepEqual([rent.businessDate, (await finance.get('/till')).firstDate], [day(-20), day(0)]);
});

test('a cash expense beyond the drawer is refused, unless the cash came from elsewhere', async () => {
  const { finance, expectedOn } = await openBooks();
  await finance.patch('/till', { openingFloat: '50' });

  const { status, body } = await spend(finance.attempt, '500');
  assert.deepEqual([status, body.code], [422, 'finance.beyondDrawer']);
  assert.match(body.fields.amount, /50 USD/);

  await spend(finance, '500', { fromDrawer: false });
  assert.equal(await expectedOn(0), '50.00');
  assert.equal((await finance.get('/expenses')).totals.amount, '500.00');
});

test('a program that does not say where the cash came from has it booked as sent', async () => {
  const { finance, expectedOn } = await openBooks();
  await spend(finance, '5', { fromDrawer: undefined });
  assert.equal(await expectedOn(0), '-5.00');
});

test('the drawer’s cash is spent once: by two tablets, on two days, or in a repeat', async () => {
  const { finance, day, expectedOn } = await openBooks({ takenYesterday: 20 });
  const replies = await Promise.all([1, 2].map(() => spend(finance.attempt, '20')));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 422]);

  await assertRefused(spend(finance.attempt, '20', { date: day(-1) }), 422, 'finance.beyondDrawer');
  const { body: made } = replies.find(reply => reply.status === 201);
  assert.deepEqual(await spend(finance, '20', { id: made.id }), made);
  assert.equal(await expectedOn(0), '0.00');
});
