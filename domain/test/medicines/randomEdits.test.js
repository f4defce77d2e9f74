import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { dosesIn, isLogged } from '../../src/medicines/doses.js';
import { planReminders } from '../../src/medicines/planReminders.js';
import { dosesBetween, isoOf, scheduleOn } from '../../src/medicines/schedule.js';
import { dateIn, DAY_MS, MINUTE_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';
import {
  addedAt,
  dosesOn,
  edit,
  hoursBetween,
  instants,
  logOf,
  medicineWith,
  utc,
  zones,
} from '../support/medicines.js';

test('no run of changes to times and zone alters the last day’s doses or repeats one', () => {
  const schedules = fc.record({ times: hoursBetween(0, 23), timeZone: zones });

  checkProperty(
    schedules,
    fc.array(schedules, { minLength: 1, maxLength: 3 }),
    instants,
    (first, changes, now) => {
      const before = medicineWith(first);
      const after = changes.reduce((medicine, change) => edit(medicine, change, now), before);
      const past = medicine => dosesBetween(medicine, isoOf(now, -DAY_MS), isoOf(now, 1));
      const all = dosesBetween(after, isoOf(now, -DAY_MS), isoOf(now, 4 * DAY_MS));

      assert.deepEqual(past(after), past(before));
      assert.deepEqual(all, [...new Set(all)].sort());
    },
  );
});

test('however often its times move, a day keeps its number of doses', () => {
  checkProperty(
    zones,
    instants,
    fc.array(hoursBetween(5, 20), { minLength: 2, maxLength: 4 }),
    (timeZone, now, lists) => {
      const count = Math.min(...lists.map(times => times.length));
      const [first, ...changes] = lists.map(times => ({ times: times.slice(0, count) }));
      const after = changes.reduce(
        (medicine, change) => edit(medicine, change, now),
        medicineWith({ ...first, timeZone }),
      );
      assert.equal(dosesOn(after, dateIn(now, timeZone)).length, count);
    },
  );
});

test('switching zone and straight back changes no once-a-day dose', () => {
  checkProperty(zones, zones, instants, hoursBetween(5, 20), (home, away, now, [time]) => {
    const before = medicineWith({ times: [time], timeZone: home });
    const after = edit(edit(before, { timeZone: away }, now), { timeZone: home }, now);
    const around = medicine => dosesBetween(medicine, isoOf(now, -DAY_MS), isoOf(now, 3 * DAY_MS));
    assert.deepEqual(around(after), around(before));
  });
});

// The zones are near and the times are by day, so that all of a date's doses fall inside this span.
const DAY = { start: utc('05-10 00:00'), end: utc('05-11 00:00') };

const steps = fc.array(
  fc.tuple(
    fc.integer({ min: 0, max: 70 }),
    fc.oneof(
      { weight: 3, arbitrary: fc.record({ times: hoursBetween(5, 20) }) },
      fc.record({ timeZone: fc.constantFrom('UTC', 'Atlantic/Cape_Verde', 'Africa/Lagos') }),
      fc.record({ active: fc.boolean() }),
      fc.record({ tapped: fc.nat(3) }),
    ),
  ),
  { minLength: 4, maxLength: 8 },
);

/** Edits the medicine, or presses Take or Undo on one of the day's doses. */
const takeStep = (medicine, { tapped, ...changes }, now) => {
  const dose = dosesIn([medicine], DAY, now)[tapped];
  return dose
    ? withChanges(medicine, [logOf(dose.scheduledAt, isLogged(dose) ? null : 'taken', now)], now)
    : edit(medicine, changes, now);
};

test('through any day of edits, stops, takes and undos, no dose is repeated and the reminders follow', () => {
  checkProperty(
    hoursBetween(5, 20),
    fc.integer({ min: 180, max: 780 }),
    fc.boolean(),
    steps,
    (times, minute, isFirstDay, run) => {
      let now = isoOf(DAY.start, minute * MINUTE_MS);
      let medicine = isFirstDay ? addedAt(now, { times }) : medicineWith({ times });
      const dosesThatAre = (...statuses) =>
        dosesIn([medicine], DAY, now)
          .filter(dose => statuses.includes(dose.status))
          .map(dose => dose.scheduledAt);

      for (const [minutes, step] of run) {
        now = isoOf(now, minutes * MINUTE_MS);
        const hadToCome = dosesThatAre('upcoming');
        const wasActive = medicine.active;
        medicine = takeStep(medicine, step, now);

        const toCome = dosesThatAre('upcoming');
        const wanted = scheduleOn(medicine, '2027-05-10');
        const reminders = planReminders([medicine], now, { limit: 12 }).map(({ at }) => at);
        assert.deepEqual(
          reminders.filter(at => at > now && at < DAY.end),
          toCome,
        );
        assert.deepEqual(
          dosesOn(medicine, '2027-05-11'),
          medicine.active ? scheduleOn(medicine, '2027-05-11') : [],
        );

        if (!medicine.active) {
          assert.deepEqual(dosesThatAre('upcoming', 'overdue'), []);
        } else if (wasActive && !('tapped' in step)) {
          const isAnyNew = toCome.some(dose => !hadToCome.includes(dose));
          const wholeDay = dosesThatAre('taken', 'missed', 'overdue', 'upcoming');
          assert.ok(
            toCome.length <= Math.max(hadToCome.length, wanted.filter(dose => dose > now).length),
          );
          assert.ok(!isAnyNew || wholeDay.length <= wanted.length);
        }
      }
    },
  );
});

test('on its first day, a medicine whose times to come are edited has the doses of one added with them', () => {
  const now = utc('05-10 12:00');
  checkProperty(
    hoursBetween(0, 11),
    fc.array(hoursBetween(12, 23), { minLength: 2, maxLength: 5 }),
    (passed, lists) => {
      const [first, ...changes] = lists.map(toCome => ({ times: [...passed, ...toCome] }));
      const edited = changes.reduce(
        (before, change) => edit(before, change, now),
        addedAt(now, first),
      );
      assert.deepEqual(
        dosesOn(edited, '2027-05-10'),
        dosesOn(addedAt(now, changes.at(-1)), '2027-05-10'),
      );
    },
  );
});
