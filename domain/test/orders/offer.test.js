import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outcomeOf, withShortfalls } from '../../src/orders/offer.js';
import { lapsesAt, statusAfter } from '../../src/orders/orderSteps.js';
import { substituteCaution } from '../../src/orders/substituteCaution.js';
import { suppliedLines, supplyOf, totalOf } from '../../src/orders/suppliedLines.js';
import { checkProperty } from '../support/checkProperty.js';

const units = fc.integer({ min: 1, max: 99999 });

const wishes = fc.array(
  fc.record({
    qty: units,
    stock: fc.nat(200000),
    cents: fc.nat(10000000),
    reviewStatus: fc.constantFrom('not_needed', 'approved', 'rejected', 'substitute_offered'),
  }),
  { minLength: 1, maxLength: 6 },
);

const lineOf = ({ qty, cents, reviewStatus }, productId) => {
  const unitPrice = (cents / 100).toFixed(2);
  const line = { productId, qty, unitPrice, taxRate: '5', reviewStatus, available: null };
  return reviewStatus === 'substitute_offered'
    ? {
        ...line,
        productId: 'ordered',
        qty: 1,
        unitPrice: '999',
        substituteProductId: productId,
        substituteQty: qty,
        substituteUnitPrice: unitPrice,
        substituteTaxRate: '5',
      }
    : line;
};

const offerFor = wanted =>
  withShortfalls(
    wanted.map(lineOf),
    new Map(wanted.map(({ stock }, productId) => [productId, { qty: stock }])),
  );

const kept = wanted => wanted.filter(({ reviewStatus }) => reviewStatus !== 'rejected');

test('the total is exactly the price of what stock covers, without rejected lines', () => {
  checkProperty(wishes, wanted => {
    const expected = kept(wanted).reduce(
      (sum, { qty, stock, cents }) => sum + BigInt(Math.min(qty, stock)) * BigInt(cents),
      0n,
    );
    assert.equal(
      BigInt(totalOf({ lines: offerFor(wanted), currency: 'USD' }).replace('.', '')),
      expected,
    );
  });
});

test('an order is ready only when it has no shortfall and no substitute', () => {
  checkProperty(wishes, wanted => {
    const isAsOrdered =
      kept(wanted).length > 0 &&
      kept(wanted).every(
        line => line.stock >= line.qty && line.reviewStatus !== 'substitute_offered',
      );
    assert.equal(outcomeOf(offerFor(wanted)) === 'ready', isAsOrdered);
    assert.equal(outcomeOf(offerFor(wanted)) === 'rejected', kept(wanted).length === 0);
  });
});

test('stock that arrives later never enlarges an offer', () => {
  checkProperty(wishes, wanted => {
    const lines = offerFor(wanted);
    const plenty = new Map(wanted.map((_, productId) => [productId, { qty: Infinity }]));
    assert.deepEqual(
      suppliedLines({ lines: withShortfalls(lines, plenty) }),
      suppliedLines({ lines }),
    );
  });
});

test('an offer has no more packs and no more loose units than were ordered, or are held', () => {
  const quantity = fc.record({ qty: fc.nat(3), looseQty: fc.nat(40) });
  checkProperty(fc.tuple(quantity, quantity), ([ordered, held]) => {
    const line = { productId: 1, ...ordered, reviewStatus: 'not_needed', available: null };
    const { qty, looseQty } = supplyOf(withShortfalls([line], new Map([[1, held]]))[0]);
    assert.deepEqual(
      [qty, looseQty],
      [Math.min(ordered.qty, held.qty), Math.min(ordered.looseQty, held.looseQty)],
    );
  });
});

test('an offer lapses after 48 hours and a pickup after 7 days, but a ready delivery never', () => {
  const lapseOf = (status, fulfilment) =>
    lapsesAt({ status, fulfilment, statusAt: '2027-03-27T10:00:00Z' })?.toISOString();
  assert.equal(lapseOf('partially_available', 'delivery'), '2027-03-29T10:00:00.000Z');
  assert.equal(lapseOf('ready', 'pickup'), '2027-04-03T10:00:00.000Z');
  assert.equal(lapseOf('ready', 'delivery'), undefined);
});

test('a step cannot lead to a status that the table does not give it', () => {
  assert.throws(() => statusAfter({ status: 'submitted' }, 'confirm', 'completed'), /cannot lead/);
});

test('a substitute with another ingredient, strength or pack is pointed out', () => {
  const ordered = {
    name: 'Amlodipine',
    genericName: null,
    strength: '5 mg',
    form: 'Tablets',
    packSize: 28,
  };
  const brand = { ...ordered, name: 'Vasorin', genericName: 'amlodipine', strength: '5mg' };
  assert.equal(substituteCaution(ordered, brand), undefined);
  assert.equal(substituteCaution(ordered, { ...brand, strength: '10 mg' }), 'otherPack');
  assert.equal(substituteCaution(ordered, { ...brand, packSize: 56 }), 'otherPack');
  assert.equal(
    substituteCaution(ordered, { ...brand, genericName: 'Felodipine' }),
    'otherIngredient',
  );
});
