import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTransaction } from '../../src/db/connection.js';
import { Order } from '../../src/db/models/index.js';
import { reserveLines } from '../../src/features/stock/ledger/reservations.js';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { attemptSale, refund, sell } from '../support/sales.js';
import { levelOf, recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import { holdingOf, movesOf, stockTablets, valuationOf } from './support/tablets.js';

withServer();

test('a 28-pack that cost 4.70 and is sold as 10, 9 and 9 leaves no stock or value', async () => {
  const shop = await stockTablets({ qty: 1, costPrice: '4.70' });
  for (const looseQty of [10, 9, 9]) {
    await sell(shop.cashier, shop.linesOf({ looseQty }));
  }

  assert.deepEqual(
    (await movesOf(shop)).map(move => move.value),
    ['4.7000', '-1.6786', '-1.5107', '-1.5107'],
  );
  assert.deepEqual(await holdingOf(shop.batch), [0, 0, '0.0000']);
  assert.deepEqual(await valuationOf(shop), [0, 0, '0.00']);
});

test('a box is a sealed one, and loose tablets come from the open box first', async () => {
  const shop = await stockTablets({ batchNo: 'EARLY', expiresInDays: 100, qty: 0, looseQty: 3 });
  assert.equal((await levelOf(shop.inventory, shop.product)).status, 'low');
  const refusal = await assertRefused(
    attemptSale(shop.cashier, shop.linesOf({ qty: 1 })),
    422,
    'stock.short',
  );
  assert.match(refusal.message, /0 sealed and 3 loose/);

  await createBatch(shop, shop.product, { batchNo: 'LATE', qty: 5 });
  const lotsFor = async quantity =>
    (await sell(shop.cashier, shop.linesOf(quantity))).allocations.map(lot => [
      lot.batchNo,
      lot.qty,
      lot.looseQty,
    ]);
  assert.deepEqual(await lotsFor({ qty: 1 }), [['LATE', 1, 0]]);
  assert.deepEqual(await lotsFor({ looseQty: 5 }), [
    ['EARLY', 0, 3],
    ['LATE', 0, 2],
  ]);
});

test('reserved tablets keep their box from being sold whole, even when others turn up loose', async () => {
  const shop = await stockTablets({ qty: 1 });
  const { tenant, branch, cashier, linesOf } = shop;
  const order = await Order.create({
    tenantId: tenant.id,
    branchId: branch.id,
    fulfilment: 'pickup',
    total: '0.00',
  });
  await inTransaction(() => reserveLines(branch, order.id, linesOf({ looseQty: 5 })));
  await createBatch(shop, shop.product, { batchNo: 'B2', qty: 0, looseQty: 10 });

  const level = await levelOf(shop.inventory, shop.product);
  assert.deepEqual(
    [level.onHand, level.reservedLoose, level.sellable, level.sellableLoose],
    [1, 5, 0, 33],
  );
  await assertRefused(attemptSale(cashier, linesOf({ qty: 1 })), 422, 'stock.short');
  await assertRefused(attemptSale(cashier, linesOf({ looseQty: 34 })), 422, 'stock.short');
  await sell(cashier, linesOf({ looseQty: 33 }));
  assert.equal((await shop.batch.reload()).looseQty, 5);
});

test('tablets are damaged, quarantined and released by opening boxes, and never become a box again', async () => {
  const { admin, batch } = await stockTablets({ qty: 2, costPrice: '28' });
  const path = action => `/stock-batches/${batch.id}/${action}`;
  const note = 'Damp';

  await admin.post(path('adjustments'), { kind: 'damaged', looseQty: 3 });
  const held = await admin.post(path('quarantines'), { looseQty: 30, note });
  assert.deepEqual([held.usableLooseQty, held.quarantinedLooseQty], [23, 30]);
  const { fields } = await assertRefused(
    admin.attempt.post(path('releases'), { looseQty: 31, note }),
    422,
  );
  assert.match(fields.looseQty, /30 at most/);
  await admin.post(path('releases'), { looseQty: 30, note });
  await admin.post(path('adjustments'), { kind: 'found', looseQty: 1 });
  assert.deepEqual(await holdingOf(batch), [0, 54, '54.0000']);
});

test('a product that is sold whole is not split by an adjustment', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createBatch(pharmacy, await createProduct(pharmacy));
  await assertRefused(
    pharmacy.inventory.attempt.post(`/stock-batches/${id}/adjustments`, {
      kind: 'damaged',
      looseQty: 1,
    }),
    422,
    'stock.wholePacksOnly',
  );
});

test('expired tablets are reported and written off at their value', async () => {
  const { inventory, batch } = await stockTablets({
    qty: 0,
    looseQty: 7,
    costPrice: '10',
    expiresInDays: -1,
  });
  const writeOff = expectedLooseQty =>
    inventory.attempt.post('/expired-batches/write-off', { expectedLooseQty });

  const { totals } = await inventory.get('/reports/expiring-batches');
  assert.deepEqual(totals, { batchCount: 1, qty: 0, looseQty: 7, value: '2.50' });
  await assertRefused(writeOff(6), 409);
  assert.deepEqual((await writeOff(7)).body, { qty: 0, looseQty: 7, value: '2.50' });
  assert.deepEqual(await holdingOf(batch), [0, 0, '0.0000']);
});

test('a recall holds and traces loose tablets, and lifting it leaves refunded ones in quarantine', async () => {
  const { pharmacist, product, batch, linesOf } = await stockTablets({ qty: 5 });
  const sale = await sell(pharmacist, linesOf({ qty: 1, looseQty: 10 }));
  const { id } = await recall(pharmacist, batch);
  await refund(pharmacist, sale, linesOf({ looseQty: 4 }));

  const [trace] = (await pharmacist.get(`/lot-traces?productId=${product.id}&batchNo=A1`)).branches;
  assert.deepEqual(
    [trace.received, trace.sold, trace.soldLoose, trace.remaining, trace.remainingLoose],
    [5, 1, 6, 3, 22],
  );
  assert.equal((await batch.reload()).quarantinedLooseQty, 22);

  await pharmacist.post(`/recalls/${id}/lift`, { reason: 'Another lot' });
  await batch.reload();
  assert.deepEqual([batch.quarantinedQty, batch.quarantinedLooseQty], [0, 4]);
});
