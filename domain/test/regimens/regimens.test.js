import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../../src/money.js';
import { amountsOn } from '../../src/regimens/amounts.js';
import { withConsequences } from '../../src/regimens/changeRegimen.js';
import { doseDates, latestStart } from '../../src/regimens/doseDays.js';
import { unitOfForm } from '../../src/regimens/forms.js';
import { regimenProblems } from '../../src/regimens/regimenProblems.js';
import { daysCovered, unitsFor } from '../../src/regimens/supply.js';
import { medicineFormSchema } from '../../src/schemas/medicines.js';
import { addDays, datesOf } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';
import { INSULIN, regimens, regimenWith, TAPER } from '../support/regimens.js';

const datesUntil = (regimen, last) => [
  ...doseDates({ ...regimen, endDate: [regimen.endDate ?? last, last].sort()[0] }, '2000-01-01'),
];

test('21 days on and 7 off, from 1 March, has none from 22 to 28 March', () => {
  const dates = datesUntil(
    regimenWith({ schedule: 'cycle', daysOn: 21, daysOff: 7 }),
    '2027-04-18',
  );
  assert.deepEqual(
    datesOf({ from: '2027-03-01', to: '2027-04-18' }).filter(date => !dates.includes(date)),
    datesOf({ from: '2027-03-22', to: '2027-03-28' }),
  );
});

test('a taper of 4, 3, 2 and 1 tablets for 5 days each needs 50, and 49 last 19 days', () => {
  const taper = regimenWith(TAPER);
  assert.deepEqual(
    [6, 20, 90].map(days => unitsFor(taper, days)),
    [23, 50, 50],
  );
  assert.deepEqual(
    [49, 50].map(units => daysCovered(taper, units)),
    [19, Infinity],
  );
});

test('a last step without days goes on', () => {
  const rising = regimenWith({ steps: [{ days: 7, unitsPerDose: 1 }, { unitsPerDose: 2 }] });
  assert.deepEqual(
    [rising.endDate, unitsFor(rising, 30), daysCovered(rising, 53)],
    [undefined, 53, 30],
  );
});

test('what is taken as needed has no known use', () => {
  const regimen = regimenWith({ schedule: 'as_needed' });
  assert.deepEqual([unitsFor(regimen, 30), daysCovered(regimen, 30)], [null, null]);
});

test('the units for some days are those of their doses', () => {
  checkProperty(regimens, fc.nat(45), (regimen, days) => {
    const doses = datesUntil(regimen, addDays(regimen.startDate, days - 1)).flatMap(date =>
      amountsOn(regimen, date),
    );
    assert.equal(unitsFor(regimen, days), sumOf(doses.map(dose => dose.units)).toNumber());
  });
});

test('a quantity covers its days and not one more', () => {
  checkProperty(regimens, fc.nat(200), fc.integer({ min: -5, max: 20 }), (regimen, units, day) => {
    const from = addDays(regimen.startDate, day);
    const days = daysCovered(regimen, units, from);
    assert.ok(unitsFor(regimen, Math.min(days, 9999), from) <= units);
    assert.ok(days === Infinity || unitsFor(regimen, days + 1, from) > units);
  });
});

const changed = (details, changes) => {
  const before = regimenWith(details);
  return { ...before, ...withConsequences(before, changes) };
};
const problemsOf = regimen => regimenProblems(regimen).map(({ code }) => code);

test('an amount follows its time, and is asked for when that is unclear', () => {
  const withTimes = (...times) => changed(INSULIN, { times });
  assert.deepEqual(withTimes('18:00', '22:00').unitsByTime, { '18:00': 10, '22:00': 18 });
  assert.deepEqual(withTimes('07:00', '19:00').unitsByTime, { '07:00': 18, '19:00': 10 });
  assert.deepEqual(withTimes('18:00').unitsByTime, { '18:00': 10 });
  assert.deepEqual(problemsOf(withTimes('12:00')), ['medicines.amountWithoutTime']);
});

test('the last day follows the steps and the first day', () => {
  const lastDayAfter = changes => changed(TAPER, changes).endDate;
  assert.equal(lastDayAfter({ times: ['09:00'] }), '2027-03-20');
  assert.equal(lastDayAfter({ startDate: '2027-03-03' }), '2027-03-22');
  assert.equal(lastDayAfter({ steps: TAPER.steps.slice(1), endDate: '2027-03-20' }), '2027-03-15');
  assert.equal(lastDayAfter({ steps: [] }), null);
});

test('a later first day, for steps that are added, moves no dose', () => {
  checkProperty(regimens, fc.integer({ min: -3, max: 40 }), (regimen, day) => {
    const today = addDays(regimen.startDate, day);
    const toCome = startDate =>
      datesUntil({ ...regimen, startDate }, '2027-05-01').filter(date => date >= today);
    assert.deepEqual(toCome(latestStart(regimen, today)), toCome(regimen.startDate));
  });
});

test('days on and off go with their schedule', () => {
  const daily = changed({ schedule: 'cycle', daysOn: 21, daysOff: 7 }, { schedule: 'daily' });
  assert.deepEqual([daily.daysOn, problemsOf(daily)], [null, []]);
});

test('what cannot go together is named', () => {
  const cases = {
    stepsOrAmounts: { ...INSULIN, ...TAPER },
    asNeededHasOneAmount: { ...TAPER, schedule: 'as_needed' },
    stepsDecideEnd: { ...TAPER, endDate: '2027-03-10' },
    stepNeedsDays: { steps: [{ unitsPerDose: 2 }, { unitsPerDose: 1 }] },
    needsCycle: { daysOn: 21, daysOff: 7 },
    maxBelowDose: { schedule: 'as_needed', unitsPerDose: 5, maxPerDay: 4 },
  };
  for (const [code, details] of Object.entries(cases)) {
    assert.deepEqual(problemsOf(regimenWith(details)), [`medicines.${code}`]);
  }
});

test('the form ignores what it hides, and a blank stock is not counted', () => {
  const { steps, stockCount, daysOn } = medicineFormSchema.parse({
    ...regimenWith({ schedule: 'as_needed', steps: [{ days: '', unitsPerDose: '' }], daysOn: 'x' }),
    id: randomUUID(),
    name: 'Salbutamol',
    stockCount: ' ',
    refillThreshold: '',
  });
  assert.deepEqual([steps, stockCount, daysOn], [[], null, null]);
});

test('a product’s form says what its doses are counted in', () => {
  const units = {
    'Inhalation capsules': 'capsule',
    Inhaler: 'puff',
    'collyre en solution': 'drop',
    'solution injectable en stylo prérempli': 'unit',
    'suspension buvable': 'ml',
    'Nasal spray': 'spray',
    Cream: 'application',
  };
  assert.deepEqual(Object.keys(units).map(unitOfForm), Object.values(units));
});
