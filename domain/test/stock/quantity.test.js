import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leftAfter, splitUnits, sumQuantities, unitsOf } from '../../src/stock/quantity.js';
import { checkProperty } from '../support/checkProperty.js';

const quantity = fc.record({ qty: fc.nat(9), looseQty: fc.nat(70) }, { requiredKeys: [] });
const packSize = fc.integer({ min: 1, max: 30 });

test('taking loses no unit, and opens a pack only when the loose ones run out', () => {
  checkProperty(quantity, quantity, packSize, (held, taken, size) => {
    const left = leftAfter(held, taken, size);

    assert.equal(unitsOf(left, size), unitsOf(held, size) - unitsOf(taken, size));
    assert.ok(left.looseQty >= 0);
    assert.ok(left.looseQty <= Math.max(held.looseQty ?? 0, size - 1));
  });
});

test('loose tablets cannot stand in for a sealed box', () => {
  const held = sumQuantities([{ looseQty: 20 }, { looseQty: 18 }]);

  assert.deepEqual(leftAfter(held, { qty: 1 }, 28), { qty: -1, looseQty: 38 });
});

test('40 tablets are a box of 28 and 12 more', () => {
  assert.deepEqual(splitUnits(40, 28), { qty: 1, looseQty: 12 });
});
