import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dispense, drawOf, handOver, openDispensary } from '../support/prescriptions.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import { loose, refund } from '../support/sales.js';
import { lotsIn, recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import { attemptSupply, leftOf, supply } from './oneItem.js';

withServer();

const BRAND = { name: 'Istin', genericName: 'Amlodipine', strength: '5mg', price: '3.00' };

const scanOf = ({ id: productId }, batchNo) => ({ scanned: [{ productId, batchNo }] });

const substitute = (client, { patient, item }, product) =>
  dispense(client, patient, [{ ...drawOf(item), substituteProductId: product.id }]);

test('the scanned lot is the one set aside and sold, though another expires first', async () => {
  const shop = await openDispensary();
  await createBatch(shop, shop.product, { batchNo: 'B2', expiresInDays: 700 });
  const order = await supply(shop, 28, scanOf(shop.product, 'B2'));

  assert.deepEqual(lotsIn((await shop.cashier.get(`/orders/${order.id}/pick-list`)).items), [
    '1 of B2',
  ]);
  assert.deepEqual(lotsIn((await handOver(shop.cashier, order)).allocations), ['1 of B2']);
});

test('a scanned pack of another product, or of an unknown, expired or recalled lot, is refused', async () => {
  const shop = await openDispensary();
  const { pharmacist, product } = shop;
  await createBatch(shop, product, { batchNo: 'OLD', expiresInDays: -1 });
  await recall(pharmacist, await createBatch(shop, product, { batchNo: 'BAD' }));
  const refusalOf = async (...pack) => (await attemptSupply(shop, 28, scanOf(...pack))).body.code;

  assert.match(await refusalOf(await createStockedProduct(shop), 'A1'), /packNotPrescribed/);
  assert.match(await refusalOf(product, 'Z9'), /lotNotFree/);
  assert.match(await refusalOf(product, 'OLD'), /expired/i);
  assert.match(await refusalOf(product, 'BAD'), /recalled/i);
  assert.equal((await leftOf(shop)).unitsLeft, 28);
});

test('a generic is recorded as a substitute, at its own price, and counts unit for unit', async () => {
  const shop = await openDispensary();
  const generic = await createStockedProduct(shop, BRAND);
  const order = await substitute(shop.pharmacist, shop, generic);
  const [{ name, substituteName, reviewStatus, suppliedQty, suppliedLooseQty }] = order.lines;
  assert.deepEqual(
    [order.status, name, substituteName, reviewStatus, suppliedQty, suppliedLooseQty],
    ['ready', 'Amlodipine 5 mg', 'Istin 5mg', 'substitute_offered', 1, 8],
  );

  const sale = await handOver(shop.cashier, order);
  assert.deepEqual([sale.items[0].productId, sale.total], [generic.id, '4.20']);
  assert.equal((await leftOf(shop)).unitsLeft, 0);
  await refund(shop.pharmacist, sale, [loose(generic, 8)]);
  assert.equal((await leftOf(shop)).unitsLeft, 8);
});

for (const [cause, difference] of Object.entries({
  otherMedicine: { genericName: 'Felodipine' },
  otherStrength: { strength: '10 mg' },
  otherForm: { form: 'Oral solution' },
})) {
  test(`a substitute is refused as ${cause}`, async () => {
    const shop = await openDispensary();
    const product = await createStockedProduct(shop, { ...BRAND, ...difference });
    const { body } = await substitute(shop.pharmacist.attempt, shop, product);
    assert.equal(body.code, `prescriptions.refusal.${cause}`);
  });
}
