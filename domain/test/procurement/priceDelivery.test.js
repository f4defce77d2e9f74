import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { sumOf, toMoney } from '../../src/money.js';
import { chargesToAdd, sumCharges } from '../../src/procurement/charges.js';
import { priceDelivery } from '../../src/procurement/priceDelivery.js';
import { checkProperty } from '../support/checkProperty.js';

const line = fc.record({
  qty: fc.integer({ min: 1, max: 500 }),
  freeQty: fc.nat(3),
  costPrice: fc.nat(2000000).map(cost => Big(cost).div(10000).toFixed()),
  discountPercent: fc.constantFrom(null, '2.5', '33.3333', '100'),
  taxRate: fc.constantFrom(null, '5.5', '5.50', '20'),
});

const invoice = fc
  .tuple(fc.array(line, { maxLength: 12 }), fc.nat(100), fc.constantFrom('USD', 'UGX', 'KWD'))
  .map(([lines, percentOff, currency]) => {
    const gross = priceDelivery({ lines }, currency).net;
    const discount = toMoney(Big(gross).times(percentOff).div(100), currency);
    return { gross, ...priceDelivery({ lines, discount }, currency) };
  });

test('the lines’ values, none below zero, add up exactly to the net, and so do the parts at each rate', () => {
  checkProperty(invoice, ({ gross, discount, lines, taxes, net, tax, total }) => {
    assert.ok(lines.every(({ value }) => Big(value).gte(0)));
    assert.ok(Big(gross).minus(discount).eq(net) && Big(net).plus(tax).eq(total));
    assert.ok(sumOf(lines.map(({ value }) => value)).eq(net));
    assert.ok(sumOf(taxes.map(rate => rate.net)).eq(net));
  });
});

test('after any corrections, the charges come to what the last version charges its supplier', () => {
  const version = fc
    .tuple(invoice, fc.constantFrom('one', 'other'))
    .map(([{ taxes }, supplierId]) => ({ taxes, supplierId }));

  checkProperty(fc.array(version, { minLength: 1, maxLength: 3 }), versions => {
    const charges = versions.reduce((all, next) => [...all, ...chargesToAdd(all, next)], []);
    assert.deepEqual(sumCharges(charges), chargesToAdd([], versions.at(-1)));
  });
});

test('100.00 over 11 packs keeps its value, and a fine cost survives its line’s rounding', () => {
  const { lines } = priceDelivery(
    {
      lines: [
        { qty: 10, freeQty: 1, costPrice: '10' },
        { qty: 12, costPrice: '1.2345' },
      ],
    },
    'USD',
  );
  assert.deepEqual(
    lines.map(({ value, unitCost }) => `${value} at ${unitCost}`),
    ['100.00 at 9.0909', '14.81 at 1.2345'],
  );
});

test('a discount larger than the lines is refused', () => {
  assert.throws(
    () => priceDelivery({ lines: [{ qty: 1, costPrice: '5' }], discount: '5.01' }, 'USD'),
    { code: 'deliveries.discountTooLarge' },
  );
});
