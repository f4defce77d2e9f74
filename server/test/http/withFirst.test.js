import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NotFound } from '@ambervial/domain/errors';
import { withFirst } from '../../src/http/withFirst.js';
import { openAccount, SPLIT } from '../support/credit.js';
import { placeOrder, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { deliveryOf, submitPurchaseOrder } from '../support/procurement.js';
import { createStockedProduct } from '../support/products.js';
import { recall, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const firstOf = async (client, path) => (await client.get(`${path}?withFirst=true`)).first;

test('a list of orders brings the first as each caller would read it, and only when asked', async () => {
  const [pharmacy, customer] = await Promise.all([createPharmacy(), createPerson()]);
  assert.equal(await firstOf(customer, '/orders'), undefined);
  const product = await createStockedProduct(pharmacy);
  const { id } = await placeOrder(customer, pharmacy, [{ productId: product.id, qty: 1 }]);

  for (const client of [customer, pharmacy.cashier, pharmacy.pharmacist]) {
    assert.deepEqual(await firstOf(client, '/orders'), await client.get(`/orders/${id}`));
  }
  assert.equal((await pharmacy.cashier.get('/orders')).first, undefined);
});

test('a list of stock brings its first product’s details, and substances only for those who may read them', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist, inventory } = pharmacy;
  const { id } = await createStockedProduct(pharmacy);

  assert.deepEqual(await firstOf(pharmacist, '/stock-levels'), {
    level: await pharmacist.get(`/stock-levels/${id}`),
    batches: await pharmacist.get(`/stock-batches?productId=${id}&inStock=true`),
    moves: await pharmacist.get(`/stock-moves?productId=${id}`),
    substances: await pharmacist.get(`/products/${id}/substances`),
  });
  assert.equal((await firstOf(inventory, '/stock-levels')).substances, undefined);
});

test('lists of purchase orders and deliveries bring the first, with the delivery’s products', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  const { id: productId } = await createStockedProduct(pharmacy);
  const { id } = await submitPurchaseOrder(pharmacy, [{ productId, qty: 5, unitCost: '2' }]);
  await admin.post(`/purchase-orders/${id}/receipts`, deliveryOf([{ productId, qty: 2 }]));

  const order = await admin.get(`/purchase-orders/${id}`);
  const delivered = {
    delivery: await admin.get(`/deliveries/${order.deliveries[0].id}`),
    products: (await admin.get(`/products?ids=${productId}`)).items,
  };
  assert.deepEqual(await firstOf(admin, '/purchase-orders'), { order, ...delivered });
  assert.deepEqual(await firstOf(admin, '/deliveries'), delivered);
});

test('lists of sales and transfers bring the first', async () => {
  const pharmacy = await createPharmacy();
  const { cashier, inventory } = pharmacy;
  const lines = [{ productId: (await createStockedProduct(pharmacy)).id, qty: 1 }];
  const sale = await cashier.post('/sales', {
    lines,
    payments: [{ method: 'cash', amount: '100' }],
  });
  const toBranchId = (await secondBranch(pharmacy)).branch.id;
  const transfer = await inventory.post('/transfers', { toBranchId, lines });

  assert.deepEqual(await firstOf(cashier, '/sales'), await cashier.get(`/sales/${sale.id}`));
  assert.deepEqual(
    await firstOf(inventory, '/transfers'),
    await inventory.get(`/transfers/${transfer.id}`),
  );
});

test('a list stands though its first row has gone meanwhile, or cannot be read', async () => {
  const page = { items: [{ id: 'first' }], nextCursor: null };
  for (const error of [new NotFound(), new Error('lock timeout')]) {
    assert.deepEqual(await withFirst(page, { withFirst: true }, () => Promise.reject(error)), page);
  }
});

test('a ready order comes with its pick list for staff, and a recall with what each role may read', async () => {
  const [pharmacy, customer] = await Promise.all([createPharmacy(), createPerson()]);
  const { admin, cashier, inventory } = pharmacy;
  const { id: productId } = await createStockedProduct(pharmacy);
  const order = await readyOrder(customer, pharmacy, [{ productId, qty: 1 }]);
  const pickList = await cashier.get(`/orders/${order.id}/pick-list`);
  assert.deepEqual((await firstOf(cashier, '/orders')).pickList, pickList);
  assert.equal((await firstOf(customer, '/orders')).pickList, undefined);

  const { batchNo } = pickList.items[0];
  const { id } = await recall(admin, { productId, batchNo });
  assert.deepEqual(await firstOf(admin, '/recalls'), {
    ...{ id, productId, batchNo },
    trace: await admin.get(`/lot-traces?productId=${productId}&batchNo=${batchNo}`),
    walkIns: await admin.get(`/recalls/${id}/patients`),
    customers: await admin.get(`/recalls/${id}/customers`),
  });
  assert.equal((await firstOf(inventory, '/recalls')).walkIns, undefined);
});

test('a list of patients’ accounts brings the first', async () => {
  const { admin, patient, owe } = await openAccount();
  await owe(...SPLIT);
  assert.deepEqual(
    await firstOf(admin, '/patient-accounts'),
    await admin.get(`/patient-accounts/${patient.id}`),
  );
});
