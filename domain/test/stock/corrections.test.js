import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { sumOf } from '../../src/money.js';
import { doubtExpiry } from '../../src/stock/doubtExpiry.js';
import { planCost } from '../../src/stock/planCost.js';
import { valueAtCost } from '../../src/stock/valueAtCost.js';
import { checkProperty } from '../support/checkProperty.js';

const cost = fc.nat(9999999).map(count => Big(count).div(10000));
const batch = fc
  .record({
    qty: fc.nat(9),
    looseQty: fc.nat(40),
    goneUnits: fc.nat(99),
    costPrice: cost,
    packSize: fc.constant(28),
  })
  .map(held => ({ ...held, value: valueAtCost(held) }));

test('a corrected cost is shared out to the last place, and leaves each batch at the new cost', () => {
  checkProperty(fc.array(batch, { minLength: 1 }), cost, cost, (batches, costPrice, total) => {
    const parts = planCost(batches, costPrice, total);
    assert.ok(sumOf(parts.flatMap(({ held, gone }) => [held, gone])).eq(total));
    assert.ok(
      parts.every(part =>
        part.held.plus(part.batch.value).eq(valueAtCost({ ...part.batch, costPrice })),
      ),
    );
  });
});

test('an expiry far off is doubted, with the year that was probably meant', () => {
  const doubt = expiry => doubtExpiry(expiry, '2027-01-08');
  assert.deepEqual(doubt('2072-06-30'), { years: 45, meant: '2027-06-30' });
  assert.deepEqual(doubt('2072-02-29'), { years: 45, meant: '2027-02-28' });
  assert.deepEqual(doubt('2037-01-31'), { years: 10, meant: undefined });
  assert.equal(doubt('2032-12-31'), undefined);
});
