import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suggestedQty } from '../../src/procurement/suggestion.js';
import { checkProperty } from '../support/checkProperty.js';

test('without sales, a suggestion is the smallest multiple that lifts stock above its reorder level', () => {
  const figures = fc.record({
    sellable: fc.nat(100),
    onOrder: fc.nat(100),
    reorderLevel: fc.integer({ min: 1, max: 200 }),
    orderMultiple: fc.integer({ min: 1, max: 50 }),
  });

  checkProperty(figures, product => {
    const qty = suggestedQty({ ...product, sold: 0, inStockDays: 0 }, 28);
    const isAbove = units => units + product.sellable + product.onOrder > product.reorderLevel;
    assert.ok(qty % product.orderMultiple === 0 && isAbove(qty));
    assert.ok(qty === 0 || !isAbove(qty - product.orderMultiple));
  });
});

test('fewer than seven days in stock count as seven', () => {
  const product = { sold: 10, sellable: 0, onOrder: 0, orderMultiple: 1 };

  assert.deepEqual(
    [0, 1, 6, 7, 8].map(inStockDays => suggestedQty({ ...product, inStockDays }, 28)),
    [40, 40, 40, 40, 35],
  );
});
