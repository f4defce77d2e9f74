import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SaleAllocation } from '../../src/db/models/index.js';
import { openLooseCount } from '../support/looseCounts.js';
import { createPharmacy } from '../support/people.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const LOTS = ['A', 'B'];
const PACK_SIZE = 10;

const eachLot = valueOf => Object.fromEntries(LOTS.map(lot => [lot, valueOf(lot)]));

const unitsIn = ([packs, loose]) => packs * PACK_SIZE + loose;

const holds = (lots, wanted) =>
  lots.reduce((sum, [packs]) => sum + packs, 0) >= wanted[0] &&
  lots.reduce((sum, lot) => sum + unitsIn(lot), 0) >= unitsIn(wanted);

/** Takes boxes, and then tablets one by one, as a person would. Gives what the lot lacked. */
const takeFrom = (lot, [packs, loose]) => {
  const sealed = Math.min(packs, lot[0]);
  lot[0] -= sealed;
  let lacking = loose;
  for (; lacking > 0 && unitsIn(lot) > 0; lacking -= 1) {
    Object.assign(lot, lot[1] > 0 ? [lot[0], lot[1] - 1] : [lot[0] - 1, PACK_SIZE - 1]);
  }
  return [packs - sealed, lacking];
};

/** Books a quantity out if both the shelf and the books have it. It comes from the lots that `book` names, or else any. */
const pick =
  book =>
  async (world, { quantity }) => {
    const { app, shelf } = world;
    if (
      holds(Object.values(shelf), quantity) &&
      holds(await Promise.all(LOTS.map(app.inBooks)), quantity)
    ) {
      const named = await book(world, quantity);
      const lacking = named.map(({ batchNo, qty, looseQty }) =>
        takeFrom(shelf[batchNo], [qty, looseQty]),
      );
      lacking.forEach(wanted => LOTS.reduce((rest, lot) => takeFrom(shelf[lot], rest), wanted));
      return true;
    }
  };

const leave =
  kind =>
  async ({ app, shelf }, { lot, quantity }) => {
    if (holds([shelf[lot]], quantity) && holds([await app.inBooks(lot)], quantity)) {
      takeFrom(shelf[lot], quantity);
      return app.adjust(kind, quantity, lot);
    }
  };

// Each event changes the real shelf and tells the app. All of them really happen after the count.
const EVENTS = {
  sale: pick(async ({ app }, quantity) => {
    const where = { saleId: (await app.sell(quantity)).id };
    const sold = await SaleAllocation.findAll({ where, include: 'batch' });
    return sold.map(({ batch: { batchNo }, qty, looseQty }) => ({ batchNo, qty, looseQty }));
  }),
  transfer: pick(async ({ pharmacy, hillside, app }, quantity) => {
    const transfer = { toBranchId: hillside.branch.id, lines: [app.line(quantity)] };
    return (await pharmacy.inventory.post('/transfers', transfer)).lines;
  }),
  arrival: ({ app, shelf }, { lot, quantity }) => {
    shelf[lot] = shelf[lot].map((count, part) => count + quantity[part]);
    return app.add(lot, quantity);
  },
  theft: leave('missing'),
  breakage: leave('damaged'),
  recount: ({ app, shelf }) => app.count(shelf),
};

const upTo = max => fc.integer({ min: 1, max });
const lotsOf = packs => fc.record(eachLot(() => fc.tuple(packs, fc.nat(PACK_SIZE + 3))));
const stories = fc.sample(
  fc.record({
    books: lotsOf(upTo(3)),
    counts: lotsOf(fc.nat(3)),
    steps: fc.array(
      fc.record({
        event: fc.constantFrom('sale', 'sale', ...Object.keys(EVENTS)),
        lot: fc.constantFrom(...LOTS),
        quantity: fc.oneof(
          fc.tuple(upTo(2), fc.constant(0)),
          fc.tuple(fc.constant(0), upTo(PACK_SIZE - 1)),
        ),
      }),
      { minLength: 4, maxLength: 8 },
    ),
  }),
  { seed: 20270108, numRuns: 20, unbiased: true },
);

test('whichever boxes are opened between the count and its posting, the books end up equal to the shelf', async () => {
  const pharmacy = await createPharmacy();
  const hillside = await secondBranch(pharmacy);
  const happened = new Set();

  for (const story of stories) {
    const app = await openLooseCount(pharmacy, story.books);
    const shelf = eachLot(lot => [...story.counts[lot]]);
    await app.count(shelf);

    for (const step of story.steps) {
      if (await EVENTS[step.event]({ pharmacy, hillside, app, shelf }, step)) {
        happened.add(step.event);
        for (const question of (await app.questions()).filter(asked => !asked.answered)) {
          await app.answer(question, [0, 0]);
        }
      }
    }
    await app.post();
    assert.deepEqual(
      { story, lots: await Promise.all(LOTS.map(app.inBooks)) },
      { story, lots: Object.values(shelf) },
    );
  }
  assert.deepEqual(happened, new Set(Object.keys(EVENTS)));
});
