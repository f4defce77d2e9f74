import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { daysLeft, isRefillDue, needsRefillCard } from '../../src/medicines/refills.js';
import { dosesBetween, isoOf, openFrom } from '../../src/medicines/schedule.js';
import { sumOf } from '../../src/money.js';
import { dateIn, DAY_MS, daysBetween } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';
import { hoursBetween, logOf, medicineWith, utc } from '../support/medicines.js';

const now = utc('05-10 07:00');

test('12 tablets at 3 once a week last 28 days', () => {
  const tablets = { stockCount: 12, unitsPerDose: 3 };
  assert.equal(
    daysLeft(medicineWith({ ...tablets, schedule: 'weekdays', weekdays: [1] }), now),
    28,
  );
  assert.equal(
    daysLeft(
      medicineWith({ ...tablets, schedule: 'interval', everyDays: 7, startDate: '2027-05-10' }),
      now,
    ),
    28,
  );
});

test('a refill is due at its threshold and not above, and Today also shows it within 5 days', () => {
  const verdicts = details => {
    const medicine = medicineWith({ times: ['08:00', '20:00'], ...details });
    return [isRefillDue(medicine, now), needsRefillCard(medicine, now)];
  };
  assert.deepEqual(verdicts({ stockCount: 10 }), [true, true]);
  assert.deepEqual(verdicts({ stockCount: 11 }), [false, false]);
  assert.deepEqual(verdicts({ stockCount: 10, refillThreshold: 2 }), [false, true]);
  assert.deepEqual(verdicts({ stockCount: 20, refillThreshold: 10 }), [true, true]);
  assert.deepEqual(verdicts({ stockCount: 0, active: false }), [false, false]);
  assert.deepEqual(verdicts({ stockCount: 0, schedule: 'as_needed' }), [false, false]);
});

test('a course whose stock lasts to its end needs no refill, also just after a dose', () => {
  const course = stockCount => medicineWith({ stockCount, endDate: '2027-05-13' });
  const afterDose = withChanges(course(4), [logOf(utc('05-10 08:00'))], now);

  assert.equal(isRefillDue(course(4), now), false);
  assert.equal(isRefillDue(afterDose, utc('05-10 08:05')), false);
  assert.equal(isRefillDue(course(3), now), true);
});

test('with 5 tablets and a weekly 6 due tomorrow, a refill is due', () => {
  const medicine = medicineWith({
    schedule: 'weekdays',
    weekdays: [2],
    unitsPerDose: 6,
    stockCount: 5,
  });
  assert.deepEqual([daysLeft(medicine, now), needsRefillCard(medicine, now)], [1, true]);
});

test('with no stock, an injection in 70 days and a threshold of 21, the card comes in 49 days', () => {
  const medicine = medicineWith({
    schedule: 'interval',
    everyDays: 84,
    startDate: '2027-04-26',
    stockCount: 0,
    refillThreshold: 21,
  });
  assert.deepEqual(
    [0, 48, 49].map(days => needsRefillCard(medicine, isoOf(now, days * DAY_MS))),
    [false, false, true],
  );
});

test('a medicine that starts in two months needs no refill until then', () => {
  const medicine = medicineWith({ startDate: '2027-07-10', stockCount: 2 });
  assert.deepEqual(
    [now, utc('07-06 12:00'), utc('07-07 12:00')].map(at => needsRefillCard(medicine, at)),
    [false, false, true],
  );
});

test('off a steady daily schedule, the days left end at the first dose that the stock cannot cover', () => {
  const schedules = fc.oneof(
    fc.record({
      schedule: fc.constant('weekdays'),
      weekdays: fc.subarray([1, 2, 4, 5, 7], { minLength: 1 }),
    }),
    fc.record({ schedule: fc.constant('interval'), everyDays: fc.integer({ min: 2, max: 9 }) }),
    fc.record({ startDate: fc.constant('2027-05-20') }),
  );
  const rest = fc.record({
    times: hoursBetween(0, 23),
    stockCount: fc.nat(20),
    endDate: fc.constantFrom(null, '2027-05-25', '2027-06-30'),
  });

  checkProperty(schedules, rest, (schedule, details) => {
    const medicine = medicineWith({ ...schedule, ...details, unitsPerDose: 2 });
    const uncovered = dosesBetween(medicine, openFrom(now), utc('09-01 00:00'))[
      Math.floor(medicine.stockCount / 2)
    ];
    assert.equal(
      daysLeft(medicine, now),
      uncovered ? daysBetween('2027-05-10', dateIn(uncovered, 'UTC')) : Infinity,
    );
  });
});

test('the largest stock at the smallest dose is counted without going through each dose', () => {
  const medicine = medicineWith({
    schedule: 'weekdays',
    weekdays: [1],
    unitsPerDose: 0.001,
    stockCount: 99999,
  });
  assert.equal(daysLeft(medicine, now), 99999000 * 7);
});

test('through any logs and undos, stock stays at zero or more and none is lost or made', () => {
  const thousandths = (min, max) => fc.integer({ min, max }).map(count => count / 1000);
  const changes = fc.array(
    fc
      .tuple(
        fc.integer({ min: 10, max: 14 }),
        fc.constantFrom('taken', 'taken', 'skipped', 'missed', null),
      )
      .map(([day, status]) => logOf(utc(`05-${day} 08:00`), status)),
    { maxLength: 30 },
  );

  checkProperty(
    thousandths(0, 6000),
    thousandths(1, 3000),
    changes,
    (stockCount, unitsPerDose, sent) => {
      const after = withChanges(
        medicineWith({ stockCount, unitsPerDose }),
        sent,
        utc('05-12 09:00'),
      );

      assert.ok(after.stockCount >= 0);
      assert.equal(
        sumOf([after.stockCount, ...after.logs.map(log => log.deducted)]).toNumber(),
        stockCount,
      );
      assert.equal(new Set(after.logs.map(log => log.scheduledAt)).size, after.logs.length);
      assert.ok(after.logs.every(log => log.status === 'taken' || log.deducted === 0));
    },
  );
});
