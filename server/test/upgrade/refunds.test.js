import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { refund } from '../support/sales.js';
import { staffAs, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

test('an open day keeps its float and its expected cash', async () => {
  const { openingFloat, expectedCash } = await (await staffAs('finance')).get('/till');
  assert.deepEqual([openingFloat, expectedCash], ['50.00', '62.75']);
});

// Receipt 2 is 40.50, half by card and half in cash, of which 24.30 went back to the card.
test('a card that got back more than it paid gets no more, and the sale is repaid exactly', async () => {
  const pharmacist = await staffAs('pharmacist');
  const listed = async () => (await pharmacist.get('/sales?receiptNo=2')).items[0];
  const { id, methods, allReturned } = await listed();
  const sale = await pharmacist.get(`/sales/${id}`);
  const rest = [{ productId: sale.items[0].productId, qty: 4 }];

  assert.deepEqual([methods, allReturned, sale.time], [['card', 'cash'], false, '05:37']);
  assert.deepEqual(sale.refunds[0].payments, [
    { method: 'card', amount: '24.30', paymentIndex: 0 },
  ]);
  await assertRefused(refund(pharmacist.attempt, sale, rest, { method: 'card' }), 422);
  assert.deepEqual((await refund(pharmacist, sale, rest)).payments, [
    { method: 'cash', amount: '16.20', paymentIndex: 1 },
  ]);
  assert.equal((await listed()).allReturned, true);
});
