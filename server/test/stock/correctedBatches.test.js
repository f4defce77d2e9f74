import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@ambervial/domain/time';
import { AuditLog, StockMove } from '../../src/db/models/index.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { refund, sell } from '../support/sales.js';
import { batchesOf, countOf, levelOf, lotsIn, recall, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import {
  holdingOf,
  movesOf,
  receiveAt,
  sendTo,
  stockTablets,
  valuationOf,
} from './support/tablets.js';

withServer();

const correct = (client, { id }, details) =>
  client.patch(`/stock-batches/${id}`, { ...details, reason: 'Mistyped' });

const supplyCustomer = async (shop, quantity = { qty: 1 }) => {
  const customer = await createPerson();
  const order = await readyOrder(customer, shop, shop.linesOf(quantity));
  await sell(shop.cashier, undefined, { orderId: order.id });
  return customer;
};
const recalledFor = async customer =>
  (await customer.get('/notices?open=true')).items.map(notice => notice.batchNo);
const valueMoved = async ({ product, branch }, reason) =>
  (await StockMove.sum('value', {
    where: { productId: product.id, branchId: branch.id, reason },
  })) ?? 0;

test('the buyer of lot V8, corrected to V3, is told when V3 is recalled', async () => {
  const shop = await stockTablets({ batchNo: 'V8' });
  const buyer = await supplyCustomer(shop);

  await recall(shop.pharmacist, await correct(shop.inventory, shop.batch, { batchNo: 'V3' }));
  assert.deepEqual(await recalledFor(buyer), ['V3']);
});

test('goods corrected to a recalled lot join its recall, and come out when it is lifted', async () => {
  const shop = await stockTablets({ batchNo: 'V8', qty: 10 });
  const rightLot = await createBatch(shop, shop.product, {
    batchNo: 'V3',
    qty: 1,
    expiresInDays: 99,
  });
  const buyers = [await supplyCustomer(shop), await supplyCustomer(shop)];
  const { id } = await recall(shop.pharmacist, rightLot);

  const batch = await correct(shop.inventory, shop.batch, { batchNo: 'v3' });
  assert.deepEqual([batch.recalled, batch.quarantinedQty], [true, 9]);
  assert.deepEqual(await Promise.all(buyers.map(recalledFor)), [['V3'], ['V3']]);

  await shop.pharmacist.post(`/recalls/${id}/lift`, { reason: 'Cleared' });
  assert.equal((await levelOf(shop.inventory, shop.product)).sellable, 9);
});

test('only an admin corrects a lot out of a recall, and the packs then wait in quarantine', async () => {
  const { inventory, admin, batch } = await stockTablets();
  await recall(admin, batch);

  await assertRefused(
    correct(inventory.attempt, batch, { batchNo: 'A7', costPrice: '9' }),
    403,
    'stock.recalledKeepsLot',
  );
  assert.deepEqual([...(await holdingOf(batch)), batch.batchNo], [50, 0, '50.0000', 'A1']);
  const { recalled, usableQty } = await correct(admin, batch, { batchNo: 'A7' });
  assert.deepEqual([recalled, usableQty], [false, 0]);
});

test('an expiry of 2072 is corrected at every branch, and once however often it is sent', async () => {
  const shop = await stockTablets({ expiry: '2072-06-30' });
  const other = await secondBranch(shop);
  await receiveAt(other, await sendTo(other, shop, { qty: 2 }));
  const onItsWay = await sendTo(other, shop, { qty: 3 });

  await Promise.all([1, 2].map(() => correct(shop.inventory, shop.batch, { expiry: '06/2027' })));
  await receiveAt(other, onItsWay);

  const arrived = await batchesOf(other.inventory, shop.product);
  assert.deepEqual(
    arrived.map(({ qty, expiry }) => [qty, expiry]),
    [[5, '2027-06-30']],
  );
  const entries = await AuditLog.findAll({ where: { entityId: shop.batch.id } });
  assert.deepEqual(
    entries.map(({ details }) => [details.oldDate, details.newDate, details.reason]),
    [['2072-06-30', '2027-06-30', 'Mistyped']],
  );
  assert.equal((await movesOf(shop)).filter(move => move.reason === 'correction').length, 1);
});

test('a corrected cost revalues what is held, charges what is gone today, and leaves yesterday alone', async () => {
  const shop = await stockTablets({ qty: 10, costPrice: '550', at: new Date(Date.now() - DAY_MS) });
  const other = await secondBranch(shop);
  const sale = await sell(shop.pharmacist, shop.linesOf({ qty: 3 }));
  await receiveAt(other, await sendTo(other, shop, { qty: 1 }));
  const onItsWay = await sendTo(other, shop, { qty: 2 });

  await correct(shop.inventory, shop.batch, { costPrice: '55' });
  await receiveAt(other, onItsWay);
  await refund(shop.pharmacist, sale, shop.linesOf({ qty: 1 }));

  assert.deepEqual(await valuationOf(shop), [5, 0, '275.00']);
  assert.deepEqual(await valuationOf(other), [3, 0, '165.00']);
  assert.equal(await valueMoved(shop, ['sale', 'return', 'recost']), -110);
  assert.equal(await valueMoved({ ...shop, ...other }, 'recost'), 0);
  assert.deepEqual(await valuationOf(shop, addDays(todayAt(shop.branch), -1)), [10, 0, '5500.00']);
});

test('a ready order keeps its packs under a corrected lot, and loses them to a past expiry', async () => {
  const shop = await stockTablets();
  const customer = await createPerson();
  const order = () => readyOrder(customer, shop, shop.linesOf({ qty: 2 }));
  const [first, second] = [await order(), await order()];

  await correct(shop.inventory, shop.batch, { batchNo: 'A7' });
  assert.deepEqual(
    lotsIn((await sell(shop.cashier, undefined, { orderId: first.id })).allocations),
    ['2 of A7'],
  );
  await correct(shop.inventory, shop.batch, { expiry: '2020-01-31' });
  assert.notEqual((await customer.get(`/orders/${second.id}`)).status, 'ready');
  assert.equal((await levelOf(shop.inventory, shop.product)).reserved, 0);
});

test('a lot counted under its right number before the correction is not booked twice', async () => {
  const { inventory, product, batch } = await stockTablets({ batchNo: 'V8', qty: 10 });
  const { id } = await inventory.post('/stocktakes', {});
  const count = countedQty =>
    inventory.post(
      `/stocktakes/${id}/counts`,
      countOf({ ...batch.get(), batchNo: 'V3' }, countedQty),
    );

  await count(10);
  await correct(inventory, batch, { batchNo: 'V3' });
  await inventory.post(`/stocktakes/${id}/post`);
  assert.deepEqual(lotsIn(await batchesOf(inventory, product)), ['10 of V3']);
});
