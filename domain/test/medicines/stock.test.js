import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { daysLeft, isRefillDue, needsRefillCard } from '../../src/medicines/refills.js';
import { sumOf } from '../../src/money.js';
import { checkProperty } from '../support/checkProperty.js';
import { logOf, medicineWith, utc } from '../support/medicines.js';

const now = utc('05-10 07:00');

test('12 tablets at 3 once a week last 28 days', () => {
  const tablets = { stockCount: 12, unitsPerDose: 3 };
  assert.equal(daysLeft(medicineWith({ ...tablets, schedule: 'weekdays', weekdays: [1] })), 28);
  assert.equal(daysLeft(medicineWith({ ...tablets, schedule: 'interval', everyDays: 7 })), 28);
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
