import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the valuation’s CSV names each row’s branch, and lists what is on its way under the sender', async () => {
  const from = await createPharmacy();
  const to = await secondBranch(from);
  await to.branch.update({ name: 'Quay' });
  const product = await createProduct(from, { name: 'Zinc', strength: null, sku: 'Z1' });
  await createBatch(from, product, { qty: 13, costPrice: '0.50' });
  await createBatch(to, product, { qty: 2, costPrice: '0.50' });
  const { id } = await from.inventory.post('/transfers', {
    toBranchId: to.branch.id,
    lines: [units(product, 5)],
  });
  const linesFor = async client =>
    String(await client.get('/reports/stock-valuation?format=csv'))
      .trim()
      .split('\r\n');

  assert.deepEqual(await linesFor(from.admin), [
    'Product,SKU,Units,Value at cost,Branch,On its way to,Loose units',
    'Zinc,Z1,8,4.00,High Street,,0',
    'Zinc,Z1,5,2.50,High Street,Quay,0',
    'Zinc,Z1,2,1.00,Quay,,0',
  ]);
  assert.deepEqual((await linesFor(to.inventory)).slice(1), ['Zinc,Z1,2,1.00,Quay,,0']);

  await to.inventory.post(`/transfers/${id}/receive`);
  assert.deepEqual((await linesFor(from.admin)).slice(1), [
    'Zinc,Z1,8,4.00,High Street,,0',
    'Zinc,Z1,7,3.50,Quay,,0',
  ]);
});
