import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { medicineFrom } from '../../src/refills/medicineFrom.js';
import { runningLow } from '../../src/refills/runningLow.js';
import { matchSupply } from '../../src/refills/supplies.js';
import { MEDICINE_DEFAULTS } from '../../src/schemas/medicines.js';
import { UNITS } from '../../src/schemas/regimens.js';
import { checkProperty } from '../support/checkProperty.js';

const onceADay = (productId, details) => ({
  ...MEDICINE_DEFAULTS,
  times: ['08:00'],
  productId,
  ...details,
});

test('stock rises unasked only for the one medicine confirmed as the very product that was ordered', () => {
  const product = fc.constantFrom('a', 'b', 'c');
  checkProperty(
    product,
    product,
    fc.array(fc.option(product), { maxLength: 4 }),
    (productId, orderedProductId, links) => {
      const { medicine, isCertain } = matchSupply(
        { productId, orderedProductId, hasPackSize: true },
        links.map(link => onceADay(link)),
      );
      const isOnlyMatch = links.filter(link => link === productId).length === 1;

      assert.equal(isCertain, productId === orderedProductId && isOnlyMatch);
      assert.ok(!medicine || [productId, orderedProductId].includes(medicine.productId));
    },
  );
});

test('a pack of unknown size is never counted unasked, whatever the medicine is counted in', () => {
  checkProperty(fc.constantFrom(...UNITS), fc.boolean(), (unit, hasPackSize) => {
    const supply = { productId: 'a', orderedProductId: 'a', hasPackSize };
    assert.equal(matchSupply(supply, [onceADay('a', { unit })]).isCertain, hasPackSize);
  });
});

test('the medicines that run out within 14 days are offered, soonest first, unless they are coming already', () => {
  const medicines = [
    onceADay('fourteen', { stockCount: 14 }),
    onceADay('fifteen', { stockCount: 15 }),
    onceADay('three', { stockCount: 3 }),
    onceADay('ordered'),
    onceADay('stopped', { active: false }),
    onceADay('as needed', { schedule: 'as_needed' }),
  ];
  assert.deepEqual(
    runningLow(medicines, ['ordered'], 0).map(({ productId }) => productId),
    ['three', 'fourteen'],
  );
});

test('a new medicine takes its unit from the product’s form, in either language', () => {
  assert.deepEqual(
    ['Tablets', 'gélule gastro-résistante', 'Cream', null].map(form => medicineFrom({ form }).unit),
    ['tablet', 'capsule', 'application', 'unit'],
  );
});
