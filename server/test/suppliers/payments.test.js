import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openBooks } from '../support/finance.js';
import { pdfText } from '../support/pdfText.js';
import { openAccount } from '../support/suppliers.js';
import { withServer } from '../support/withServer.js';

withServer();

const CASH = { method: 'cash', fromDrawer: true };

/** 100.00 is owed, and each day's drawer starts with 50.00. Yesterday, which is open, took 20.00. */
const openDrawer = async () => {
  const account = await openAccount({}, await openBooks({ takenYesterday: 20 }));
  await account.finance.patch('/till', { openingFloat: '50', date: account.day(-1) });
  await account.buy({ invoiceNo: 'A' });
  return account;
};

const cancel = (client, { id }, details) =>
  client.post(`/supplier-payments/${id}/cancel`, { reason: 'Wrong supplier', ...details });

test('cash paid to a supplier lowers the drawer and shows in the close, and is no expense', async () => {
  const { pay, finance, day, expectedOn } = await openDrawer();
  await pay('30', CASH);
  await pay('45');
  await pay('5', { method: 'cash', fromDrawer: false });
  await assertRefused(pay('40.01', CASH, finance.attempt), 422, 'finance.beyondDrawer');
  assert.equal(await expectedOn(0), '40.00');
  assert.equal((await finance.get('/expenses')).totals.amount, '0.00');

  const close = await finance.post('/day-closes', { date: day(0), countedCash: '40' });
  assert.equal(close.diff, '0.00');
  assert.match(
    await pdfText(await finance.get(`/day-closes/${close.id}?format=pdf`)),
    /Cash expenses\s\$0\.00\sCash paid to suppliers\s−\$30\.00.*Bank transfer.*\$45\.00/s,
  );
});

test('a payment cancelled on an open day leaves the drawer and the invoice as they were', async () => {
  const { pay, toPay, finance } = await openDrawer();
  const before = await finance.get('/till');
  const payment = await pay('30', CASH);

  assert.equal((await cancel(finance, payment)).cancelReason, 'Wrong supplier');
  await assertRefused(cancel(finance.attempt, payment), 409, 'balances.alreadyCancelled');
  assert.deepEqual([await finance.get('/till'), await toPay()], [before, ['A 100.00']]);
});

test('cancelling a payment of a closed day leaves that close, and adds only cash that really comes back', async () => {
  const { pay, owed, finance, day, expectedOn } = await openDrawer();
  const neverMade = await pay('30', { ...CASH, date: day(-1) });
  const handedBack = await pay('7', { ...CASH, date: day(-1) });
  const close = await finance.post('/day-closes', { date: day(-1), countedCash: '63' });

  await cancel(finance, neverMade);
  assert.equal(await expectedOn(0), '50.00');
  await cancel(finance, handedBack, { toDrawer: true });
  assert.deepEqual([await expectedOn(0), await owed()], ['57.00', '100.00']);
  assert.deepEqual(await finance.get(`/day-closes/${close.id}`), close);
});

test('a payment sent twice is made once, and of two people who pay the same balance one is stopped', async () => {
  const { pay, owed, finance } = await openDrawer();
  const once = { id: randomUUID(), expectedBalance: '100.00' };
  const [first, repeat] = await Promise.all([pay('10', once), pay('10', once)]);
  assert.deepEqual([repeat, await owed()], [first, '90.00']);

  const replies = await Promise.all(
    [1, 2].map(() => pay('90', { expectedBalance: '90.00' }, finance.attempt)),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 409]);
  assert.equal(await owed(), '0.00');
});

test('a payment of nothing, of part of a cent or of tomorrow is refused', async () => {
  const { pay, owed, finance, day } = await openDrawer();
  await assertRefused(pay('0', {}, finance.attempt), 422);
  await assertRefused(pay('1.005', {}, finance.attempt), 422, 'validation.currencyPlaces');
  await assertRefused(pay('1', { date: day(1) }, finance.attempt), 422, 'finance.futureDate');
  assert.equal(await owed(), '100.00');
});
