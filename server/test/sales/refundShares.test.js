import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { pdfText } from '../support/pdfText.js';
import { openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const inWords = ({ payments }) => payments.map(({ method, amount }) => `${method} ${amount}`);

/** Ten units for 40.50, paid in `[method, amount, paymentRef]` parts. */
const sellFor = async (...parts) => {
  const shop = await openCounter({ price: '4.05' });
  const { admin, product } = shop;
  const payments = parts.map(([method, amount, paymentRef]) => ({ method, amount, paymentRef }));
  const sale = await sell(admin, [units(product, 10)], { payments });
  return {
    ...shop,
    sale,
    takeBack: (qty, extra) => refund(admin, sale, [units(product, qty)], extra),
    attempt: (qty, extra) => refund(admin.attempt, sale, [units(product, qty)], extra),
    auditedCash: async () =>
      (await admin.get('/audit-logs')).items
        .filter(({ action }) => action === 'sale.refundedInCash')
        .map(({ details }) => details.cashAmount),
  };
};

test('a sale paid half by card and half in cash is refunded so, without its change, in every figure and paper', async () => {
  const { admin, sale, takeBack, auditedCash } = await sellFor(['card', '20.25'], ['cash', '50']);
  assert.deepEqual(inWords(await takeBack(10)), ['card 20.25', 'cash 20.25']);

  const close = await admin.post('/day-closes', { countedCash: '0' });
  for (const { methods } of [close, await admin.get('/takings')]) {
    assert.deepEqual(
      methods.map(sums => sums.refunded),
      methods.map(sums => sums.taken),
    );
  }
  assert.equal(close.diff, '0.00');
  assert.match(String(await admin.get('/reports/sales?format=csv')), /Refund,1,Card \+ Cash/);
  assert.match(
    await pdfText(await admin.get(`/sales/${sale.id}?format=pdf`)),
    /Refund.*40\.50.*Card \$20\.25.*Cash \$20\.25/s,
  );
  assert.deepEqual(await auditedCash(), []);
});

test('each of two cards gets back its own share', async () => {
  const { admin, sale, takeBack } = await sellFor(['card', '10.50', 'B2'], ['card', '30', 'A1']);
  assert.deepEqual(inWords(await takeBack(4)), ['card 12.00', 'card 4.20']);
  assert.deepEqual(inWords(await takeBack(6, { method: 'card' })), ['card 18.00', 'card 6.30']);
  assert.match(await pdfText(await admin.get(`/sales/${sale.id}?format=pdf`)), /Card B2 \$4\.20/);
});

test('no card, wallet or insurer gets back more than it paid', async () => {
  const { takeBack, attempt } = await sellFor(['card', '20.25'], ['cash', '20.25']);
  const refuses = (qty, method) =>
    assertRefused(attempt(qty, { method }), 422, 'refunds.moreThanPaid');

  await refuses(6, 'card');
  await refuses(1, 'mobile_money');
  await refuses(1, 'insurance');
  assert.deepEqual(inWords(await takeBack(5, { method: 'card' })), ['card 20.25']);
  await refuses(1, 'card');
  assert.deepEqual(inWords(await takeBack(5)), ['cash 20.25']);
});

test('of two tablets that refund to one card at once, the second is held to what is left', async () => {
  const { attempt } = await sellFor(['card', '20.25'], ['cash', '20.25']);
  const replies = await Promise.all([1, 2].map(() => attempt(4, { method: 'card' })));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 422]);
});

test('cash for a card sale is audited once, and leaves the card that much less', async () => {
  const { takeBack, attempt, auditedCash } = await sellFor(['card', '40.50']);
  const made = await takeBack(4, { method: 'cash' });
  assert.deepEqual([made.method, ...inWords(made)], ['cash', 'cash 16.20']);
  assert.deepEqual(await takeBack(4, { id: made.id, method: 'cash' }), made);
  await assertRefused(attempt(4, { id: made.id }), 409);

  assert.deepEqual(inWords(await takeBack(6)), ['card 24.30']);
  assert.deepEqual(await auditedCash(), ['16.20']);
});

test('an insurer’s share never goes to the customer', async () => {
  const { takeBack, attempt, auditedCash } = await sellFor(
    ['insurance', '32.40'],
    ['card', '8.10'],
  );
  for (const method of ['cash', 'card']) {
    await assertRefused(attempt(1, { method }), 422, 'refunds.insurersShare');
  }
  assert.deepEqual(inWords(await takeBack(5, { inCash: true })), ['insurance 16.20', 'cash 4.05']);
  assert.deepEqual(inWords(await takeBack(5)), ['insurance 16.20', 'card 4.05']);
  assert.deepEqual(await auditedCash(), ['4.05']);
});
