import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StockBatch } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const contentsOf = ({ qty, looseQty, value }) => [qty, looseQty, value];

/** Two branches, of which the first has 3 packs of 28 that cost 4.70 each. */
const twoBranches = async details => {
  const from = await createPharmacy();
  const to = await secondBranch(from);
  const product = await createProduct(from, { packSize: 28, sellLoose: true, ...details });
  const batch = await createBatch(from, product, { qty: 3, costPrice: '4.70' });
  return {
    from,
    batch,
    send: (line, client = from.inventory) =>
      client.post('/transfers', {
        toBranchId: to.branch.id,
        lines: [{ productId: product.id, ...line }],
      }),
    receive: ({ id }, report, client = to.inventory) =>
      client.post(`/transfers/${id}/receive`, {
        lines: report && [{ batchId: batch.id, ...report }],
      }),
    attempt: to.inventory.attempt,
    arrived: () => StockBatch.findOne({ where: { branchId: to.branch.id } }),
  };
};

test('1 box + 10 leave, travel and arrive with the same value', async () => {
  const { batch, send, receive, arrived } = await twoBranches();
  const transfer = await send({ qty: 1, looseQty: 10 });
  assert.deepEqual(transfer.lines.map(contentsOf), [[1, 10, '6.3786']]);
  assert.deepEqual(contentsOf(await batch.reload()), [1, 18, '7.7214']);

  await receive(transfer);
  assert.deepEqual(contentsOf(await arrived()), [1, 10, '6.3786']);
  assert.equal((await arrived()).originId, batch.id);
});

test('a cancelled transfer brings back its value, and loose units stay loose', async () => {
  const { from, batch, send } = await twoBranches();
  await from.inventory.post(`/transfers/${(await send({ looseQty: 30 })).id}/cancel`);
  assert.deepEqual(contentsOf(await batch.reload()), [1, 56, '14.1000']);
});

test('loose units can arrive short, but not over', async () => {
  const { send, receive, attempt, arrived } = await twoBranches();
  const transfer = await send({ qty: 1, looseQty: 10 });
  await assertRefused(
    receive(transfer, { receivedLooseQty: 11 }, attempt),
    422,
    'stock.moreThanSent',
  );

  const { missingQty, missingLooseQty } = await receive(transfer, { receivedLooseQty: 7 });
  assert.deepEqual([missingQty, missingLooseQty], [0, 3]);
  assert.deepEqual(contentsOf(await arrived()), [1, 7, '5.8750']);
});

test('a lot and a cost that are corrected on the way arrive corrected', async () => {
  const { from, batch, send, receive, arrived } = await twoBranches();
  const transfer = await send({ qty: 1, looseQty: 14 });
  await from.inventory.patch(`/stock-batches/${batch.id}`, {
    batchNo: 'V3',
    costPrice: '6',
    reason: 'Mistyped',
  });
  await receive(transfer);

  assert.equal((await arrived()).batchNo, 'V3');
  assert.deepEqual([(await arrived()).value, (await batch.reload()).value], ['9.0000', '9.0000']);
});

test('goods without a lot travel without one, and in whole packs', async () => {
  const { from, send, receive, arrived } = await twoBranches({
    tracking: 'count',
    sellLoose: false,
  });
  await assertRefused(
    send({ looseQty: 1 }, from.inventory.attempt),
    422,
    'orders.refusal.wholePacksOnly',
  );
  await receive(await send({ qty: 2 }));

  const { batchNo, expiry, qty } = await arrived();
  assert.deepEqual([batchNo, expiry, qty], [null, null, 2]);
});

test('a service cannot be sent', async () => {
  const { from, send } = await twoBranches();
  const { id: productId } = await createProduct(from, { tracking: 'none' });
  await assertRefused(send({ productId, qty: 1 }, from.inventory.attempt), 422, 'stock.notKept');
});
