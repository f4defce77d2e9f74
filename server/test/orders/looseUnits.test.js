import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { deliveryNear, draftOrder, placeOrder, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { attemptSale, sell, units } from '../support/sales.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const contentsOf = ({ qty, looseQty, value }) => [qty, looseQty, value];

/** A shop with 3 packs of 28 at 6.50, which cost 4.70 and are sold loose. */
const openLooseShop = async details => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const customer = await createPerson();
  const product = await createProduct(pharmacy, {
    packSize: 28,
    price: '6.50',
    sellLoose: true,
    shelf: 'B4',
    ...details,
  });
  const linesOf = quantity => [{ productId: product.id, ...quantity }];
  return {
    ...pharmacy,
    customer,
    product,
    linesOf,
    batch: await createBatch(pharmacy, product, { qty: 3, costPrice: '4.70' }),
    ready: (quantity, extras) => readyOrder(customer, pharmacy, linesOf(quantity), extras),
    pickList: ({ id }) => pharmacy.cashier.get(`/orders/${id}/pick-list`),
    handOver: ({ id }) => sell(pharmacy.cashier, undefined, { orderId: id }),
  };
};

test('1 box + 12 are priced, picked, sold, added to the stock at home and refilled', async () => {
  const { customer, product, batch, ready, pickList, handOver } = await openLooseShop();
  await addMedicine(customer, { productId: product.id, stockCount: 4 });
  const order = await ready({ qty: 1, looseQty: 12 });
  const [{ qty, looseQty, toOpen, shelf }] = (await pickList(order)).items;
  assert.deepEqual([order.total, qty, looseQty, toOpen, shelf], ['9.29', 1, 12, 1, 'B4']);

  assert.equal((await handOver(order)).total, '9.29');
  assert.deepEqual(contentsOf(await batch.reload()), [1, 16, '7.3857']);
  assert.equal((await customer.get('/medicines')).items[0].stockCount, 44);

  const refill = async () =>
    (await customer.get('/refills')).items.flatMap(item => [item.qty, item.looseQty]);
  assert.deepEqual(await refill(), [1, 12]);
  await product.update({ sellLoose: false });
  assert.deepEqual(await refill(), [2, 0]);
});

test('an order keeps its loose price, also once the product is no longer sold loose', async () => {
  const { product, ready, handOver } = await openLooseShop({ loosePrice: '0.30' });
  const order = await ready({ looseQty: 10 });
  await product.update({ loosePrice: '0.90', sellLoose: false });
  assert.deepEqual([order.total, (await handOver(order)).total], ['3.00', '3.00']);
});

test('a pack size corrected after the order leaves its price, and the stock at home gets the true size', async () => {
  const { admin, customer, product, linesOf, handOver, ...shop } = await openLooseShop();
  await addMedicine(customer, { productId: product.id, stockCount: 0 });
  const order = await placeOrder(customer, shop, linesOf({ qty: 1, looseQty: 12 }));
  await admin.patch(`/products/${product.id}`, { packSize: 30 });
  await shop.cashier.post(`/orders/${order.id}/confirm`);

  assert.equal((await handOver(order)).total, '9.29');
  assert.equal((await customer.get(`/orders/${order.id}`)).lines[0].packSize, 28);
  assert.equal((await customer.get('/medicines')).items[0].stockCount, 42);
});

test('two lines of one product become one', async () => {
  const { customer, linesOf, ...shop } = await openLooseShop();
  const { lines } = await draftOrder(
    customer,
    shop,
    [{ qty: 1, looseQty: 20 }, { looseQty: 10 }].flatMap(linesOf),
  );
  assert.deepEqual(
    lines.map(line => [line.qty, line.looseQty, line.packSize]),
    [[1, 30, 28]],
  );
});

test('two orders share one opened box, which the till cannot sell whole', async () => {
  const { cashier, product, ready, pickList } = await openLooseShop();
  const orders = [await ready({ looseQty: 12 }), await ready({ looseQty: 10 })];
  const lists = await Promise.all(orders.map(pickList));
  assert.deepEqual(
    lists.map(({ items }) => items[0].toOpen),
    [1, 0],
  );

  await assertRefused(attemptSale(cashier, [units(product, 3)]), 422, 'stock.short');
  await sell(cashier, [{ ...units(product, 2), looseQty: 6 }]);
});

test('too few loose units make an offer, which counts in the fill rate by its share of a pack', async () => {
  const { admin, cashier, customer, linesOf, ready, handOver } = await openLooseShop();
  await sell(cashier, linesOf({ qty: 2, looseQty: 21 }));
  const offer = await ready({ looseQty: 14 });
  const [{ available, availableLoose }] = offer.lines;
  assert.deepEqual(
    [offer.status, available, availableLoose, offer.total],
    ['partially_available', 0, 7, '1.63'],
  );

  await customer.post(`/orders/${offer.id}/accept`, { version: offer.version });
  await handOver(offer);
  const { fillRate } = await admin.get('/analytics');
  assert.deepEqual([fillRate.suppliedLoose, fillRate.requestedLoose, fillRate.share], [7, 14, 0.5]);
});

test('a pharmacist changes a box to the 14 that were prescribed, at the order’s price', async () => {
  const { customer, product, linesOf, ...shop } = await openLooseShop({ rxRequired: true });
  const { id, lines } = await placeOrder(customer, shop, linesOf({ qty: 1 }));
  await product.update({ price: '13.00' });
  const offer = (substituteLooseQty, client) =>
    client.post(`/order-lines/${lines[0].id}/review`, {
      reviewStatus: 'substitute_offered',
      substituteProductId: product.id,
      substituteLooseQty,
    });

  await assertRefused(offer(85, shop.pharmacist.attempt), 422, 'stock.short');
  await offer(14, shop.pharmacist);
  const order = await customer.get(`/orders/${id}`);
  assert.deepEqual(
    [order.total, order.lines[0].suppliedQty, order.lines[0].suppliedLooseQty],
    ['3.25', 0, 14],
  );
});

test('loose units of a recalled lot are taken out of the bag', async () => {
  const { cashier, product, batch, ready, pickList, handOver, ...shop } = await openLooseShop();
  const later = await createBatch(shop, product, { batchNo: 'B2', qty: 1, expiresInDays: 500 });
  const order = await ready({ looseQty: 12 });
  await recall(shop.pharmacist, batch);

  const { items, takeOut } = await pickList(order);
  assert.deepEqual([takeOut[0].looseQty, items[0].batchNo, items[0].toAddLoose], [12, 'B2', 12]);
  assert.equal((await cashier.get('/orders')).items[0].needsRepack, true);
  await cashier.post(`/orders/${order.id}/repack`, { picks: items });
  await handOver(order);
  assert.equal((await later.reload()).looseQty, 16);
});

test('30 loose units of a failed delivery come back loose, with their value', async () => {
  const { cashier, batch, ready, pickList, ...shop } = await openLooseShop();
  const order = await ready({ looseQty: 30 }, deliveryNear(shop));
  await cashier.post(`/orders/${order.id}/dispatch`);
  assert.equal((await pickList(order)).items[0].looseQty, 30);

  await cashier.post(`/orders/${order.id}/fail-delivery`, { reason: 'Nobody was home' });
  assert.deepEqual(contentsOf(await batch.reload()), [1, 56, '14.1000']);
});

test('a delivery of loose units is sold as they left, and can be refunded', async () => {
  const { cashier, pharmacist, batch, linesOf, ready, ...shop } = await openLooseShop();
  const { id, total } = await ready({ looseQty: 10 }, deliveryNear(shop));
  await cashier.post(`/orders/${id}/dispatch`);
  await cashier.post(`/orders/${id}/deliver`, { payments: [{ method: 'cash', amount: total }] });

  const { saleId } = await cashier.get(`/orders/${id}`);
  await pharmacist.post(`/sales/${saleId}/refunds`, {
    lines: linesOf({ looseQty: 10 }),
    reason: 'Not needed',
  });
  assert.deepEqual(contentsOf(await batch.reload()), [2, 28, '14.1000']);
});
