import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@ambervial/domain/money';
import { StockMove } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { openLooseCount } from '../support/looseCounts.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { batchesOf, recall, secondBranch } from '../support/stock.js';
import { lotNamed } from '../support/stocktakes.js';
import { withServer } from '../support/withServer.js';

withServer();

const counted = async (books, counts) => {
  const pharmacy = await createPharmacy();
  const shelf = await openLooseCount(pharmacy, books);
  await shelf.count(counts);
  return { ...shelf, pharmacy };
};

const bookedValueOf = async ({ id }) =>
  sumOf((await StockMove.findAll({ where: { refId: id } })).map(move => move.value)).toFixed(2);

test('a box that is found open where the books have it sealed is no loss', async () => {
  const shelf = await counted({ A: [3, 0] }, { A: [2, 10] });
  const posted = await shelf.post();

  assert.deepEqual([posted.shortQty, posted.overLooseQty, posted.varianceValue], [0, 0, '0.00']);
  assert.deepEqual([await shelf.inBooks(), await bookedValueOf(posted)], [[2, 10], '0.00']);
});

for (const [count, short, over, value] of [
  [[2, 7], 8, 0, '-3.76'],
  [[3, 9], 0, 4, '1.88'],
  [[4, 0], 0, 5, '2.35'],
]) {
  test(`3 boxes + 5 counted as ${count.join(' + ')} differ by ${value}, in the review and the ledger`, async () => {
    const shelf = await counted({ A: [3, 5] }, { A: count });
    const reviewed = await shelf.pharmacy.inventory.get(shelf.path);
    const posted = await shelf.post();

    assert.deepEqual(
      [posted.shortLooseQty, posted.overLooseQty, await shelf.inBooks()],
      [short, over, count],
    );
    assert.deepEqual(
      [reviewed.varianceValue, posted.varianceValue, await bookedValueOf(posted)],
      [value, value, value],
    );
  });
}

for (const [story, books, count, left] of [
  ['on the shelf and in the books', [3, 0], [2, 0], [1, 6]],
  ['in the books alone', [3, 0], [2, 7], [2, 3]],
  ['on the shelf alone', [3, 5], [3, 1], [2, 7]],
]) {
  test(`a sale of 4 after the count opens a box ${story}`, async () => {
    const shelf = await counted({ A: books }, { A: count });
    await shelf.sell([0, 4]);
    await shelf.post();
    assert.deepEqual(await shelf.inBooks(), left);
  });
}

test('a whole box that a lot lacks comes from the next lot, and leaves its open box alone', async () => {
  const shelf = await counted({ A: [1, 4], B: [5, 0] }, { A: [0, 4] });
  await shelf.sell([1, 0]);
  await shelf.post();
  assert.deepEqual(
    { A: await shelf.inBooks('A'), B: await shelf.inBooks('B') },
    { A: [0, 4], B: [4, 0] },
  );
});

test('a box that was opened for a cancelled transfer stays open', async () => {
  const { pharmacy, ...shelf } = await counted({ A: [3, 0] }, { A: [2, 0] });
  const { id } = await pharmacy.inventory.post('/transfers', {
    toBranchId: (await secondBranch(pharmacy)).branch.id,
    lines: [shelf.line([0, 4])],
  });
  await pharmacy.inventory.post(`/transfers/${id}/cancel`);
  await shelf.post();
  assert.deepEqual(await shelf.inBooks(), [1, 10]);
});

test('a question about loose units is asked and answered in them', async () => {
  const shelf = await counted({ A: [3, 0] }, { A: [2, 7] });
  await shelf.adjust('missing', [0, 5]);
  const [question] = await shelf.questions();
  assert.deepEqual(
    [question.delta, question.looseDelta, question.looseChoices, question.allowedLooseQty],
    [0, -5, [5, 3, 0], 3],
  );

  await shelf.answer(question, [0, 0]);
  await shelf.post();
  assert.deepEqual(await shelf.inBooks(), [2, 2]);
});

test('a count that names no loose units keeps them, and a blank field counts none', async () => {
  const shelf = await counted({ A: [3, 5], B: [3, 5] }, { A: [2], B: [2, ''] });
  await shelf.post();
  assert.deepEqual(
    { A: await shelf.inBooks('A'), B: await shelf.inBooks('B') },
    { A: [2, 5], B: [2, 0] },
  );
});

test('loose units beside a blank number of boxes are refused', async () => {
  const { pharmacy, product, path } = await counted({ A: [18, 5] }, { A: [18, 1] });
  const lots = [{ ...lotNamed('A'), countedQty: '', countedLooseQty: 5 }];
  const { fields } = await assertRefused(
    pharmacy.inventory.attempt.post(`${path}/counts`, { productId: product.id, lots }),
    422,
  );
  assert.deepEqual(Object.keys(fields), ['lots.0.countedQty']);
});

test('the units of a recalled box that is found open stay in quarantine', async () => {
  const { pharmacy, product, post } = await counted({ A: [3, 0] }, { A: [2, 8] });
  await recall(pharmacy.pharmacist, { productId: product.id, batchNo: 'A' });
  await post();

  const [batch] = await batchesOf(pharmacy.inventory, product);
  assert.deepEqual([batch.quarantinedQty, batch.quarantinedLooseQty], [2, 8]);
});

test('a lot that is corrected after its count is counted again, and not booked twice', async () => {
  const { pharmacy, product, ...shelf } = await counted({ A: [3, 0] }, { A: [0, 0], B: [3, 0] });
  const [{ id }] = await batchesOf(pharmacy.inventory, product);
  await pharmacy.inventory.patch(`/stock-batches/${id}`, {
    batchNo: 'B',
    expiry: '2098-01-31',
    reason: 'Mistyped',
  });

  assert.equal((await shelf.post()).counted, 0);
  assert.deepEqual(await shelf.inBooks('B'), [3, 0]);
});

test('a delivery that is corrected to what was counted is not taken off twice', async () => {
  const pharmacy = await createPharmacy();
  const shelf = await openLooseCount(pharmacy, {});
  const linesOf = qty => [{ ...units(shelf.product, qty), ...lotNamed('A'), costPrice: '1' }];
  const { id: supplierId } = await pharmacy.procurement.post('/suppliers', { name: 'Northline' });
  const { id } = await pharmacy.inventory.post('/deliveries', { supplierId, lines: linesOf(100) });
  await shelf.count({ A: [10, 0] });
  await pharmacy.inventory.post(`/deliveries/${id}/corrections`, {
    lines: linesOf(10),
    reason: 'Mistyped',
  });

  assert.deepEqual([(await shelf.post()).varianceValue, await shelf.inBooks()], ['0.00', [10, 0]]);
});

test('goods without a lot are counted as one quantity, and services not at all', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const stick = await createProduct(pharmacy, {
    name: 'Walking stick',
    tracking: 'count',
    packSize: 1,
  });
  const check = await createProduct(pharmacy, { name: 'Pressure check', tracking: 'none' });
  const tablets = await createProduct(pharmacy);
  const batch = await createBatch(pharmacy, stick, { qty: 4 });
  const path = `/stocktakes/${(await inventory.post('/stocktakes')).id}`;
  const count = ({ id }, countedQty, client = inventory) =>
    client.post(`${path}/counts`, { productId: id, lots: [{ countedQty }] });
  const namesOn = async show =>
    (await inventory.get(`${path}/products?show=${show}`)).items.map(item => item.name);

  assert.deepEqual(await namesOn('all'), ['Paracetamol', 'Walking stick']);
  assert.deepEqual(await namesOn('uncounted'), ['Walking stick']);
  await assertRefused(count(check, 1, inventory.attempt), 422, 'stock.notKept');
  await assertRefused(count(tablets, 1, inventory.attempt), 422, 'inventory.countByLot');

  await count(stick, 2);
  await count(stick, 6);
  await sell(pharmacy.cashier, [units(stick)]);
  assert.deepEqual(await namesOn('uncounted'), []);
  await inventory.post(`${path}/post`);
  assert.equal((await batch.reload()).qty, 5);
});
