import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { batchesOf, levelOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

/** Sends 5 of 13 units: all 3 of the lot that expires first, and 2 of the next. */
const sendFive = async () => {
  const from = await createPharmacy();
  const to = await secondBranch(from);
  const product = await createProduct(from);
  const early = await createBatch(from, product, {
    qty: 3,
    expiresInDays: 30,
    costPrice: '0.4321',
  });
  await createBatch(from, product, { qty: 10, batchNo: 'B2' });
  const { id } = await from.inventory.post('/transfers', {
    toBranchId: to.branch.id,
    lines: [units(product, 5)],
  });
  const onHand = () =>
    Promise.all([from, to].map(async side => (await levelOf(side.inventory, product)).onHand));
  return { from, to, product, early, onHand, path: `/transfers/${id}` };
};

test('a transfer keeps lot, expiry and cost, and is at neither branch on the way', async () => {
  const { from, to, product, onHand, path } = await sendFive();
  assert.deepEqual(await onHand(), [8, 0]);
  await assertRefused(from.inventory.attempt.post(`${path}/receive`), 404);

  await to.inventory.post(`${path}/receive`);

  const lotsAt = async side =>
    (await batchesOf(side.inventory, product)).map(({ batchNo, expiry, costPrice }) => [
      batchNo,
      expiry,
      costPrice,
    ]);
  assert.deepEqual(await lotsAt(to), await lotsAt(from));
  assert.deepEqual(await onHand(), [8, 5]);
});

test('a short box books in only what arrived, and never more than was sent', async () => {
  const { to, early, onHand, path } = await sendFive();
  const receive = receivedQty =>
    to.inventory.attempt.post(`${path}/receive`, { lines: [{ batchId: early.id, receivedQty }] });

  await assertRefused(receive(4), 422, 'stock.moreThanSent');
  assert.equal((await receive(0)).body.missingQty, 3);
  assert.deepEqual(await onHand(), [8, 2]);
});

test('units that never arrived are booked as missing, against the transfer', async () => {
  const { from, to, product, early, path } = await sendFive();
  await to.inventory.post(`${path}/receive`, { lines: [{ batchId: early.id, receivedQty: 1 }] });

  const [{ kind, delta, document }] = (
    await to.inventory.get(`/stock-moves?productId=${product.id}`)
  ).items;
  const [{ details }] = (await from.admin.get('/audit-logs')).items;
  assert.deepEqual([kind, delta, document], ['missing', -2, { type: 'transfer', number: 1 }]);
  assert.equal(details.missingAmount, '0.86');
});

test('the sender’s valuation gives what was on its way at the end of the day', async () => {
  const { from, to, path } = await sendFive();
  const valuations = () =>
    Promise.all(
      [from.inventory, to.inventory, from.admin].map(async client => {
        const { totals } = await client.get('/reports/stock-valuation');
        return `${totals.value} + ${totals.inTransit}`;
      }),
    );

  assert.deepEqual(await valuations(), ['8.00 + 3.2963', '0.00 + 0.00', '8.00 + 3.2963']);
  await to.inventory.post(`${path}/receive`);
  assert.deepEqual(await valuations(), ['8.00 + 0.00', '3.2963 + 0.00', '11.2963 + 0.00']);
});

test('an older lot does not become the last delivery by being transferred', async () => {
  const from = await createPharmacy();
  const to = await secondBranch(from);
  const product = await createProduct(from);
  await createBatch(from, product, { expiresInDays: 30, costPrice: '0.50' });
  await createBatch(from, product, { batchNo: 'B2', costPrice: '0.80' });
  const { id } = await from.inventory.post('/transfers', {
    toBranchId: to.branch.id,
    lines: [units(product)],
  });
  await to.inventory.post(`/transfers/${id}/receive`);

  assert.equal((await levelOf(from.inventory, product)).lastCost, '0.80');
});

test('of a cancel and two receipts at once, one wins', async () => {
  const { from, to, onHand, path } = await sendFive();

  const replies = await Promise.all([
    to.inventory.attempt.post(`${path}/receive`),
    from.inventory.attempt.post(`${path}/cancel`),
    to.inventory.attempt.post(`${path}/receive`),
  ]);

  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409, 409]);
  assert.deepEqual(await onHand(), replies[1].status === 200 ? [13, 0] : [8, 5]);
});

test('reserved stock is not sent, and nothing goes to the same branch or to another pharmacy', async () => {
  const { from, to, product } = await sendFive();
  await readyOrder(await createPerson(), from, [units(product, 7)]);
  const send = ({ branch }, qty) =>
    from.inventory.attempt.post('/transfers', {
      toBranchId: branch.id,
      lines: [units(product, qty)],
    });

  await assertRefused(send(to, 2), 422, 'stock.short');
  await assertRefused(send(from, 1), 422, 'stock.sameBranch');
  await assertRefused(send(await createPharmacy(), 1), 404);
});
