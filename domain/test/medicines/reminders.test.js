import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planReminders } from '../../src/medicines/planReminders.js';
import { dosesBetween } from '../../src/medicines/schedule.js';
import { logOf, medicineWith, utc } from '../support/medicines.js';

const now = utc('05-10 05:00');

test('12 doses a day for 14 days give the soonest 50 reminders, and the last says to open the app', () => {
  const times = Array.from({ length: 12 }, (_, index) => `${10 + index}:00`);
  const medicine = medicineWith({ times, endDate: '2027-05-23' });
  const plan = planReminders([medicine], now);

  assert.deepEqual(
    plan.map(reminder => reminder.at),
    dosesBetween(medicine, now, utc('05-24 00:00')).slice(0, 50),
  );
  assert.deepEqual(
    plan.slice(-2).map(reminder => reminder.kind),
    ['dose', 'last'],
  );
});

test('medicines due together share a reminder, without those logged or stopped', () => {
  const course = details => medicineWith({ endDate: '2027-05-11', ...details });
  const medicines = [
    course({ logs: [logOf(utc('05-10 08:00'))] }),
    course({ id: 'm2' }),
    course({ id: 'm3', active: false }),
  ];
  assert.deepEqual(
    planReminders(medicines, now).map(reminder => reminder.medicineIds),
    [['m2'], ['m1', 'm2']],
  );
});

test('a refill reminder comes on the first morning that the stock is at its threshold', () => {
  const refillsFor = details =>
    planReminders([medicineWith({ times: ['21:00'], ...details })], now)
      .filter(({ kind }) => kind === 'refill')
      .map(({ at }) => at);

  assert.deepEqual(refillsFor({ stockCount: 8 }), [utc('05-13 10:00')]);
  assert.deepEqual(refillsFor({ stockCount: 2 }), [utc('05-10 10:00')]);
  assert.deepEqual(refillsFor({ stockCount: 8, endDate: '2027-05-17' }), []);
  assert.deepEqual(refillsFor({ stockCount: 0, startDate: '2027-07-10' }), [utc('07-05 10:00')]);

  const tuesdays = { schedule: 'weekdays', weekdays: [2], unitsPerDose: 6 };
  assert.deepEqual(refillsFor({ ...tuesdays, stockCount: 5 }), [utc('05-10 10:00')]);
  assert.deepEqual(refillsFor({ ...tuesdays, stockCount: 11 }), [utc('05-13 10:00')]);
  assert.deepEqual(refillsFor({ ...tuesdays, unitsPerDose: 0.001, stockCount: 99999 }), []);
});

test('a medicine whose refill is on order gets no refill reminder', () => {
  const plan = planReminders([medicineWith({ stockCount: 2 })], now, { onOrder: ['m1'] });
  assert.deepEqual([...new Set(plan.map(({ kind }) => kind))], ['dose', 'last']);
});

test('a snooze that ends after the dose is missed no longer offers to take it', () => {
  const kindAfter = time =>
    planReminders([medicineWith()], now, {
      snoozes: { [utc('05-10 08:00')]: utc(`05-10 ${time}`) },
    })[0].kind;
  assert.deepEqual(['09:59', '10:00'].map(kindAfter), ['dose', 'missed']);
});
