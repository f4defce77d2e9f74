import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { dosesIn } from '../../src/medicines/doses.js';
import { daysLeft, needsRefillCard, runsOutOn } from '../../src/medicines/refills.js';
import { askedOn, isoOf } from '../../src/medicines/schedule.js';
import { unitsAt } from '../../src/medicines/unitsAt.js';
import { amountsOn } from '../../src/regimens/amounts.js';
import { addDays, dateIn, datesOf, MINUTE_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';
import {
  edit,
  hoursBetween,
  instants,
  logOf,
  medicineWith,
  utc,
  zones,
} from '../support/medicines.js';
import {
  INSULIN,
  regimens,
  regimenWith,
  stepLists,
  TAPER,
  withOwnAmounts,
} from '../support/regimens.js';

const START = utc('03-01 00:00');

const medicineOn = details => medicineWith(regimenWith(details));
const unitsOn = (medicine, date) => askedOn(medicine, date).map(dose => unitsAt(medicine, dose));
const afterTaking = (medicine, at) => withChanges(medicine, [logOf(at)], at);

test('300 units, at 18 in the morning and 10 in the evening from 1 March, run out on the evening of 11 March', () => {
  const insulin = stockCount => medicineOn({ ...INSULIN, stockCount });
  assert.equal(Math.floor(daysLeft(insulin(300), START)), 10);
  assert.deepEqual(
    [279, 300, 307, 308].map(units => runsOutOn(insulin(units), START)),
    ['2027-03-10', '2027-03-11', '2027-03-11', '2027-03-12'],
  );

  const noon = utc('03-11 12:00');
  const left = dosesIn([insulin(300)], { start: START, end: noon }, noon)
    .map(dose => dose.scheduledAt)
    .reduce(afterTaking, insulin(300));
  assert.deepEqual([left.stockCount, runsOutOn(left, noon)], [2, '2027-03-11']);
});

test('a taper with 50 in stock has one dose a day, 3 tablets on day 6, nothing on day 21 and no refill', () => {
  let taper = medicineOn({ ...TAPER, stockCount: 50 });
  const dates = datesOf({ from: '2027-03-01', to: '2027-03-21' });
  assert.deepEqual(
    dates.map(date => unitsOn(taper, date)),
    [...[4, 3, 2, 1].flatMap(units => Array(5).fill([units])), []],
  );

  for (const dose of dates.flatMap(date => askedOn(taper, date))) {
    taper = afterTaking(taper, dose);
    assert.deepEqual([needsRefillCard(taper, dose), runsOutOn(taper, dose)], [false, null]);
  }
  assert.equal(taper.stockCount, 0);
});

test('any regimen runs out at the first of its doses that the stock cannot cover', () => {
  checkProperty(regimens, fc.nat(12), fc.nat(20000), (regimen, stockCount, minutes) => {
    const medicine = medicineWith({ ...regimen, stockCount });
    const now = isoOf(START, minutes * MINUTE_MS);
    let left = stockCount;
    const uncovered = dosesIn([medicine], { start: START, end: utc('05-01 00:00') }, now)
      .filter(dose => dose.status !== 'missed')
      .find(dose => (left -= dose.units) < 0);
    const date = runsOutOn(medicine, now);

    assert.equal(
      date && date < '2027-05-01' ? date : undefined,
      uncovered?.scheduledAt.slice(0, 10),
    );
  });
});

test('two times that a clock change merges are one dose, of the time that the clock shows', () => {
  const night = { timeZone: 'Europe/Paris', times: ['02:30', '03:30'] };
  const unitsByTime = { '02:30': 4, '03:30': 6 };
  assert.deepEqual(unitsOn(medicineOn({ ...night, unitsByTime }), '2027-03-28'), [6]);
  assert.deepEqual(unitsOn(medicineOn({ ...night, unitsByTime }), '2027-10-31'), [4, 6]);
  assert.deepEqual(unitsOn(medicineOn({ ...night, unitsPerDose: 2 }), '2027-03-28'), [2]);
});

test('a dose that a clock change pushes past midnight keeps the step of its own day', () => {
  const taper = medicineOn({
    ...TAPER,
    timeZone: 'America/Nuuk',
    times: ['23:30'],
    startDate: '2027-03-23',
  });
  assert.equal(dateIn(askedOn(taper, '2027-03-27')[0], taper.timeZone), '2027-03-28');
  assert.deepEqual([unitsOn(taper, '2027-03-27'), unitsOn(taper, '2027-03-28')], [[4], [3]]);
});

test('after the morning’s 18 units, the day’s other dose is 10 wherever the times move', () => {
  const taken = afterTaking(medicineOn(INSULIN), utc('03-05 08:00'));
  const moves = [
    // The new morning falls on the old evening's instant.
    { timeZone: 'Pacific/Honolulu' },
    { times: ['18:00', '22:00'], unitsByTime: { '18:00': 18, '22:00': 10 } },
    { times: ['06:00', '08:00'], unitsByTime: { '06:00': 18, '08:00': 10 } },
  ];
  for (const move of moves) {
    const moved = edit(taken, move, utc('03-05 12:00'));
    assert.deepEqual(
      [...unitsOn(moved, '2027-03-05'), ...unitsOn(moved, '2027-03-06')],
      [18, 10, 18, 10],
    );
  }
});

test('a new amount reaches a dose that an earlier edit carried', () => {
  const moved = edit(
    medicineOn(INSULIN),
    { times: ['08:00', '11:00'], unitsByTime: { '08:00': 18, '11:00': 10 } },
    utc('03-05 12:00'),
  );
  const raised = edit(moved, { unitsByTime: { '08:00': 18, '11:00': 12 } }, utc('03-05 13:00'));
  assert.deepEqual(
    [moved, raised].map(medicine => unitsAt(medicine, utc('03-05 18:00'))),
    [10, 12],
  );
});

test('an overdue dose whose time is removed keeps its own amount', () => {
  const eveningOnly = { times: ['18:00'], unitsByTime: {}, unitsPerDose: 10 };
  assert.deepEqual(
    unitsOn(edit(medicineOn(INSULIN), eveningOnly, utc('03-05 09:00')), '2027-03-05'),
    [18, 10],
  );
});

const CLOCK_CHANGES = [
  ['Europe/Paris', '2027-03-27'],
  ['Europe/Paris', '2027-10-30'],
  ['America/New_York', '2027-03-13'],
  ['Australia/Lord_Howe', '2027-10-02'],
];
const placesAndTimes = fc.oneof(
  fc.tuple(zones, instants),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.nat(2880))
    .map(([[zone, date], minutes]) => [zone, isoOf(date, minutes * MINUTE_MS)]),
);
const moves = fc.array(
  fc.tuple(
    fc.nat(120),
    fc.oneof(fc.record({ timeZone: zones }), fc.record({ times: hoursBetween(5, 20) })),
  ),
  { minLength: 1, maxLength: 3 },
);

const afterMoves = (first, start, run, changesOf) => {
  let now = start;
  return run.reduce((medicine, [minutes, move]) => {
    now = isoOf(now, minutes * MINUTE_MS);
    return edit(medicine, changesOf(move), now);
  }, first);
};
const datesAround = date => datesOf({ from: addDays(date, -1), to: addDays(date, 3) });

test('however its times and zone move, across clock changes too, no day has one time’s amount twice', () => {
  checkProperty(placesAndTimes, hoursBetween(5, 20), moves, ([timeZone, now], times, run) => {
    const count = Math.min(times.length, ...run.map(([, move]) => move.times?.length ?? 4));
    const changesOf = move => (move.times ? withOwnAmounts(move.times.slice(0, count)) : move);
    const after = afterMoves(
      medicineWith({ ...changesOf({ times }), timeZone }),
      now,
      run,
      changesOf,
    );

    for (const date of datesAround(dateIn(now, timeZone))) {
      // A long journey can put two dates' doses on one instant. That is one dose, and the later date's.
      const later = [1, 2].flatMap(days => askedOn(after, addDays(date, days)));
      const units = askedOn(after, date)
        .filter(dose => !later.includes(dose))
        .map(dose => unitsAt(after, dose))
        .sort();
      assert.deepEqual(
        units,
        [10, 11, 12, 13].slice(0, count).filter(own => units.includes(own)),
      );
    }
  });
});

test('however a taper’s times and zone move, each dose has the step of its own day', () => {
  checkProperty(placesAndTimes, stepLists, fc.nat(6), moves, ([timeZone, now], steps, day, run) => {
    const today = dateIn(now, timeZone);
    const taper = medicineOn({ steps, timeZone, startDate: addDays(today, -day) });
    const after = afterMoves(taper, now, run, move => move);

    for (const date of datesAround(today)) {
      const [{ units }] = amountsOn(taper, date);
      assert.deepEqual(
        unitsOn(after, date),
        askedOn(after, date).map(() => units),
      );
    }
  });
});

test('after a change from any regimen to any other, the days to come are the new one’s alone', () => {
  checkProperty(regimens, regimens, fc.nat(20000), (first, second, minutes) => {
    const now = isoOf(START, minutes * MINUTE_MS);
    const after = edit(medicineWith(first), { endDate: null, ...second, allowShortGap: true }, now);

    for (const date of datesAround(addDays(dateIn(now, 'UTC'), 2))) {
      assert.deepEqual(unitsOn(after, date), unitsOn(medicineWith(second), date));
    }
  });
});
