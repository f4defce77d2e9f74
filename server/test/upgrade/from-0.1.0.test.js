import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell, units } from '../support/sales.js';
import { readEverything } from './support/readEverything.js';
import { staffAs, withRelease } from './support/withRelease.js';

const tables = withRelease('0.1.0');

const itemsOf = async path => (await (await staffAs('pharmacist')).get(path)).items;

test('every row keeps every value', () => {
  assert.equal(tables.kept.length, 47);
  assert.deepEqual(tables.changed, []);
});

test('all that was stored fits the replies of today', async () => {
  const { answered, failed } = await readEverything();
  assert.deepEqual(failed, []);
  assert.ok(answered.has('/orders/:id/snapshot') && answered.has('/me/data'));
});

test('sales are listed with their items and refunds, and orders with their lines', async () => {
  const firstSale = (await itemsOf('/sales')).find(sale => sale.receiptNo === 1);
  assert.deepEqual(
    [firstSale.itemNames, firstSale.refunded],
    [['Paracetamol 500 mg', 'Amoxicilline 500 mg'], '4.80'],
  );
  const [{ lines }] = await itemsOf('/orders?status=in_review');
  assert.deepEqual(
    lines.map(({ name, qty, reviewStatus }) => `${qty} ${name}, ${reviewStatus}`),
    ['1 Amoxicilline 500 mg, pending', '2 Paracetamol 500 mg, not_needed'],
  );
});

test('what was never stocked is out, and what sells is suggested', async context => {
  const officer = await staffAs('procurement');
  assert.ok((await itemsOf('/stock-levels?show=out')).some(({ name }) => name === 'Zinc'));

  context.mock.method(Date, 'now', () => Date.parse('2027-01-08T12:00Z'));
  const [{ name, qty }] = (await officer.get('/suggested-orders?daysOfCover=70')).items;
  assert.deepEqual([name, qty], ['Amoxicilline', 17]);
});

test('a product is found despite a typo, and sells under the next receipt number', async () => {
  const [product] = await itemsOf('/products?q=amoxiciline 500 gm');
  assert.equal(product.name, 'Amoxicilline');
  const sale = await sell(await staffAs('pharmacist'), [units(product)], {
    prescriptionRef: 'RX-2',
  });
  assert.equal(sale.receiptNo, 3);
});
