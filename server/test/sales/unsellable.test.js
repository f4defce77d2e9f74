import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { openCounter, refund, sell } from '../support/sales.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the counter learns the gravest reason why stock cannot be sold, and a customer does not', async () => {
  const pharmacy = await openCounter({ barcode: '123' });
  const { cashier, pharmacist, branch, product, lines } = pharmacy;
  const customer = await createPerson();
  const reason = async () => (await cashier.get('/products?barcode=123')).items[0].unsellableReason;
  assert.equal(await reason(), null);

  await readyOrder(customer, pharmacy, lines);
  assert.equal(await reason(), 'reserved');
  await refund(pharmacist, await sell(cashier, lines), lines);
  assert.equal(await reason(), 'quarantined');
  await createBatch(pharmacy, product, { batchNo: 'OLD', expiresInDays: -1 });
  assert.equal(await reason(), 'expired');
  await recall(pharmacist, { productId: product.id, batchNo: 'A1' });
  assert.equal(await reason(), 'recalled');

  const inShop = await customer.get(`/products/${product.id}?branchId=${branch.id}`);
  assert.equal('unsellableReason' in inShop, false);
});
