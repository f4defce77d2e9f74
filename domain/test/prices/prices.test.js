import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { fieldBelowCost, isBelowCost } from '../../src/prices/belowCost.js';
import { planRepricing } from '../../src/prices/planRepricing.js';
import { priceOffer, pricesToReview } from '../../src/prices/priceOffer.js';
import { roundingSteps } from '../../src/prices/rounding.js';
import { checkProperty } from '../support/checkProperty.js';

const sellingAt = (price, details) => ({
  id: 'zinc',
  price,
  taxRate: '0',
  packSize: 20,
  loosePrice: null,
  priceChangedAt: null,
  ...details,
});

const money = fc.integer({ min: 1, max: 100000 }).map(cents => Big(cents).div(100).toFixed(2));

for (const [behaviour, price, oldCost, newCost, offered, currency = 'USD'] of [
  ['a round price stays round', '120.00', '70', '125', '215.00'],
  ['a small price is rounded by little', '2.40', '1', '1.1', '2.65'],
  ['a price to the cent stays so', '2.43', '1', '1.1', '2.68'],
  ['shillings are rounded to coins', '1500', '1000', '1120', '1700', 'UGX'],
  ['a rise of less than a cent changes nothing', '2.40', '1.2', '1.2001', undefined],
  ['a fall changes nothing', '2.40', '1.2', '1', undefined],
  ['goods that came free had no margin to keep', '2.40', '0', '1', undefined],
  ['a first delivery has none either', '2.40', null, '1', undefined],
  ['a loss is not kept', '2.40', '3', '4', undefined],
]) {
  test(`the price that keeps the margin: ${behaviour}`, () => {
    assert.equal(priceOffer(sellingAt(price), { oldCost, newCost }, currency)?.price, offered);
  });
}

test('a loose price of its own rises with the pack’s', () => {
  const product = sellingAt('5.40', { sellLoose: true, loosePrice: '0.30' });

  assert.deepEqual(priceOffer(product, { oldCost: '3', newCost: '3.5' }, 'USD'), {
    price: '6.30',
    loosePrice: '0.35',
  });
});

test('tax is no part of what covers the cost, and a loose price has to cover it too', () => {
  assert.equal(fieldBelowCost(sellingAt('11.99', { taxRate: '20' }), '10'), 'price');
  assert.equal(fieldBelowCost(sellingAt('12.00', { taxRate: '20' }), '10'), undefined);
  assert.equal(
    fieldBelowCost(sellingAt('12.00', { sellLoose: true, loosePrice: '0.49' }), '10'),
    'loosePrice',
  );
});

test('a price set after the delivery is not raised again, and is listed while below cost', () => {
  const reviewOf = (price, priceChangedAt) =>
    pricesToReview(
      [sellingAt(price, { priceChangedAt })],
      [{ productId: 'zinc', oldCost: '70', newCost: '125' }],
      { since: '2027-03-02T10:00:00Z', currency: 'USD' },
    ).map(({ offer }) => offer?.price);

  assert.deepEqual(reviewOf('120.00', null), ['215.00']);
  assert.deepEqual(reviewOf('120.00', '2027-03-01T10:00:00Z'), ['215.00']);
  assert.deepEqual(reviewOf('215.00', '2027-03-02T10:01:00Z'), []);
  assert.deepEqual(reviewOf('124.00', '2027-03-02T10:01:00Z'), [undefined]);
});

test('a markup is on the cost, with tax on top, and passes over what has no cost', () => {
  const { lines, withoutCost } = planRepricing(
    [
      sellingAt('10.00', { costPrice: '10', taxRate: '5.5', loosePrice: '0.60' }),
      sellingAt('10.00', { costPrice: null }),
      sellingAt('10.00', { costPrice: '0.0000' }),
    ],
    { method: 'markup', percent: '33', roundTo: '0.50' },
    'USD',
  );

  assert.deepEqual(
    lines.map(line => [line.newPrice, line.newLoosePrice]),
    [['14.50', '0.87']],
  );
  assert.equal(withoutCost, 2);
});

test('rounding never turns a rise into a cut, a cut into a rise, or a markup into a loss', () => {
  const rule = fc.record({
    percent: fc.integer({ min: 0, max: 99 }).map(String),
    roundTo: fc.constantFrom(...roundingSteps('USD')),
  });
  checkProperty(money, money, rule, (price, costPrice, { percent, roundTo }) => {
    const product = sellingAt(price, { costPrice, taxRate: '5.5' });
    const priceBy = method =>
      planRepricing([product], { method, percent, roundTo }, 'USD').lines[0]?.newPrice ?? price;

    assert.ok(Big(priceBy('raise')).gte(price) && Big(priceBy('raise')).mod(roundTo).eq(0));
    assert.ok(Big(priceBy('lower')).lte(price) && Big(priceBy('lower')).gt(0));
    assert.ok(!isBelowCost({ ...product, price: priceBy('markup') }, costPrice));
  });
});
