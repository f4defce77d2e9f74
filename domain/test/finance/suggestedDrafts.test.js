import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../src/limits.js';
import { draftsFor } from '../../src/procurement/suggestion.js';

const suggestionsFrom = supplierIds =>
  supplierIds.map((supplierId, productId) => ({ supplierId, productId, qty: 1 }));

const sizesOf = drafts => drafts.map(({ supplierId, lines }) => `${supplierId} ${lines.length}`);

test('a product that nobody has delivered is drafted only when a supplier is named for it', () => {
  const suggestions = suggestionsFrom(['north', null, 'south', 'north']);
  assert.deepEqual(sizesOf(draftsFor(suggestions)), ['north 2', 'south 1']);
  assert.deepEqual(sizesOf(draftsFor(suggestions, 'south')), ['north 2', 'south 2']);
});

test('a supplier’s lines that do not fit one order go into the next', () => {
  const suggestions = suggestionsFrom(Array(LIMITS.bulkItems + 2).fill('north'));
  assert.deepEqual(sizesOf(draftsFor(suggestions)), [`north ${LIMITS.bulkItems}`, 'north 2']);
});
