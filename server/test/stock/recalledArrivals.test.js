import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveryOf, submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { openCounter, units } from '../support/sales.js';
import { recall, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the answer to a delivery names its recalled lots, also when it is sent again', async () => {
  const pharmacy = await openCounter();
  const { inventory, pharmacist, product } = pharmacy;
  await recall(pharmacist, { productId: product.id, batchNo: 'BAD' });
  const { id } = await submitPurchaseOrder(pharmacy, [{ ...units(product, 9), unitCost: '1' }]);
  const delivery = deliveryOf([units(product, 4), { ...units(product, 5), batchNo: 'bad' }]);
  const receive = async () =>
    (await inventory.post(`/purchase-orders/${id}/receipts`, delivery)).recalledLots;

  const expected = [{ productId: product.id, batchNo: 'BAD', reason: 'Wrong leaflet in the box' }];
  assert.deepEqual([await receive(), await receive()], [expected, expected]);
});

test('a transfer says which of its lots were recalled on the way', async () => {
  const pharmacy = await openCounter({ qty: 1 });
  const { inventory, pharmacist, product } = pharmacy;
  const other = await secondBranch(pharmacy);
  await createBatch(pharmacy, product, { batchNo: 'B2', expiresInDays: 700 });
  const { id } = await inventory.post('/transfers', {
    toBranchId: other.branch.id,
    lines: [units(product, 2)],
  });
  await recall(pharmacist, { productId: product.id, batchNo: 'A1' });

  const { lines } = await other.inventory.post(`/transfers/${id}/receive`);
  assert.deepEqual(
    lines.map(line => line.recalled),
    [true, false],
  );
});

test('recalls can be listed for one product', async () => {
  const pharmacy = await openCounter();
  const { inventory, pharmacist, product } = pharmacy;
  const zinc = await createProduct(pharmacy, { name: 'Zinc' });
  await recall(pharmacist, { productId: product.id, batchNo: 'A1' });
  await recall(pharmacist, { productId: zinc.id, batchNo: 'Z1' });

  const { items } = await inventory.get(`/recalls?productId=${zinc.id}`);
  assert.deepEqual(
    items.map(item => item.batchNo),
    ['Z1'],
  );
});

test('a trace names the batches that may be its lot with a serial number or a date attached', async () => {
  const pharmacy = await openCounter();
  const { pharmacist, product } = pharmacy;
  for (const batchNo of ['K17', 'K175', 'K1721SN993', 'K1717280630']) {
    await createBatch(pharmacy, product, { batchNo });
  }
  const { lookalikes } = await pharmacist.get(`/lot-traces?productId=${product.id}&batchNo=k17`);
  assert.deepEqual(lookalikes, ['K1717280630', 'K1721SN993']);
});
