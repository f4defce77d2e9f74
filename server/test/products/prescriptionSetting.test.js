import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { importFile, listed, refusalsOf } from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

const withTramadol = async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createProduct(pharmacy, { name: 'Tramadol', sku: 'T', rxRequired: true });
  return { ...pharmacy, path: `/products/${id}` };
};

test('stock keepers may require a prescription, and may not lift it', async () => {
  const { inventory, procurement, admin, path } = await withTramadol();

  for (const keeper of [inventory, procurement]) {
    await assertRefused(
      keeper.attempt.patch(path, { rxRequired: false }),
      403,
      'products.mayNotLiftRx',
    );
  }
  assert.equal((await admin.patch(path, { rxRequired: false })).rxRequired, false);
  assert.equal((await inventory.patch(path, { rxRequired: false, price: '3' })).price, '3.00');
  assert.equal((await inventory.patch(path, { rxRequired: true })).rxRequired, true);
});

test('a pharmacist changes the prescription setting, and nothing else of a product', async () => {
  const { pharmacist, path } = await withTramadol();

  await assertRefused(pharmacist.attempt.patch(path, { rxRequired: false, price: '1' }), 403);
  assert.equal((await pharmacist.patch(path, { rxRequired: false })).rxRequired, false);
});

test('a file lifts a prescription only when an admin imports it', async () => {
  const { inventory, admin } = await withTramadol();
  const file = 'sku,rx\nT,no';

  const run = await importFile(inventory, file);
  assert.deepEqual(await listed(admin, 'rxRequired'), ['true']);
  assert.match((await refusalsOf(inventory, run))[0], /Only a pharmacist or an admin/);

  await importFile(admin, file);
  assert.deepEqual(await listed(admin, 'rxRequired'), ['false']);
});
