import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importFile } from '../support/imports.js';
import { createPharmacy } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { refund, units } from '../support/sales.js';
import { batchesOf, levelOf, recall, secondBranch } from '../support/stock.js';
import { lotNamed, openCount } from '../support/stocktakes.js';
import { withServer } from '../support/withServer.js';

withServer();

let pharmacy;
beforeEach(async () => {
  pharmacy = await createPharmacy();
});

const counted = async (books, counts) => {
  const shelf = await openCount(pharmacy, books);
  await shelf.count(counts);
  return shelf;
};

test('what is sold beyond a lot’s count comes off the next lot', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 4, B: 10 });
  await shelf.sell(5);

  assert.deepEqual(await shelf.post(), { B: 9 });
});

test('packs that the books had under the wrong lot are sold once', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 0, B: 15 });
  await shelf.sell(3);

  assert.deepEqual(await shelf.post(), { B: 12 });
});

test('the review and the posted record both show what comes off a lot that nobody counted', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 1 });
  await shelf.sell(3);
  const readReview = async () => {
    const { shortQty, varianceValue } = await pharmacy.inventory.get(shelf.path);
    const lots = await shelf.lotsOn('differences');
    return { shortQty, varianceValue, changes: lots.map(lot => lot.changeQty) };
  };
  const review = { shortQty: 4, varianceValue: '-4.00', changes: [-2, -2] };

  assert.deepEqual(await readReview(), review);
  assert.deepEqual(await shelf.post(), { B: 8 });
  await shelf.sell(1);
  assert.deepEqual(await readReview(), review);
});

test('expired, quarantined and recalled packs are not taken to have been sold', async () => {
  const shelf = await openCount(pharmacy, { OLD: 3, A: 5, B: 2, C: 10 });
  await shelf.quarantine(2);
  await recall(pharmacy.pharmacist, { productId: shelf.product.id, batchNo: 'B' });
  await shelf.count({ OLD: 3, A: 4, B: 3, C: 10 });
  await shelf.sell(3);

  assert.deepEqual(await shelf.post(), { OLD: 3, A: 2, B: 3, C: 9 });
});

test('a refund after the count is on hand, and not on sale', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 4, B: 10 });
  await refund(pharmacy.pharmacist, await shelf.sell(5), [units(shelf.product, 2)]);
  await shelf.post();

  const { onHand, sellable } = await levelOf(pharmacy.inventory, shelf.product);
  assert.deepEqual({ onHand, sellable }, { onHand: 11, sellable: 9 });
});

test('a recount of either lot after a sale takes the sale off once', async () => {
  for (const recount of [{ A: 0 }, { B: 9 }, { A: 0, B: 9 }]) {
    const shelf = await counted({ A: 5, B: 10 }, { A: 4, B: 10 });
    await shelf.sell(5);
    await shelf.count(recount);

    assert.deepEqual(await shelf.post(), { B: 9 });
  }
});

test('a lot’s first count after a sale is taken only with a new count of the others', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { B: 10 });
  // The shelf had only 2 of lot A, so the other 3 came from lot B.
  await shelf.sell(5);

  await assert.rejects(shelf.count({ A: 0 }), /since lot B was counted/);
  await shelf.count({ A: 0, B: 7 });
  assert.deepEqual(await shelf.post(), { B: 7 });
});

test('lots are counted one by one while nothing is sold in between', async () => {
  const shelf = await counted({ A: 5, B: 10, C: 3 }, { B: 10 });
  await shelf.sell(1);
  await shelf.count({ B: 9 });
  await shelf.count({ A: 4 });
  await shelf.deliver(2, 'B');
  await shelf.count({ C: 2 });

  assert.deepEqual(await shelf.post(), { A: 4, B: 11, C: 2 });
});

test('a count that a recount proves wrong costs the next lot nothing', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 0, B: 10 });
  await shelf.sell(3);
  await shelf.count({ A: 2 });

  assert.deepEqual(await shelf.post(), { A: 2, B: 10 });
});

for (const [count, kind, qty, left] of [
  [30, 'missing', 4, 26],
  [30, 'found', 4, 34],
  [27, 'missing', 2, 27],
  [27, 'missing', 5, 25],
  [27, 'found', 3, 30],
  [33, 'found', 3, 33],
  [33, 'missing', 2, 31],
  [27, 'damaged', 3, 24],
  [27, 'sent_back', 3, 24],
  [33, 'expired', 30, 3],
]) {
  test(`books of 30, a count of ${count}, then ${qty} booked as ${kind}: ${left} are left`, async () => {
    const shelf = await counted({ A: 30 }, { A: count });
    await shelf.adjust(kind, qty);

    assert.deepEqual(await shelf.post(), { A: left });
  });
}

test('writing off the whole of a short lot asks nothing, and leaves other lots alone', async () => {
  const shelf = await counted({ OLD: 5, B: 10 }, { OLD: 3, B: 10 });
  await pharmacy.inventory.post('/expired-batches/write-off');

  assert.deepEqual(await shelf.questions(), []);
  assert.deepEqual(await shelf.post(), { B: 10 });
});

const transferIn = async (shelf, qty, receivedQty = qty) => {
  const hillside = await secondBranch(pharmacy);
  const batch = await createBatch(hillside, shelf.product, lotNamed('A'));
  const { id } = await shelf.send(qty, pharmacy, hillside);
  await pharmacy.inventory.post(`/transfers/${id}/receive`, {
    lines: [{ batchId: batch.id, receivedQty }],
  });
};

const ARRIVALS = {
  'a delivery': shelf => shelf.deliver(6),
  'opening stock': shelf => shelf.addStock(6),
  'a transfer': shelf => transferIn(shelf, 6),
  'an import': async ({ product }) => {
    await product.update({ sku: 'P1' });
    await importFile(pharmacy.inventory, 'sku,batchNo,expiry,qty,costPrice\nP1,A,2097-01-31,6,1', {
      columns: {
        sku: 'sku',
        batchNo: 'batchNo',
        expiry: 'expiry',
        qty: 'qty',
        costPrice: 'costPrice',
      },
    });
  },
};

for (const [name, book] of Object.entries(ARRIVALS)) {
  test(`a lot that is counted and then booked as ${name} is there once`, async () => {
    const shelf = await counted({}, { A: 6 });
    await book(shelf);

    assert.deepEqual(await shelf.readBooks(), { A: 6 });
    assert.deepEqual(await shelf.post(), { A: 6 });
  });
}

test('a large delivery is not taken to explain a small surplus', async () => {
  const shelf = await counted({ A: 10 }, { A: 12 });
  await shelf.deliver(20);

  assert.deepEqual(await shelf.post(), { A: 32 });
});

test('packs counted beyond a new lot’s delivery take its cost', async () => {
  const shelf = await counted({}, { A: 8 });
  await shelf.deliver(6, 'A', '3');
  await shelf.post();

  assert.deepEqual(
    (await batchesOf(pharmacy.inventory, shelf.product)).map(batch => [batch.qty, batch.costPrice]),
    [[8, '3.0000']],
  );
});

test('a new lot that is counted with another expiry than its delivery’s is there once', async () => {
  const shelf = await openCount(pharmacy, {});
  await pharmacy.inventory.post(`${shelf.path}/counts`, {
    productId: shelf.product.id,
    lots: [{ batchNo: 'a', expiry: '2097-01-15', countedQty: 6 }],
  });
  await shelf.deliver(6);

  assert.equal((await shelf.questions()).length, 1);
  assert.deepEqual(await shelf.post(), { A: 6 });
  assert.deepEqual(await shelf.lotsOn('differences'), []);
});

test('packs lost on the way here are not the ones that the count missed', async () => {
  const shelf = await counted({ A: 30 }, { A: 27 });
  await transferIn(shelf, 10, 8);

  assert.deepEqual(await shelf.post(), { A: 35 });
});

test('a box that arrives as short as its lot was counted costs the next lot nothing', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 4, B: 10 });
  const hillside = await secondBranch(pharmacy);
  const { id, lines } = await shelf.send(5, hillside);
  await hillside.inventory.post(`/transfers/${id}/receive`, {
    lines: [{ batchId: lines[0].batchId, receivedQty: 4 }],
  });

  assert.deepEqual(await shelf.post(), { B: 10 });
});

test('a transfer that is sent and cancelled leaves the count as it was', async () => {
  const shelf = await counted({ A: 5, B: 10 }, { A: 4, B: 12 });
  const { id } = await shelf.send(7, await secondBranch(pharmacy));
  await pharmacy.inventory.post(`/transfers/${id}/cancel`);

  assert.deepEqual(await shelf.post(), { A: 4, B: 12 });
});
