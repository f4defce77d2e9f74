import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createSupplier } from '../support/procurement.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const idsAt = async ({ admin }, path, params) =>
  (await admin.get(`${path}?${new URLSearchParams(params)}`)).items.map(({ id }) => id);

test('products are twins whatever the case, accents, marks and spaces of name and strength', async () => {
  const pharmacy = await createPharmacy();
  const noSpa = { name: 'No-Spa', strength: '2.5 mg' };
  const archived = await createProduct(pharmacy, { ...noSpa, archived: true });
  const { id } = await createProduct(pharmacy, noSpa);

  for (const typed of [noSpa, { name: 'NOSPÄ', strength: '2,5mg' }, { name: 'no spa 2.5 MG' }]) {
    assert.deepEqual(await idsAt(pharmacy, '/product-twins', typed), [id, archived.id]);
  }
  for (const typed of [
    { ...noSpa, strength: '25 mg' },
    { ...noSpa, name: 'No-Spa Forte' },
  ]) {
    assert.deepEqual(await idsAt(pharmacy, '/product-twins', typed), []);
  }
});

test('suppliers are twins by their whole name', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createSupplier(pharmacy, 'O.C.P. Répartition');

  assert.deepEqual(await idsAt(pharmacy, '/supplier-twins', { name: 'ocp  repartition' }), [id]);
  assert.deepEqual(await idsAt(pharmacy, '/supplier-twins', { name: 'OCP' }), []);
});

test('a twin can still be added', async () => {
  const pharmacy = await createPharmacy();
  const zinc = { name: 'Zinc', price: '1', rxRequired: false };

  for (const kind of ['product', 'supplier']) {
    await pharmacy.admin.post(`/${kind}s`, zinc);
    await pharmacy.admin.post(`/${kind}s`, zinc);
    assert.equal((await idsAt(pharmacy, `/${kind}-twins`, { name: 'Zinc' })).length, 2);
  }
});
