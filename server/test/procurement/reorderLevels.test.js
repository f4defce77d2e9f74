import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createSupplier, draftPurchaseOrder, setReorderLevel } from '../support/procurement.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const suggestedAt = async ({ procurement }) =>
  (await procurement.get('/suggested-orders')).items.map(({ name, qty }) => `${qty} ${name}`);

test('a pharmacy that has sold nothing is told to lift each product above its reorder level, once', async () => {
  const pharmacy = await createPharmacy();
  for (const [name, qty, level, orderMultiple = 1] of [
    ['Above', 11, 10],
    ['At', 10, 10],
    ['Below', 2, 10],
    ['Boxed', 2, 10, 12],
  ]) {
    const product = await createStockedProduct(pharmacy, { name, qty, orderMultiple });
    await setReorderLevel(pharmacy, product, level);
  }
  await createProduct(pharmacy, { name: 'Missing' });
  await setReorderLevel(pharmacy, await createProduct(pharmacy, { name: 'Not kept' }), 0);
  await createProduct(pharmacy, { name: 'Withdrawn', archived: true });

  assert.deepEqual(await suggestedAt(pharmacy), ['1 At', '9 Below', '12 Boxed', '6 Missing']);

  const { id: supplierId } = await createSupplier(pharmacy);
  await pharmacy.procurement.post('/suggested-orders/drafts', { supplierId });
  assert.deepEqual(await suggestedAt(pharmacy), []);
});

test('what is on order counts towards the reorder level, and what has expired does not', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  await createBatch(pharmacy, product, { qty: 50, expiresInDays: -1 });
  await draftPurchaseOrder(pharmacy, [units(product, 4)]);

  assert.deepEqual(await suggestedAt(pharmacy), ['2 Paracetamol']);
});
