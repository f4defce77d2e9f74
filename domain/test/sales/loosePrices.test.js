import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grossOf } from '../../src/sales/priceSale.js';
import { withQuantity } from '../../src/schemas/quantityLines.js';

test('loose tablets cost their share of the pack, rounded once', () => {
  assert.equal(grossOf({ looseQty: 12, packSize: 30, unitPrice: '9.00' }, 'USD'), '3.60');
  assert.equal(grossOf({ looseQty: 10, packSize: 28, unitPrice: '6.50' }, 'USD'), '2.32');
  assert.equal(grossOf({ looseQty: 28, packSize: 28, unitPrice: '6.50' }, 'USD'), '6.50');
});

test('a loose price is for the tablets alone', () => {
  const line = { qty: 2, looseQty: 10, packSize: 28, unitPrice: '6.50' };
  assert.equal(grossOf({ ...line, loosePrice: '0.30' }, 'USD'), '16.00');
  assert.equal(grossOf({ ...line, loosePrice: '0.00' }, 'USD'), '13.00');
});

test('a line may leave out its packs or its tablets, but not both', () => {
  const line = withQuantity({});
  assert.deepEqual(line.parse({ qty: 2 }), { qty: 2, looseQty: 0 });
  assert.deepEqual(line.parse({ qty: null, looseQty: '10' }), { qty: 0, looseQty: 10 });
  for (const refused of [{}, { qty: 0 }, { looseQty: 1.5 }, { qty: 1, looseQty: -1 }]) {
    assert.equal(line.safeParse(refused).success, false);
  }
});
