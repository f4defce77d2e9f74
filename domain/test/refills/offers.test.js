import assert from 'node:assert/strict';
import { test } from 'node:test';
import { medicineOnLabel, offersAmong } from '../../src/refills/offers.js';
import { regimenSchema } from '../../src/schemas/regimens.js';

const TODAY = '2027-03-10';

const supplyOf = (strength, { regimen, ...details } = {}) => ({
  name: 'Warfarin',
  strength,
  form: 'Tablets',
  packSize: 28,
  units: 28,
  productId: strength,
  prescribedProductId: strength,
  productIdsOnPaper: [strength],
  orderId: strength,
  prescriptionId: strength,
  regimen: regimenSchema().parse({ times: ['18:00'], ...regimen }),
  daysSupply: 7,
  startsSupply: true,
  collectedOn: TODAY,
  ...details,
});

const offered = (supplies, listed = []) =>
  offersAmong(supplies, listed.map(medicineOnLabel), TODAY).map(
    ({ kind, strength }) => `${kind} ${strength}`,
  );

test('an older label is not offered once a newer prescription is collected', () => {
  const newer = supplyOf('5 mg', { answered: true });
  assert.deepEqual(offered([supplyOf('3 mg'), newer], [newer]), []);
});

test('two strengths on one prescription are both added', () => {
  const together = { prescriptionId: 'one', productIdsOnPaper: ['1 mg', '3 mg'] };
  const first = supplyOf('1 mg', { ...together, answered: true });
  assert.deepEqual(offered([first, supplyOf('3 mg', together)], [first]), ['new 3 mg']);
});

test('a course that is over is not offered, and a renewed one is a change', () => {
  const courseFrom = collectedOn => supplyOf('3 mg', { isCourse: true, collectedOn });
  assert.deepEqual(offered([courseFrom('2027-03-03')]), []);
  assert.deepEqual(offered([courseFrom('2027-03-04')]), ['new 3 mg']);
  assert.deepEqual(offered([courseFrom(TODAY)], [courseFrom('2027-03-05')]), ['change 3 mg']);
});

test('two inhalers are not counted as two puffs', () => {
  const inhalers = supplyOf('100 mcg', {
    form: 'Inhaler',
    packSize: 1,
    units: 2,
    regimen: { unit: 'puff' },
  });
  assert.equal(medicineOnLabel(inhalers).stockCount, null);
});

test('a gel does not replace tablets of the same name', () => {
  const gel = supplyOf('1%', { form: 'Gel', regimen: { unit: 'application' } });
  assert.deepEqual(offered([gel], [supplyOf('50 mg')]), ['new 1%']);
});
