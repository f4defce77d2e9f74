import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { agendaOf } from '../../src/medicines/doses.js';
import { planReminders } from '../../src/medicines/planReminders.js';
import { checkProperty } from '../support/checkProperty.js';
import { logOf, medicineWith, storedBy020, utc } from '../support/medicines.js';

const [DOSE, now] = [utc('05-10 08:00'), utc('05-10 09:00')];

const undoOf = entryIds => ({ medicineId: 'm1', scheduledAt: DOSE, entryIds });

test('in whatever order tablets reconnect, a take that nobody undid stands and is deducted once', () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 10, max: 59 }), { minLength: 4, maxLength: 4 });
  const slips = fc.array(fc.constantFrom('taken', 'skipped'), { minLength: 1, maxLength: 3 });

  checkProperty(minutes, slips, fc.array(fc.nat(3), { minLength: 8 }), (times, statuses, turns) => {
    const [take, ...slipped] = ['taken', ...statuses].map((status, tablet) =>
      logOf(DOSE, status, utc(`05-10 08:${times[tablet]}`)),
    );
    const queues = [[take], ...slipped.map(log => [log, undoOf([log.id])])];
    const arrived = [...turns.flatMap(tablet => queues[tablet]?.shift() ?? []), ...queues.flat()];
    const { logs, stockCount } = withChanges(medicineWith({ stockCount: 20 }), arrived, now);

    assert.deepEqual([logs.map(log => log.status), stockCount], [['taken'], 19]);
  });
});

test('a medicine and a queue stored by 0.2.0 read as they did', () => {
  const stored = storedBy020({
    strength: '5 mg',
    stockCount: 19,
    logs: [
      { scheduledAt: DOSE, status: 'taken', loggedAt: DOSE, planned: true, units: 1, deducted: 1 },
    ],
  });
  const shownAfter = (...queue) => {
    const medicine = withChanges(stored, queue, now);
    const [{ status, strength, units }] = Object.values(agendaOf([medicine], now, 'UTC')).flat();
    return [status, strength, units, medicine.stockCount];
  };

  assert.deepEqual(shownAfter(), ['taken', '5 mg', 1, 19]);
  assert.deepEqual(shownAfter(undoOf()), ['overdue', '5 mg', 1, 20]);
  assert.deepEqual(shownAfter(undoOf(), logOf(DOSE)), ['taken', '5 mg', 1, 19]);
});

test('Thursday’s Take, on a tablet that has not heard of the move to Friday, leaves no reminder for Friday', () => {
  const fridays = medicineWith({ schedule: 'weekdays', weekdays: [5], stockCount: 20 });
  const take = { ...logOf(utc('05-13 08:00')), planned: true };
  // An item that was sent is applied once more, to the copy fetched after it.
  const taken = withChanges(fridays, [take, take], take.loggedAt);

  assert.equal(planReminders([taken], take.loggedAt)[0].at, utc('05-21 08:00'));
  assert.equal(taken.stockCount, 19);
});
