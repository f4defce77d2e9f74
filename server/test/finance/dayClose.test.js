import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@ambervial/domain/money';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson } from '../support/people.js';
import { openCounter, refund, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

test('with a float of 50, a sale of 64 paid with 40 by card and 30 in cash leaves 74 expected', async () => {
  const { finance, cashier, product } = await openCounter({ price: '64.00' });
  await finance.patch('/till', { openingFloat: '50' });
  await sell(cashier, [units(product)], {
    payments: [
      { method: 'card', amount: '40' },
      { method: 'cash', amount: '30' },
    ],
  });

  const { expectedCash, methods } = await finance.get('/till');
  assert.deepEqual(
    [expectedCash, methods.find(({ method }) => method === 'card').taken],
    ['74.00', '40.00'],
  );
});

test('a close counts cash refunds and cash expenses, happens once, and never changes', async () => {
  const { finance, pharmacist, product } = await openCounter({ price: '10.00' });
  await refund(pharmacist, await sell(pharmacist, [units(product, 3)]), [units(product)]);
  const expense = await finance.post('/expenses', { category: 'supplies', amount: '4,50' });
  await finance.post('/expenses', { category: 'rent', amount: '900', method: 'bank' });

  const close = await finance.post('/day-closes', {
    countedCash: '15',
    note: 'A coin rolled away',
  });
  assert.deepEqual(
    [close.expectedCash, close.countedCash, close.diff],
    ['15.50', '15.00', '-0.50'],
  );

  await sell(pharmacist, [units(product)]);
  await assertRefused(finance.attempt.post('/day-closes', { countedCash: '25' }), 409);
  await assertRefused(finance.attempt.delete(`/expenses/${expense.id}`), 409);
  assert.deepEqual(await finance.get(`/day-closes/${close.id}`), close);

  const next = await finance.get('/till');
  assert.deepEqual([next.date, next.expectedCash], [addDays(close.date, 1), '10.00']);

  const text = await pdfText(await finance.get(`/day-closes/${close.id}?format=pdf`));
  assert.match(text, /Expected cash\s\$15\.50.*−\$0\.50.*A coin rolled away.*\$900\.00/s);
});

test('a day left open can be closed the next morning without today’s cash, but tomorrow cannot', async () => {
  const shop = await openCounter({ price: '10.00' });
  const { finance, cashier, product, branch } = shop;
  await sellAt(shop, daysAgo(1), product, 2);
  await sell(cashier, [units(product)]);
  const closeOf = days =>
    finance.attempt.post('/day-closes', { date: addDays(todayAt(branch), days), countedCash: '0' });

  await assertRefused(closeOf(1), 422, 'finance.futureClose');
  assert.equal((await closeOf(-1)).body.expectedCash, '20.00');
  assert.equal((await closeOf(0)).body.expectedCash, '10.00');
});

test('a count against a figure that has since moved is refused', async () => {
  const { finance, cashier, product } = await openCounter({ price: '10.00' });
  const { expectedCash } = await finance.get('/till');
  await sell(cashier, [units(product)]);
  await assertRefused(
    finance.attempt.post('/day-closes', { countedCash: '0', expectedCash }),
    409,
    'finance.cashMoved',
  );
});

test('each sale that races a close counts in it or in the next, once', async () => {
  const { finance, cashier, product } = await openCounter({ price: '1.00' });
  const sellTen = () => Array.from({ length: 10 }, () => sell(cashier, [units(product)]));
  const [, close] = await Promise.all([
    Promise.all(sellTen()),
    finance.post('/day-closes', { countedCash: '0' }),
    Promise.all(sellTen()),
  ]);

  assert.equal(
    sumOf([close.expectedCash, (await finance.get('/till')).expectedCash]).toFixed(2),
    '20.00',
  );
});

for (const [currency, price, { total, tax, refunded, kept, zero }] of [
  ['UGX', '1255', { total: '3577', tax: '546', refunded: '1192', kept: '2385', zero: '0' }],
  [
    'KWD',
    '1.255',
    { total: '3.577', tax: '0.546', refunded: '1.192', kept: '2.385', zero: '0.000' },
  ],
]) {
  test(`an order in ${currency} keeps that currency’s places through its sale, a refund and the close`, async () => {
    const shop = await openCounter({ price, taxRate: '18' }, { currency });
    const { admin, product, lines } = shop;
    const order = await readyOrder(await createPerson(), shop, [units(product, 3)]);
    const sale = await sell(admin, undefined, { orderId: order.id, discountPercent: 5 });
    assert.deepEqual([order.lines[0].unitPrice, sale.total, sale.tax], [price, total, tax]);
    assert.equal((await refund(admin, sale, lines)).total, refunded);

    await assertRefused(
      admin.attempt.post('/day-closes', { countedCash: '1.0005' }),
      422,
      'validation.currencyPlaces',
    );
    const close = await admin.post('/day-closes', { countedCash: kept });
    const { totals } = await admin.get('/reports/sales');
    assert.deepEqual([close.expectedCash, close.diff, totals.total], [kept, zero, kept]);
  });
}
