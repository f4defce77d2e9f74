import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  unitsAmiss,
  withDays,
  withDirections,
  withUnits,
} from '../../src/prescriptions/changeItem.js';
import { itemsOnFile, itemsToRepeat } from '../../src/prescriptions/itemsToRepeat.js';
import { placeScan } from '../../src/prescriptions/placeScan.js';
import { planSupply } from '../../src/prescriptions/planSupply.js';
import { timingOf, USUAL_TIMINGS, usualRegimen } from '../../src/prescriptions/usualDirections.js';
import { regimenFormValues } from '../../src/regimens/regimenFormValues.js';
import { directionsFormSchema } from '../../src/schemas/prescriptionForms.js';
import { DAY_MS } from '../../src/time.js';

const metformin = {
  id: 'a',
  name: 'Glucophage',
  genericName: 'Metformin',
  strength: '500 mg',
  form: 'Tablets',
  packSize: 56,
  price: '5.60',
  taxRate: '0',
};
const twice = usualRegimen('twice', 'tablet');
const blank = { units: 56, daysSupply: '', regimen: null, isCourse: false };
const directed = (item, regimen, courseDays) =>
  withDirections(item, metformin, { regimen, courseDays });
const lineOf = (product, details) => ({
  product,
  substitute: null,
  askedUnits: null,
  packs: [],
  ...details,
});

test('the quantity and the days follow from each other', () => {
  const item = directed(blank, twice);
  assert.equal(item.daysSupply, 28);
  assert.equal(withUnits(item, metformin, '112').daysSupply, 56);
  assert.equal(withDays(item, metformin, '14').units, 28);
  assert.equal(withDays(item, metformin, '1e9').units, 56);
  assert.equal(directed(item, usualRegimen('asNeeded', 'tablet')).daysSupply, '');
});

test('a course keeps its days, and a quantity that was typed for it', () => {
  const course = directed(blank, twice, 7);
  assert.equal(course.units, 14);
  const padded = directed(withUnits(course, metformin, '20'), twice, 7);
  assert.deepEqual([padded.units, padded.daysSupply, unitsAmiss(padded, metformin)], ['20', 7, 14]);
  assert.equal(directed(padded, twice, 5).units, 10);
});

test('the directions editor reads only what it shows', () => {
  const values = {
    ...regimenFormValues({ startDate: '2027-01-04' }),
    courseDays: 7,
    directions: '',
  };
  const read = changes => directionsFormSchema.safeParse({ ...values, ...changes }).data;
  for (const timing of USUAL_TIMINGS) {
    const { regimen } = read({ timing, schedule: 'weekdays', steps: [{ days: '' }] });
    assert.equal(timingOf(regimen), timing);
  }
  assert.equal(read({ timing: 'twice', unitsPerDose: '' }), undefined);
  assert.equal(read({ timing: 'words' }), undefined);
  assert.equal(read({ timing: 'words', directions: 'As directed' }).regimen, null);
});

test('a scanned pack is its line’s, a generic for it, or refused', () => {
  const generic = { ...metformin, id: 'b', name: 'Metformin' };
  const other = { ...metformin, id: 'c', name: 'Ramipril', genericName: null };
  const [waiting, scanned] = [lineOf(metformin), lineOf(metformin, { packs: [{}] })];
  const codeFor = (line, product) => placeScan([line], product).refusal.code;

  assert.equal(placeScan([scanned], metformin).line, scanned);
  assert.equal(placeScan([waiting], generic).line, waiting);
  assert.equal(codeFor(scanned, generic), 'dispensing.scan.otherBrand');
  assert.equal(
    codeFor(waiting, { ...generic, strength: '850 mg' }),
    'prescriptions.refusal.otherStrength',
  );
  assert.equal(placeScan([waiting], other).mayBeNext, false);
  assert.equal(placeScan([scanned], other).mayBeNext, true);
});

test('what is supplied and what is owed add up to whole supplies', () => {
  const count = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(
      count,
      count,
      fc.nat(4),
      fc.nat(55),
      (units, askedUnits, sellable, sellableLoose) => {
        const { quantity, owed } = planSupply(lineOf(metformin, { item: { units }, askedUnits }), {
          shelf: { product: metformin, sellable, sellableLoose, batches: [] },
          currency: 'USD',
        });
        assert.equal(quantity.unitsNow, Math.min(askedUnits, sellable * 56 + sellableLoose));
        assert.equal(
          quantity.unitsNow + owed,
          Math.max(Math.ceil(quantity.unitsNow / units), 1) * units,
        );
      },
    ),
    { seed: 19 },
  );
});

test('Repeat takes what is due or owed, and a product’s newest prescription', () => {
  const now = Date.parse('2027-03-01T12:00Z');
  const item = (id, daysAgo, details) => ({
    id,
    productId: id,
    status: 'active',
    owedUnits: 0,
    daysSupply: 28,
    lastSuppliedAt: daysAgo && new Date(now - daysAgo * DAY_MS).toISOString(),
    ...details,
  });
  const repeated = (older, newer = []) =>
    itemsToRepeat(
      itemsOnFile([
        { issuedOn: '2027-01-01', items: older },
        { issuedOn: '2027-02-01', items: newer },
      ]),
      now,
    ).items.map(({ id }) => id);

  assert.deepEqual(
    repeated([
      item('due', 21),
      item('early', 10),
      item('owed', 1, { owedUnits: 16 }),
      item('asNeeded', 40, { daysSupply: null }),
      item('expired', 40, { status: 'expired' }),
    ]),
    ['owed', 'due'],
  );
  assert.deepEqual(repeated([item('early', 10)]), ['early']);
  assert.deepEqual(repeated([item('old', 30)], [item('new', null, { productId: 'old' })]), ['new']);
});
