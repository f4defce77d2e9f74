import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  itemsToRenew,
  nextQuantityOf,
  repeatForLine,
  repeatOf,
} from '../../src/prescriptions/repeats.js';
import { unitsOf } from '../../src/stock/quantity.js';
import { addDays } from '../../src/time.js';

const TODAY = '2027-03-01';

const paper = (daysLeft, item) => ({
  issuedOn: addDays(TODAY, daysLeft - 180),
  validUntil: addDays(TODAY, daysLeft),
  items: [
    {
      productId: 'amlodipine',
      status: 'active',
      inShop: true,
      units: 28,
      repeats: 5,
      unitsLeft: 56,
      orderedUnits: 0,
      owedUnits: 0,
      daysSupply: 28,
      ...item,
    },
  ],
});

const usedUp = (daysAgo, item) =>
  paper(60, { status: 'used_up', unitsLeft: 0, lastSuppliedAt: addDays(TODAY, -daysAgo), ...item });

const endingsOf = (...papers) =>
  itemsToRenew(papers, TODAY, Date.parse(TODAY)).map(item => item.ending);

test('a prescription is about to end in its last 14 days', () => {
  assert.deepEqual(
    [15, 14, 0].map(days => endingsOf(paper(days))),
    [[], ['endsSoon'], ['endsSoon']],
  );
});

test('the last repeat is told of for as long as it lasts, unless there never was a repeat', () => {
  assert.deepEqual(endingsOf(usedUp(27)), ['lastRepeat']);
  assert.deepEqual(endingsOf(usedUp(28)), []);
  assert.deepEqual(endingsOf(usedUp(1, { repeats: 0 })), []);
});

test('a renewal ends the warning, unless it is cancelled', () => {
  assert.deepEqual(endingsOf(usedUp(1), paper(3), paper(30)), []);
  assert.deepEqual(endingsOf(paper(3), paper(170, { status: 'cancelled', cancelled: true })), [
    'endsSoon',
  ]);
});

test('a refill draws on the prescription that was written last', () => {
  assert.equal(
    repeatOf([paper(20, { id: 'old' }), paper(170, { id: 'new' })], 'amlodipine').id,
    'new',
  );
});

test('the next refill is always covered, and never more than is left', () => {
  const count = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(count, count, count, fc.nat(200), (units, packSize, free, orderedUnits) => {
      const product = { id: 'amlodipine', packSize };
      const held = paper(90, { units, product, orderedUnits, unitsLeft: free + orderedUnits });
      const restOfSupply = (free + orderedUnits) % units;
      const quantity = nextQuantityOf(held.items[0]);

      assert.equal(unitsOf(quantity, packSize), Math.min(restOfSupply || units, free));
      assert.ok(repeatForLine([held], { product, ...quantity }));
      assert.equal(repeatForLine([held], { product, looseQty: free + 1 }), undefined);
    }),
    { seed: 280 },
  );
});
