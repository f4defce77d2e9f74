import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { Refund, Sale, UsedId } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { attemptSale, loose, openCounter, refund, sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const openLooseCounter = async (details, lot) => {
  const pharmacy = await createPharmacy();
  const terms = { sellLoose: true, packSize: 28, price: '6.50', ...details };
  const product = await createProduct(pharmacy, terms);
  const batch = await createBatch(pharmacy, product, { qty: 1, costPrice: '4.70', ...lot });
  return { ...pharmacy, product, batch };
};

test('12 tablets of a 30-pack at 9.00 cost 3.60, and 10 of a 28-pack at 6.50 cost 2.32', async () => {
  for (const [looseQty, packSize, price, total] of [
    [12, 30, '9.00', '3.60'],
    [10, 28, '6.50', '2.32'],
  ]) {
    const { cashier, product } = await openLooseCounter({ packSize, price });
    assert.equal((await sell(cashier, [loose(product, looseQty)])).total, total);
  }
});

test('a 28-pack that cost 4.70, sold as 10, 9 and 9, leaves no stock and no value', async () => {
  const { admin, product, batch } = await openLooseCounter();
  for (const looseQty of [10, 9, 9]) {
    await sell(admin, [loose(product, looseQty)]);
  }
  await batch.reload();
  assert.deepEqual([batch.qty, batch.looseQty, Number(batch.value)], [0, 0, 0]);
  assert.equal((await admin.get('/reports/sales')).totals.cost, '4.70');
  await assertRefused(attemptSale(admin, [loose(product, 1)]), 422, 'stock.short');

  const [top] = (await admin.get('/analytics')).topProducts;
  assert.deepEqual([top.qty, top.looseQty], [0, 28]);
});

test('of 10 tablets, 4 come back into quarantine for their share, and the other 6 for the rest', async () => {
  const { admin, product, batch } = await openLooseCounter();
  const sale = await sell(admin, [loose(product, 10)]);

  assert.equal((await refund(admin, sale, [loose(product, 4)])).total, '0.93');
  await batch.reload();
  assert.deepEqual([batch.looseQty, batch.quarantinedLooseQty], [22, 4]);
  for (const tooMuch of [loose(product, 7), units(product)]) {
    await assertRefused(refund(admin.attempt, sale, [tooMuch]), 422, 'sales.tooManyReturned');
  }

  assert.equal((await refund(admin, sale, [loose(product, 6)])).total, '1.39');
  const { cost } = await Sale.findByPk(sale.id);
  assert.equal(await Refund.sum('cost', { where: { saleId: sale.id } }), Number(cost));
  assert.equal(Number((await batch.reload()).value), 4.7);
  assert.equal((await admin.get('/sales')).items[0].allReturned, true);
});

test('a sold line keeps its pack size and both prices for its refunds', async () => {
  const { admin, product } = await openLooseCounter({ loosePrice: '0.30' }, { qty: 2 });
  const sale = await sell(admin, [units(product), loose(product, 10)]);
  await product.update({ price: '9.00', loosePrice: null, sellLoose: false });

  const [{ qty, looseQty, packSize, loosePrice, total }] = (await admin.get(`/sales/${sale.id}`))
    .items;
  assert.deepEqual([qty, looseQty, packSize, loosePrice, total], [1, 10, 28, '0.30', '9.50']);
  assert.equal((await refund(admin, sale, [loose(product, 4)])).total, '1.20');
  assert.equal((await refund(admin, sale, [units(product)])).total, '6.50');
});

test('loose tablets are booked to the lot that was scanned', async () => {
  const pharmacy = await openLooseCounter();
  const { cashier, product } = pharmacy;
  await createBatch(pharmacy, product, { batchNo: 'LATE', expiresInDays: 700 });

  const scanned = [{ ...loose(product, 5), batchNo: 'LATE' }];
  const { allocations } = await sell(cashier, [loose(product, 5)], { scanned });
  assert.deepEqual(
    allocations.map(lot => [lot.batchNo, lot.qty, lot.looseQty]),
    [['LATE', 0, 5]],
  );
});

test('tablets are refused for a product that is sold only in packs', async () => {
  const { cashier, product } = await openCounter();
  await assertRefused(attemptSale(cashier, [loose(product, 5)]), 422, 'sales.notSoldLoose');
});

test('an order’s tablets are handed over as agreed, and are in the customer’s download', async () => {
  const pharmacy = await openLooseCounter();
  const { cashier, product } = pharmacy;
  const customer = await createPerson();
  const order = await readyOrder(customer, pharmacy, [loose(product, 10)]);
  await product.update({ sellLoose: false, price: '9.00' });

  await sell(cashier, undefined, { orderId: order.id });
  const [{ items }] = (await customer.get('/me/data')).purchases;
  assert.deepEqual(items, [{ name: 'Paracetamol 500 mg', qty: 0, looseQty: 10, total: '2.32' }]);
});

test('a request with only qty sells packs, under the fingerprint that 0.2.0 stored for it', async () => {
  const { cashier, branch, lines } = await openCounter({ sellLoose: true });
  const payments = [{ method: 'cash', amount: '5' }];
  const { id, total, items } = await sell(cashier, lines, { payments });
  assert.deepEqual([total, items[0].qty, items[0].looseQty], ['2.40', 1, 0]);

  const stored = JSON.stringify([id, [branch.id, lines, null, '0', '0', payments]]);
  assert.deepEqual((await UsedId.findByPk(id)).fingerprint, hash('sha256', stored, 'buffer'));
});
