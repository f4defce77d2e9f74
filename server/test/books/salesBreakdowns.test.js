import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEveryRow } from '../support/books.js';
import { createStockedProduct } from '../support/products.js';
import { openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

/** The cashier sells two products at two rates, and the pharmacist refunds one and sells another. */
const trade = async () => {
  const shop = await openCounter({ name: 'Zinc', strength: null, price: '12.00', taxRate: '20' });
  const iron = await createStockedProduct(shop, {
    name: 'Iron',
    strength: null,
    price: '5.00',
    taxRate: '0',
  });
  const payments = [{ method: 'card', amount: '29', paymentRef: 'C-1' }];
  const sale = await sell(shop.cashier, [units(shop.product, 2), units(iron)], { payments });
  await refund(shop.pharmacist, sale, [units(shop.product)]);
  await sell(shop.pharmacist, [units(iron)]);

  const read = async (report, fields) =>
    (await readEveryRow(shop.finance, `/reports/${report}?limit=1`)).map(row =>
      fields.map(field => row[field]),
    );
  return { ...shop, read };
};

test('sales by line list each line and refunded line, and add up to the tax by rate', async () => {
  const { read, finance } = await trade();

  assert.deepEqual(
    await read('sales-by-line', ['receiptNo', 'name', 'qty', 'taxRate', 'revenue']),
    [
      [2, 'Iron', 1, '0', '5.00'],
      [1, 'Zinc', -1, '20', '-10.00'],
      [1, 'Zinc', 2, '20', '20.00'],
      [1, 'Iron', 1, '0', '5.00'],
    ],
  );
  assert.deepEqual(await read('tax', ['taxRate', 'net', 'tax']), [
    ['20', '10.00', '2.00'],
    ['0', '10.00', '0.00'],
  ]);
  const csv = await finance.get('/reports/sales-by-line?format=csv');
  assert.match(csv.toString(), /,Refund,1,Zinc,-1,0,20,0\.00,-12\.00,-2\.00,-10\.00,/);
});

test('sales by payment give each payment its reference, and total each method', async () => {
  const { read, finance } = await trade();

  assert.deepEqual(await read('sales-by-payment', ['kind', 'method', 'reference', 'amount']), [
    ['sale', 'cash', null, '5.00'],
    ['refund', 'card', 'C-1', '-12.00'],
    ['sale', 'card', 'C-1', '29.00'],
  ]);
  assert.deepEqual((await finance.get('/reports/sales-by-payment')).totals.methods, [
    { method: 'cash', amount: '5.00' },
    { method: 'card', amount: '17.00' },
  ]);
});

test('sales by cashier count a refund for whoever made it', async () => {
  const { read, cashier, pharmacist } = await trade();

  assert.deepEqual(await read('sales-by-cashier', ['id', 'saleCount', 'refunded', 'revenue']), [
    [cashier.membershipId, 1, '0.00', '25.00'],
    [pharmacist.membershipId, 1, '12.00', '-5.00'],
  ]);
});
