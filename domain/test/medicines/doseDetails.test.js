import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lastTakenAt, unitsInLastDay, wouldPassMaximum } from '../../src/medicines/asNeeded.js';
import { withChanges } from '../../src/medicines/doseLogs.js';
import { agendaOf } from '../../src/medicines/doses.js';
import { planReminders } from '../../src/medicines/planReminders.js';
import { daysLeft, isDiscardDue, needsRefillCard, runsOutOn } from '../../src/medicines/refills.js';
import { checkProperty } from '../support/checkProperty.js';
import { logOf, medicineWith, storedBy020, utc } from '../support/medicines.js';
import { INSULIN } from '../support/regimens.js';

const [DOSE, now] = [utc('05-10 08:00'), utc('05-10 09:00')];
const UNDO = { medicineId: 'm1', scheduledAt: DOSE };

const sent = (minute, details, status = 'taken') => ({
  ...logOf(DOSE, status, utc(`05-10 08:${minute}`)),
  ...details,
});
const insulinAfter = (changes, at = now) =>
  withChanges(medicineWith({ ...INSULIN, stockCount: 300 }), changes, at);

test('with 18 units planned and 14 logged, the stock falls by 14, and returns when that is undone', () => {
  const less = sent(10, { units: 14 });
  assert.deepEqual(
    [[less], [less, UNDO]].map(changes => insulinAfter(changes).stockCount),
    [286, 300],
  );
});

test('a dose that is missed once its log is undone is the planned amount again', () => {
  const [log] = insulinAfter(
    [sent(10, { units: 14, takenAt: DOSE }), UNDO],
    utc('05-10 12:00'),
  ).logs;
  assert.deepEqual([log.status, log.units, log.takenAt], ['missed', 18, null]);
});

test('a correction moves the stock by the difference, and a plain Take elsewhere leaves it', () => {
  const [take, correction] = [sent(10), sent(20, { units: 14, takenAt: DOSE })];
  const stockAfter = (...more) => insulinAfter([take, correction, ...more]).stockCount;

  assert.equal(stockAfter(), 286);
  assert.equal(stockAfter(sent(30, { units: 18 })), 286);
  assert.equal(stockAfter(sent(30, { units: 18, takenAt: DOSE })), 282);
  assert.equal(stockAfter({ ...UNDO, entryIds: [correction.id] }), 282);
});

test('a skip’s reason can be given later or taken away, and does not outlast a Take', () => {
  const skips = [sent(10, {}, 'skipped'), sent(20, { skipReason: 'unwell' }, 'skipped')];
  const reasonAfter = (...more) => insulinAfter([...skips, ...more]).logs[0].skipReason;

  assert.equal(reasonAfter(), 'unwell');
  assert.equal(reasonAfter(sent(30, { skipReason: null }, 'skipped')), null);
  assert.equal(reasonAfter(sent(30)), null);
});

test('through any corrections, skips and undos, the stock is short by just what the log says', () => {
  const changes = fc.array(
    fc.tuple(fc.constantFrom('taken', 'taken', 'skipped', null), fc.integer({ min: 1, max: 30 })),
    { maxLength: 12 },
  );
  checkProperty(changes, run => {
    const { stockCount, logs } = insulinAfter(
      run.map(([status, units], index) => sent(10 + index, { units }, status)),
    );
    assert.equal(stockCount, logs[0]?.status === 'taken' ? 300 - logs[0].units : 300);
  });
});

test('a stock that is not counted stays so, and raises no card or reminder', () => {
  const drops = withChanges(medicineWith({ stockCount: null }), [sent(10), UNDO, sent(20)], now);
  assert.deepEqual(
    [drops.stockCount, daysLeft(drops, now), runsOutOn(drops, now)],
    [null, null, null],
  );
  assert.equal(needsRefillCard(drops, now), false);
  assert.ok(planReminders([drops], now).every(({ kind }) => kind !== 'refill'));
});

test('a discard date is due within the refill threshold, unless the course ends first', () => {
  const isDue = details => isDiscardDue(medicineWith({ stockCount: null, ...details }), now);
  assert.deepEqual(
    [null, '2027-05-16', '2027-05-15', '2027-05-01'].map(discardOn => isDue({ discardOn })),
    [false, false, true, true],
  );
  assert.equal(isDue({ discardOn: '2027-05-15', endDate: '2027-05-14' }), false);
});

const inhaler = details => medicineWith({ schedule: 'as_needed', unitsPerDose: 2, ...details });

test('taken as needed, a medicine is low at its number of doses', () => {
  assert.deepEqual(
    [11, 10].map(stockCount => needsRefillCard(inhaler({ stockCount, refillAtDoses: 5 }), now)),
    [false, true],
  );
});

test('the label’s maximum counts the last 24 hours, across midnight', () => {
  const logs = ['05-09 08:30', '05-09 23:00', '05-10 06:40'].map(at => logOf(utc(at)));
  const used = maxPerDay => withChanges(inhaler({ maxPerDay }), logs, now);

  assert.deepEqual([unitsInLastDay(used(), now), lastTakenAt(used())], [4, utc('05-10 06:40')]);
  assert.deepEqual(
    [5, 6, null].map(most => wouldPassMaximum(used(most), now)),
    [true, false, false],
  );
});

test('a list cached by 0.2.0, with a dose that it queued, has the same doses, stock and refill', () => {
  const cached = storedBy020({ times: ['08:00', '20:00'], unitsPerDose: 2, stockCount: 22 });
  const medicine = withChanges(cached, [logOf(DOSE)], now);
  const doses = Object.values(agendaOf([medicine], now, 'UTC')).flat();

  assert.deepEqual(
    doses.map(dose => `${dose.units} ${dose.status}`),
    ['2 missed', '2 upcoming', '2 taken'],
  );
  assert.deepEqual([medicine.stockCount, daysLeft(medicine, now)], [20, 5]);
  assert.deepEqual(
    [cached, medicine].map(one => needsRefillCard(one, now)),
    [false, true],
  );
  assert.equal(needsRefillCard(storedBy020({ schedule: 'as_needed', stockCount: 0 }), now), false);
});
