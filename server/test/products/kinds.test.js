import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const zinc = { name: 'Zinc', price: '1.80', rxRequired: false };

const namesAt = async (client, path) => (await client.get(path)).items.map(({ name }) => name);

test('only a pack of several units is sold loose, at a price that the currency has', async () => {
  const { admin } = await createPharmacy();
  const loose = { ...zinc, sellLoose: true, packSize: 30, loosePrice: '0.1' };
  const { id, loosePrice } = await admin.post('/products', loose);
  assert.equal(loosePrice, '0.10');

  for (const [change, code] of [
    [{ packSize: 1 }, 'products.looseNeedsPack'],
    [{ tracking: 'none' }, 'products.looseService'],
    [{ loosePrice: '0.105' }, 'validation.currencyPlaces'],
  ]) {
    await assertRefused(admin.attempt.post('/products', { ...loose, ...change }), 422, code);
    await assertRefused(admin.attempt.patch(`/products/${id}`, change), 422, code);
  }
});

test('every barcode of a product finds it, in any length, and passes the pack check', async () => {
  const pharmacy = await createPharmacy();
  const product = await pharmacy.admin.post('/products', {
    ...zinc,
    barcode: '5012345678900',
    otherBarcodes: ['042100007770', '0042100007770', '05012345678900', 'OWN-7'],
  });
  await createBatch(pharmacy, product);
  assert.deepEqual(product.otherBarcodes, ['042100007770', 'OWN-7']);

  for (const code of ['5012345678900', '0042100007770', 'OWN-7', '01000421000077701728063010A1']) {
    for (const by of ['barcode', 'q']) {
      assert.deepEqual(await namesAt(pharmacy.cashier, `/products?${by}=${code}`), ['Zinc']);
    }
  }
  const pack = await pharmacy.cashier.get('/pack-checks?barcode=42100007770&batchNo=A1');
  assert.equal(pack.batchNo, 'A1');
});

test('a barcode belongs to one product, as its main one or another', async () => {
  const { admin } = await createPharmacy();
  const { id } = await admin.post('/products', { ...zinc, barcode: '11', otherBarcodes: ['22'] });
  const iron = { ...zinc, name: 'Iron' };

  for (const codes of [
    { barcode: '022' },
    { otherBarcodes: ['011'] },
    { otherBarcodes: '33, 22' },
  ]) {
    const { fields } = await assertRefused(
      admin.attempt.post('/products', { ...iron, ...codes }),
      409,
    );
    assert.deepEqual(Object.keys(fields), Object.keys(codes));
  }
  await (await createPharmacy()).admin.post('/products', { ...iron, barcode: '22' });

  await admin.patch(`/products/${id}`, { otherBarcodes: [] });
  const replies = await Promise.all(
    [1, 2].map(() => admin.attempt.post('/products', { ...iron, otherBarcodes: ['22'] })),
  );
  assert.equal(replies.filter(({ status }) => status === 409).length, 1);
});

test('customers never see a counter-only product or a service', async () => {
  const pharmacy = await createPharmacy();
  const customer = await createPerson({ homeBranchId: pharmacy.branch.id });

  for (const [barcode, kind] of [
    ['11', { counterOnly: true }],
    ['22', { tracking: 'none' }],
  ]) {
    const { id } = await createProduct(pharmacy, { ...zinc, ...kind, barcode, category: 'Hidden' });
    for (const query of [
      '',
      'q=zinc',
      'q=z',
      'sort=top',
      'category=Hidden',
      `barcode=${barcode}`,
      `ids=${id}`,
    ]) {
      assert.deepEqual(await namesAt(customer, `/products?${query}`), [], query);
      assert.notDeepEqual(await namesAt(pharmacy.cashier, `/products?${query}`), [], query);
    }
    await assertRefused(customer.attempt.get(`/products/${id}`), 404);
  }
  assert.deepEqual(await namesAt(customer, '/product-categories'), []);
});
