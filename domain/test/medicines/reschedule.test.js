import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { agendaOf } from '../../src/medicines/doses.js';
import { planReminders } from '../../src/medicines/planReminders.js';
import { dosesBetween, firstDoseFrom } from '../../src/medicines/schedule.js';
import { addedAt, dosesOn, edit, logOf, medicineWith, utc } from '../support/medicines.js';

for (const [before, after, at, today] of [
  ['09:00', '11:00', '10:00', '09:00'],
  ['09:00', '11:00', '07:00', '11:00'],
  ['11:00', '09:00', '10:00', '11:00'],
  ['08:00', '08:00 21:00', '12:00', '08:00 21:00'],
  ['21:00', '08:00 21:00', '12:00', '21:00'],
  ['08:00 21:00', '21:00', '12:00', '08:00 21:00'],
  ['08:00 21:00', '08:00', '12:00', '08:00'],
  ['08:00 20:00', '09:00 21:00', '08:30', '08:00 21:00'],
  ['08:00 20:00', '07:00 19:00', '07:30', '08:00 19:00'],
  ['19:00', '08:00 20:00', '09:43', '20:00'],
  ['12:00 20:00', '08:00 13:00', '11:00', '13:00 20:00'],
]) {
  test(`changing ${before} to ${after} at ${at} leaves ${today} for that day`, () => {
    const medicine = edit(
      medicineWith({ times: before.split(' ') }),
      { times: after.split(' ') },
      utc(`05-10 ${at}`),
    );
    const timesOn = date =>
      dosesOn(medicine, date)
        .map(dose => dose.slice(11, 16))
        .join(' ');
    assert.deepEqual([timesOn('2027-05-10'), timesOn('2027-05-11')], [today, after]);
  });
}

test('a dose taken early is not asked for again when its time moves', () => {
  const taken = [utc('05-10 21:00')];
  const medicine = edit(
    medicineWith({ times: ['21:00'], logs: [logOf(taken[0])] }),
    { times: ['22:00'] },
    utc('05-10 20:00'),
  );
  assert.deepEqual(dosesOn(medicine, '2027-05-10'), taken);
});

test('flying west moves the evening dose and does not repeat the morning’s', () => {
  const home = medicineWith({ times: ['08:00', '20:00'], timeZone: 'Europe/Berlin' });
  const away = edit(home, { timeZone: 'America/New_York' }, utc('05-10 11:00'));
  assert.deepEqual(dosesBetween(away, utc('05-10 00:00'), utc('05-11 13:00')), [
    utc('05-10 06:00'),
    utc('05-11 00:00'),
    utc('05-11 12:00'),
  ]);
});

for (const [what, edits, evening] of [
  ['moving 20:00 to 21:00', [{ times: ['08:00', '21:00'] }], '21:00'],
  [
    'moving it there and back',
    [{ times: ['08:00', '21:00'] }, { times: ['08:00', '20:00'] }],
    '20:00',
  ],
  [
    'adding 21:00 and removing it',
    [{ times: ['08:00', '20:00', '21:00'] }, { times: ['08:00', '20:00'] }],
    '20:00',
  ],
  ['changing zone', [{ timeZone: 'Europe/Berlin' }], '18:00'],
]) {
  test(`on the day that 08:00 and 20:00 are added at 09:43, ${what} leaves one evening dose`, () => {
    const now = utc('05-10 09:43');
    const medicine = edits.reduce(
      (before, changes) => edit(before, changes, now),
      addedAt(now, { times: ['08:00', '20:00'] }),
    );
    const reminders = planReminders([medicine], now).filter(({ at }) => at < utc('05-11 00:00'));

    assert.deepEqual(dosesOn(medicine, '2027-05-10'), [utc(`05-10 ${evening}`)]);
    assert.equal(reminders.length, 1);
  });
}

test('a dose from before the medicine was added, once logged, is not asked for at its new time', () => {
  const now = utc('05-10 12:00');
  const logged = withChanges(addedAt(now), [logOf(utc('05-10 08:00'))], now);
  assert.deepEqual(dosesOn(edit(logged, { times: ['20:00'] }, now), '2027-05-10'), []);
});

for (const [what, changes] of [
  ['is stopped', { active: false }],
  ['has ended', { endDate: '2027-05-09' }],
  ['is taken as needed', { schedule: 'as_needed', times: [] }],
]) {
  test(`undoing a dose taken early, once its medicine ${what}, makes nothing due or missed`, () => {
    const [now, dose] = [utc('05-10 07:00'), utc('05-10 08:00')];
    const changed = edit(withChanges(medicineWith(), [logOf(dose)], now), changes, now);

    for (const undoneAt of [now, utc('05-10 08:30'), utc('05-10 12:00')]) {
      const undone = withChanges(changed, [{ medicineId: 'm1', scheduledAt: dose }], undoneAt);
      assert.deepEqual(Object.values(agendaOf([undone], undoneAt, 'UTC')).flat(), []);
      assert.deepEqual([planReminders([undone], undoneAt), undone.logs], [[], []]);
    }
  });
}

test('stopping and resuming keeps an overdue dose, and one that waits at its old time', () => {
  const now = utc('05-10 08:30');
  const moved = edit(medicineWith({ times: ['11:00'] }), { times: ['07:00'] }, now);

  for (const [medicine, time] of [
    [medicineWith(), '08:00'],
    [moved, '11:00'],
  ]) {
    const resumed = edit(edit(medicine, { active: false }, now), { active: true }, now);
    assert.deepEqual(dosesOn(resumed, '2027-05-10'), [utc(`05-10 ${time}`)]);
  }
});

const THURSDAYS = { schedule: 'weekdays', weekdays: [4] };
const FRIDAY_MORNING = utc('05-14 07:00');

const afterThursday = (details, status) =>
  medicineWith({ ...THURSDAYS, ...details, logs: [logOf(utc('05-13 08:00'), status)] });

for (const [what, details, changes, next] of [
  ['Thursday to Friday', {}, { weekdays: [5] }, '05-21'],
  ['Thursday to Sunday', {}, { weekdays: [7] }, '05-23'],
  ['Thursday to Wednesday', {}, { weekdays: [3] }, '05-19'],
  ['Thursday to every day', {}, { schedule: 'daily' }, '05-14'],
  ['Monday and Thursday to Monday and Friday', { weekdays: [1, 4] }, { weekdays: [1, 5] }, '05-17'],
  [
    'every 7 days to count from Friday',
    { schedule: 'interval', everyDays: 7, startDate: '2027-05-06' },
    { startDate: '2027-05-14' },
    '05-21',
  ],
]) {
  test(`after Thursday 13 May’s dose, moving ${what} on Friday puts the next on ${next}`, () => {
    const moved = edit(afterThursday(details), changes, FRIDAY_MORNING);
    assert.equal(firstDoseFrom(moved, FRIDAY_MORNING), utc(`${next} 08:00`));
    assert.deepEqual(agendaOf([moved], utc('05-14 12:00'), 'UTC').earlier, []);
  });
}

test('a weekly dose that was skipped does not hold the new day back', () => {
  const moved = edit(afterThursday({}, 'skipped'), { weekdays: [5] }, FRIDAY_MORNING);
  assert.equal(firstDoseFrom(moved, FRIDAY_MORNING), utc('05-14 08:00'));
});

test('a weekly dose with no log, missed or from before it was added, may have been taken and holds it back', () => {
  for (const medicine of [
    medicineWith({ ...THURSDAYS, uncheckedFrom: utc('05-13 08:00') }),
    addedAt(utc('05-13 12:00'), THURSDAYS),
  ]) {
    const moved = edit(medicine, { weekdays: [5] }, FRIDAY_MORNING);
    assert.equal(firstDoseFrom(moved, FRIDAY_MORNING), utc('05-21 08:00'));
  }
});

test('a new weekday that waits for next week goes on waiting through other edits', () => {
  const edited = [
    { weekdays: [5] },
    { times: ['20:00'] },
    { active: false },
    { active: true },
  ].reduce((before, changes) => edit(before, changes, FRIDAY_MORNING), afterThursday());
  assert.equal(firstDoseFrom(edited, FRIDAY_MORNING), utc('05-21 20:00'));
});

test('a weekday moved after its time has passed, and then moved to the evening, still waits', () => {
  const now = utc('05-14 12:00');
  const edited = edit(edit(afterThursday(), { weekdays: [5] }, now), { times: ['20:00'] }, now);
  assert.equal(firstDoseFrom(edited, now), utc('05-21 20:00'));
});
