import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createPharmacy } from '../support/people.js';
import { refund, units } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { openCount } from '../support/stocktakes.js';
import { withServer } from '../support/withServer.js';

withServer();

const LOTS = ['A', 'B', 'C'];

const eachLot = qtyOf => Object.fromEntries(LOTS.map(lot => [lot, qtyOf(lot)]));

const stocked = lots => Object.fromEntries(Object.entries(lots).filter(([, qty]) => qty > 0));

const sum = lots => Object.values(lots).reduce((total, qty) => total + qty);

/** Takes up to `wanted` from `lots`, earliest expiry first, and gives what came from each. */
const takeFrom = (lots, wanted) => {
  let left = wanted;
  return eachLot(lot => {
    const qty = Math.min(left, lots[lot]);
    lots[lot] -= qty;
    left -= qty;
    return qty;
  });
};

/** Takes as many packs as both the shelf and the books have: of the lots that the books name, or else of any other. */
const pick = async ({ app, shelf, refunded }, wanted) => {
  const books = await app.readBooks();
  const onSale = eachLot(lot => (books[lot] ?? 0) - refunded[lot]);
  const qty = Math.min(wanted, sum(onSale), sum(shelf));
  const named = takeFrom(onSale, qty);
  const there = eachLot(lot => Math.min(named[lot], shelf[lot]));
  LOTS.forEach(lot => (shelf[lot] -= there[lot]));
  takeFrom(shelf, qty - sum(there));
  return qty;
};

const arrive =
  way =>
  async ({ app, shelf }, { lot, qty }) => {
    shelf[lot] += qty;
    await app[way](qty, lot);
    return { allowedQty: 0 };
  };

const leave =
  kind =>
  async ({ app, shelf, refunded }, { lot, qty }) => {
    const booked = (await app.readBooks())[lot] - refunded[lot];
    if (qty <= shelf[lot] && qty <= booked) {
      shelf[lot] -= qty;
      await app.adjust(kind, qty, lot);
      return { allowedQty: 0 };
    }
  };

// Each event changes the real shelf and tells the app. If it could happen, it gives the true answer to a question about it.
const EVENTS = {
  sale: async (world, step) => {
    const qty = await pick(world, step.qty);
    return qty > 0 && world.app.sell(qty);
  },
  transfer: async (world, step) => {
    const qty = await pick(world, step.qty);
    return qty > 0 && (await world.app.send(qty, world.hillside)) && { allowedQty: 0 };
  },
  refund: async world => {
    const { pharmacy, app, refunded } = world;
    if (await pick(world, 1)) {
      await refund(pharmacy.pharmacist, await app.sell(1), [units(app.product)]);
      // The pack waits in quarantine under the lot that its receipt names.
      const { items } = await pharmacy.inventory.get(`/stock-moves?productId=${app.product.id}`);
      refunded[items[0].batchNo] += 1;
      return {};
    }
  },
  delivery: arrive('deliver'),
  'opening stock': arrive('addStock'),
  theft: leave('missing'),
  breakage: leave('damaged'),
  'late booking of a delivery': async ({ app, unbooked }, { lot }) => {
    const qty = unbooked[lot];
    unbooked[lot] = 0;
    return qty > 0 && (await app.addStock(qty, lot)) && { allowedQty: qty };
  },
  'correction from a look at the shelf': async ({ app, shelf, refunded, unbooked }, { lot }) => {
    const gap = shelf[lot] + refunded[lot] - (await app.readBooks())[lot];
    if (gap) {
      unbooked[lot] = 0;
      await app.adjust(gap > 0 ? 'found' : 'missing', Math.abs(gap), lot);
      return { allowedQty: Math.abs(gap) };
    }
  },
  recount: async ({ app, shelf, refunded, unbooked }, { lot }) => {
    unbooked[lot] = 0;
    return app.count({ [lot]: shelf[lot] + refunded[lot] });
  },
};

// With the others, only a person can know.
const GUESSED_RIGHTLY = [
  'transfer',
  'breakage',
  'late booking of a delivery',
  'correction from a look at the shelf',
];

const quantities = fc.record(eachLot(() => fc.nat(8)));
const stories = fc.sample(
  fc.record({
    books: quantities,
    counts: quantities,
    steps: fc.array(
      fc.record({
        event: fc.constantFrom('sale', ...Object.keys(EVENTS)),
        lot: fc.constantFrom(...LOTS),
        qty: fc.integer({ min: 1, max: 5 }),
      }),
      { minLength: 4, maxLength: 10 },
    ),
  }),
  { seed: 20270107, numRuns: 25, unbiased: true },
);

test('whatever happens between the count and its posting, the books end up equal to the shelf', async () => {
  const pharmacy = await createPharmacy();
  const hillside = await secondBranch(pharmacy);
  const happened = new Set();

  for (const story of stories) {
    const { books, counts, steps } = story;
    const app = await openCount(pharmacy, stocked(books));
    const shelf = { ...counts };
    const refunded = eachLot(() => 0);
    const unbooked = eachLot(lot => counts[lot] - books[lot]);
    const world = { pharmacy, hillside, app, shelf, refunded, unbooked };
    await app.count(counts);

    for (const step of steps) {
      const truth = await EVENTS[step.event](world, step);
      if (truth) {
        happened.add(step.event);
        for (const question of (await app.questions()).filter(asked => !asked.answered)) {
          const { allowedQty } = GUESSED_RIGHTLY.includes(step.event) ? question : truth;
          await app.answer(question, allowedQty);
        }
      }
    }
    assert.deepEqual(
      { story, lots: await app.post() },
      { story, lots: stocked(eachLot(lot => shelf[lot] + refunded[lot])) },
    );
  }
  assert.deepEqual(happened, new Set(Object.keys(EVENTS)));
});
