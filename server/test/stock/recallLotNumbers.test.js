import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a lot is traced and recalled in any letter case, whatever signs its number holds', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const batch = await createBatch(pharmacy, product, { batchNo: "a$1'%", qty: 7 });
  const other = await createBatch(pharmacy, product, { batchNo: "A$1'B" });
  const lot = { productId: product.id, batchNo: "A$1'%" };

  const { branches } = await pharmacy.admin.get(`/lot-traces?${new URLSearchParams(lot)}`);
  await pharmacy.admin.post('/recalls', { ...lot, reason: 'Wrong label' });

  assert.deepEqual([branches[0].received, branches[0].sold, branches[0].remaining], [7, 0, 7]);
  assert.equal((await batch.reload()).quarantinedQty, 7);
  assert.equal((await other.reload()).quarantinedQty, 0);
});
