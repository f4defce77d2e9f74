import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cautionsFor } from '../../src/labels/cautionsFor.js';
import { containersOf } from '../../src/labels/containersOf.js';
import { orderCode, orderNumberIn } from '../../src/labels/orderCode.js';

test('the labels of a supply add up to its units', () => {
  const supplies = fc.record({
    qty: fc.nat(60),
    looseQty: fc.nat(200),
    packSize: fc.integer({ min: 1, max: 100 }),
    form: fc.constantFrom('Tablets', 'Inhaler', null),
  });
  fc.assert(
    fc.property(supplies, supply => {
      const containers = containersOf(supply, supply);
      assert.equal(
        containers.reduce((sum, units) => sum + units, 0),
        supply.qty * supply.packSize + supply.looseQty,
      );
      assert.ok(!containers.includes(0));
    }),
    { seed: 19 },
  );
});

test('two inhalers get a label each, and tablets that are kept singly share one', () => {
  assert.deepEqual(containersOf({ qty: 2 }, { form: 'Inhaler', packSize: 1 }), [1, 1]);
  assert.deepEqual(containersOf({ qty: 21 }, { form: 'Comprimés', packSize: 1 }), [21]);
});

test('cautions follow from the form and the course', () => {
  const cautionsOf = (form, item = {}) => cautionsFor({ name: 'Medicine', form }, item);

  assert.deepEqual(cautionsOf('Gastro-resistant capsules'), ['doNotCrush']);
  assert.deepEqual(cautionsOf('Suspension buvable', { isCourse: true }), ['finishCourse', 'shake']);
  assert.deepEqual(cautionsOf('Cream'), ['externalUse']);
  assert.deepEqual(cautionsOf('Vaginal cream'), []);
  assert.deepEqual(cautionsOf(null, { isCourse: true, regimen: { schedule: 'as_needed' } }), []);
});

test('an order’s number is read from its label’s code, and from no product’s', () => {
  assert.deepEqual([orderCode(1042), 'order1042', '#1042'].map(orderNumberIn), [
    '1042',
    '1042',
    '1042',
  ]);
  assert.equal(orderNumberIn('3400930000014'), undefined);
});
