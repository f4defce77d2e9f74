import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { assertRefused } from '../support/client.js';
import { interruptAt } from '../support/interruptAt.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { deliveryOf, submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { batchesOf, levelOf, recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const lotOf = (product, details) => ({
  id: randomUUID(),
  productId: product.id,
  batchNo: 'A1',
  expiry: '2098-06-30',
  qty: 10,
  costPrice: '1.20',
  ...details,
});

const namesIn = async (client, show) =>
  (await client.get(`/stock-levels?show=${show}`)).items.map(level => level.name);

test('one lot on two products, and two lots with one expiry, are separate batches', async () => {
  const pharmacy = await createPharmacy();
  const [one, other] = [
    await createProduct(pharmacy),
    await createProduct(pharmacy, { name: 'Zinc' }),
  ];
  for (const lot of [lotOf(one), lotOf(other), lotOf(one, { batchNo: 'A2', qty: 3 })]) {
    await pharmacy.inventory.post('/stock-batches', lot);
  }

  const held = async product =>
    (await batchesOf(pharmacy.inventory, product))
      .map(({ batchNo, qty }) => `${batchNo} ${qty}`)
      .sort();
  assert.deepEqual([await held(one), await held(other)], [['A1 10', 'A2 3'], ['A1 10']]);
});

test('an expiry is the same date at UTC−11 and UTC+13, and a month means its last day', async () => {
  for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Tongatapu']) {
    const pharmacy = await createPharmacy({ branch: { timeZone } });
    const product = await createProduct(pharmacy);
    for (const expiry of ['2028-06-30', '06/2028']) {
      await pharmacy.inventory.post('/stock-batches', lotOf(product, { expiry }));
    }
    assert.deepEqual(
      (await batchesOf(pharmacy.inventory, product)).map(batch => batch.expiry),
      ['2028-06-30'],
    );
  }
});

test('opening stock and an adjustment that are sent twice count once', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const product = await createProduct(pharmacy);
  const batch = await inventory.post('/stock-batches', lotOf(product));
  const twice = (path, body) =>
    Promise.all([inventory.post(path, body), inventory.post(path, body)]);

  const replies = await twice('/stock-batches', lotOf(product));
  await twice(`/stock-batches/${batch.id}/adjustments`, {
    id: randomUUID(),
    kind: 'damaged',
    qty: 3,
  });

  assert.deepEqual(
    replies.map(({ id }) => id),
    [batch.id, batch.id],
  );
  assert.equal((await levelOf(inventory, product)).onHand, 17);
});

test('a cashier sees only batches that can be sold, and no costs', async () => {
  const pharmacy = await createPharmacy();
  const product = await createStockedProduct(pharmacy);
  await createBatch(pharmacy, product, { batchNo: 'OLD', expiresInDays: -1 });

  assert.deepEqual(
    (await batchesOf(pharmacy.cashier, product)).map(({ batchNo, costPrice }) => [
      batchNo,
      costPrice,
    ]),
    [['A1', undefined]],
  );
});

test('the low, out and expiring lists go by what can be sold: 40 expired units are a stock-out', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const stocked = async (name, details) =>
    createBatch(pharmacy, await createProduct(pharmacy, { name }), { qty: 40, ...details });

  await createProduct(pharmacy, { name: 'Never stocked' });
  await stocked('Plenty', { expiresInDays: 91 });
  await stocked('Soon', { expiresInDays: 90 });
  await stocked('Expired', { expiresInDays: -1 });
  await stocked('Few', { qty: 5 });
  await inventory.patch(`/stock-levels/${(await stocked('At its level')).productId}`, {
    reorderLevel: 40,
  });
  await inventory.post(`/stock-batches/${(await stocked('Held')).id}/quarantines`, {
    qty: 38,
    note: 'Damp',
  });
  await readyOrder(await createPerson(), pharmacy, [
    { productId: (await stocked('Reserved')).productId, qty: 37 },
  ]);
  const recalled = await createProduct(pharmacy, { name: 'Recalled' });
  await recall(pharmacy.pharmacist, lotOf(recalled));
  await createBatch(pharmacy, recalled);

  assert.deepEqual(await namesIn(inventory, 'low'), ['At its level', 'Few', 'Held', 'Reserved']);
  assert.deepEqual(await namesIn(inventory, 'out'), ['Expired', 'Never stocked', 'Recalled']);
  assert.deepEqual(await namesIn(inventory, 'expiring'), ['Expired', 'Soon']);
  assert.deepEqual(await inventory.get('/stock-levels/counts'), { low: 4, expiring: 2 });
});

test('writing off takes only expired units, and 1,000 tablets bought for 4.70 are valued at 4.70', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const product = await createProduct(pharmacy);
  const expired = await createBatch(pharmacy, product, {
    qty: 1000,
    costPrice: '0.0047',
    expiresInDays: -1,
  });
  await createBatch(pharmacy, product, { qty: 2, expiresInDays: 0 });
  await inventory.post(`/stock-batches/${expired.id}/quarantines`, { qty: 10, note: 'Damp' });

  assert.deepEqual(await inventory.post('/expired-batches/write-off'), {
    qty: 1000,
    looseQty: 0,
    value: '4.70',
  });
  assert.deepEqual(
    (await batchesOf(inventory, product)).map(batch => batch.qty),
    [0, 2],
  );
  await assertRefused(
    inventory.attempt.post('/expired-batches/write-off'),
    422,
    'stock.nothingExpired',
  );
});

test('quarantined units are off sale until released, and no step takes more than there is', async () => {
  const pharmacy = await createPharmacy();
  const batch = await createBatch(pharmacy, await createProduct(pharmacy), { qty: 10 });
  const attempt = (step, qty, details) =>
    pharmacy.admin.attempt.post(`/stock-batches/${batch.id}/${step}`, {
      qty,
      note: 'Checked',
      ...details,
    });
  const usableAfter = async (...step) => (await attempt(...step)).body.usableQty;

  assert.equal(await usableAfter('quarantines', 6), 4);
  await assertRefused(attempt('quarantines', 5), 422, 'stock.tooMany');
  assert.equal(await usableAfter('adjustments', 2, { kind: 'damaged', fromQuarantine: true }), 4);
  await assertRefused(attempt('releases', 5), 422, 'stock.tooMany');
  assert.equal(await usableAfter('releases', 4), 8);
  await assertRefused(attempt('adjustments', 9, { kind: 'missing' }), 422, 'stock.tooMany');
});

test('an order is offered again when its reserved stock goes missing', async () => {
  const pharmacy = await createPharmacy();
  const customer = await createPerson();
  const batch = await createBatch(pharmacy, await createProduct(pharmacy), { qty: 5 });
  const order = await readyOrder(customer, pharmacy, [{ productId: batch.productId, qty: 4 }]);

  await pharmacy.inventory.post(`/stock-batches/${batch.id}/adjustments`, {
    kind: 'missing',
    qty: 3,
  });

  const { status, lines } = await customer.get(`/orders/${order.id}`);
  assert.deepEqual([status, lines[0].available], ['partially_available', 2]);
});

test('moves name their document and who made them', async () => {
  const pharmacy = await createPharmacy();
  const { cashier, pharmacist, procurement } = pharmacy;
  const product = await createProduct(pharmacy);
  const order = await submitPurchaseOrder(pharmacy, [{ ...units(product, 50), unitCost: '1' }]);
  await procurement.post(`/purchase-orders/${order.id}/receipts`, deliveryOf([units(product, 50)]));
  const sale = await sell(cashier, [units(product, 2)]);
  await refund(pharmacist, sale, [units(product)]);

  const { items } = await pharmacist.get(`/stock-moves?productId=${product.id}`);
  assert.deepEqual(
    items.map(({ reason, delta, document, byProfileId }) => [reason, delta, document, byProfileId]),
    [
      ['return', 1, { type: 'refund', number: sale.receiptNo }, pharmacist.profileId],
      ['sale', -2, { type: 'sale', number: sale.receiptNo }, cashier.profileId],
      ['receive', 50, { type: 'purchaseOrder', number: order.number }, procurement.profileId],
    ],
  );
});

test('a product is out at a new branch, even one that was opened while the product was being added', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  await createStockedProduct(pharmacy, { name: 'Iron' });

  let adding;
  const branch = await interruptAt(
    'audit_logs',
    () => admin.post('/branches', { name: 'Hillside', address: '2 Hill Road' }),
    () => {
      adding = admin.post('/products', { name: 'Zinc', price: '1', rxRequired: false });
      return Promise.race([adding, sleep(300)]);
    },
  );
  await adding;
  assert.deepEqual(await namesIn(admin, `out&branchId=${branch.id}`), ['Iron', 'Zinc']);
});
