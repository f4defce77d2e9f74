import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Settings } from 'luxon';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { agendaOf, dosesByDate } from '../../src/medicines/doses.js';
import { dosesBetween, isoOf } from '../../src/medicines/schedule.js';
import { addDays, dateIn, DAY_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';
import {
  dosesOn,
  hoursBetween,
  instants,
  logOf,
  medicineWith,
  utc,
  zones,
} from '../support/medicines.js';

test('07:30 in Berlin stays 07:30 when the clocks go forward', () => {
  const medicine = medicineWith({ times: ['07:30'], timeZone: 'Europe/Berlin' });
  assert.deepEqual(dosesOn(medicine, '2027-03-27', '2027-03-28'), [
    utc('03-27 06:30'),
    utc('03-28 05:30'),
  ]);
});

test('02:30 in Berlin is one dose on both days that the clocks change, whenever it is worked out', context => {
  const realClock = Settings.now;
  context.after(() => (Settings.now = realClock));

  // Paris keeps Berlin's clock, and is worked out afresh.
  for (const [today, timeZone] of [
    ['2027-01-15', 'Europe/Berlin'],
    ['2027-07-15', 'Europe/Paris'],
  ]) {
    const medicine = medicineWith({ times: ['02:30'], timeZone });
    Settings.now = () => Date.parse(today);
    Settings.resetCaches();
    assert.deepEqual(dosesOn(medicine, '2027-03-28'), [utc('03-28 01:30')]);
    assert.deepEqual(dosesOn(medicine, '2027-10-31'), [utc('10-31 00:30')]);
  }
});

test('a schedule that starts on 10 May has nothing on 9 May, at UTC−8 and UTC+12', () => {
  for (const timeZone of ['America/Anchorage', 'Pacific/Auckland']) {
    const medicine = medicineWith({ times: ['00:00', '23:59'], startDate: '2027-05-10', timeZone });
    assert.deepEqual(
      [dosesOn(medicine, '2027-05-09').length, dosesOn(medicine, '2027-05-10').length],
      [0, 2],
    );
  }
});

test('weekdays, intervals and a last day pick the right dates, and as-needed picks none', () => {
  const daysOf = details =>
    dosesOn(medicineWith(details), '2027-05-10', '2027-05-20').map(dose =>
      new Date(dose).getUTCDate(),
    );

  assert.deepEqual(daysOf({ schedule: 'weekdays', weekdays: [1, 7] }), [10, 16, 17]);
  assert.deepEqual(
    daysOf({ schedule: 'interval', everyDays: 3, startDate: '2027-05-02' }),
    [11, 14, 17, 20],
  );
  assert.deepEqual(daysOf({ endDate: '2027-05-12' }), [10, 11, 12]);
  assert.deepEqual(daysOf({ schedule: 'as_needed' }), []);
});

test('Monday’s 23:30 dose taken at 00:20 is Monday’s, and Tuesday’s is still to come', () => {
  const medicine = medicineWith({ times: ['23:30'] });
  const now = utc('05-11 00:20');
  const [overdue] = agendaOf([medicine], now, 'UTC').unlogged;
  const after = withChanges(medicine, [logOf(overdue.scheduledAt, 'taken', now)], now);
  const days = dosesByDate([after], { from: '2027-05-10', to: '2027-05-11', timeZone: 'UTC' }, now);

  assert.deepEqual(
    days.map(({ doses }) => doses.map(dose => dose.status)),
    [['taken'], ['upcoming']],
  );
});

test('a dose is overdue from its time, and missed two hours later', () => {
  const statusAt = time =>
    agendaOf([medicineWith()], utc(`05-10 ${time}`), 'UTC').unlogged[0]?.status;
  assert.deepEqual(['07:59', '08:00', '09:59', '10:00'].map(statusAt), [
    undefined,
    'overdue',
    'overdue',
    'missed',
  ]);
});

test('in any zone, each day has one dose for each time', () => {
  checkProperty(zones, instants, hoursBetween(5, 20), (timeZone, instant, times) => {
    const from = dateIn(instant, timeZone);
    for (const { doses } of dosesByDate(
      [medicineWith({ times, timeZone })],
      { from, to: addDays(from, 6), timeZone },
      instant,
    )) {
      assert.equal(doses.length, times.length);
    }
  });
});

test('wherever a span is cut, its two parts hold each dose once', () => {
  checkProperty(
    zones,
    instants,
    hoursBetween(0, 23),
    fc.integer({ min: 1, max: 4 }),
    (timeZone, cut, times, everyDays) => {
      const medicine = medicineWith({ schedule: 'interval', everyDays, times, timeZone });
      const [start, end] = [isoOf(cut, -3 * DAY_MS), isoOf(cut, 3 * DAY_MS)];
      assert.deepEqual(
        [...dosesBetween(medicine, start, cut), ...dosesBetween(medicine, cut, end)],
        dosesBetween(medicine, start, end),
      );
    },
  );
});

test('an evening dose that was missed is still on Today when the morning one is due', () => {
  const { unlogged } = agendaOf(
    [medicineWith({ times: ['08:00', '19:00'] })],
    utc('05-12 09:30'),
    'UTC',
  );
  assert.deepEqual(
    unlogged.map(dose => [dose.scheduledAt, dose.status]),
    [
      [utc('05-12 08:00'), 'overdue'],
      [utc('05-11 19:00'), 'missed'],
    ],
  );
});
