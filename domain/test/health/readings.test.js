import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { checkReading } from '../../src/health/checkReading.js';
import { dayReadings, minutesByDay } from '../../src/health/deviceRecords.js';
import { summaryPeriod } from '../../src/health/summaryPeriod.js';
import { needsViewing, outOfRange } from '../../src/health/thresholds.js';
import { addToDays, trendOf } from '../../src/health/trends.js';
import { readingSchema } from '../../src/schemas/health.js';
import { dateIn, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const NOW = Date.parse('2027-06-10T12:00:00Z');
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

const ago = ms => new Date(NOW - ms).toISOString();
const read = (type, value1, more) =>
  checkReading(readingSchema.parse({ type, value1, ...more }), NOW);
const bp = (value1, value2, takenAt) => read('bp', value1, { value2, takenAt });

test('a weight typed as "38,5" is 38.5 kg', () => {
  const { value1, unit } = read('weight', '38,5');
  assert.deepEqual([value1, unit], [38.5, 'kg']);
});

test('a number that may hold a thousands separator is refused, not guessed', () => {
  assert.throws(() => read('steps', '8,000'), /validation.twoReadings/);
  assert.throws(() => read('acr', '1.200'), /health.refused.thousands/);
  assert.equal(read('acr', '0.125').value1, 0.125);
});

test('each type accepts both ends of its range and nothing beyond', () => {
  const ranges = {
    weight: [2, 400],
    heart_rate: [25, 250],
    egfr: [1, 200],
    acr: [0, 20000],
    glucose: [0.5, 55],
    steps: [0, 200000],
    active_minutes: [0, 1440],
  };
  for (const [type, [least, most]] of Object.entries(ranges)) {
    assert.deepEqual([read(type, least).value1, read(type, most).value1], [least, most]);
    for (const value of [least - 0.1, most + 0.1]) {
      assert.throws(() => read(type, value), {
        code: 'health.refused.range',
        values: { least, most },
      });
    }
  }
});

test('a blood pressure needs both numbers in range, with the diastolic below the systolic', () => {
  assert.equal(bp(260, 160).value2, 160);
  assert.equal(bp(60, 30).value1, 60);
  assert.throws(() => bp(120, 130), { code: 'health.refused.diastolic', field: 'value2' });
  assert.throws(() => bp(100, 100), { code: 'health.refused.diastolic' });
  assert.throws(() => bp(120, ''), { code: 'validation.required', field: 'value2' });
  assert.throws(() => bp(59, 40), { field: 'value1', details: undefined });
});

test('a pressure refused as too high, or a glucose as too low, is marked urgent', () => {
  assert.throws(() => read('glucose', 0.4), { details: { urgent: true } });
  assert.throws(() => read('glucose', 120), { details: undefined });
  assert.throws(() => bp(270, 150), { field: 'value1', details: { urgent: true } });
  assert.throws(() => bp(240, 165), { field: 'value2', details: { urgent: true } });
});

test('a range holds in either unit, and a foreign unit is refused', () => {
  assert.equal(read('glucose', 990, { unit: 'mg/dl' }).unit, 'mg/dL');
  assert.throws(() => read('glucose', 991, { unit: 'mg/dL' }), {
    values: { least: 9.1, most: 990.8 },
  });
  assert.equal(read('egfr', 70, { unit: 'ml/min/1.73 m2' }).unit, 'mL/min/1.73m²');
  assert.throws(() => read('weight', 160, { unit: 'lb' }), { field: 'unit' });
});

test('no reading lies more than five minutes in the future', () => {
  assert.ok(bp(120, 80, ago(-5 * MINUTE_MS)));
  assert.throws(() => bp(120, 80, ago(-5 * MINUTE_MS - 1)), { field: 'takenAt' });
});

test('a reading is out of range just past each threshold', () => {
  const typedRate = value => ({ ...read('heart_rate', value), source: 'manual' });
  const bySide = {
    high: [
      bp(140, 80),
      bp(130, 90),
      typedRate(121),
      read('glucose', 14),
      read('acr', 30),
      read('acr', 3, { unit: 'mg/mmol' }),
    ],
    low: [
      bp(89, 60),
      typedRate(49),
      read('glucose', 3.8),
      read('glucose', 65, { unit: 'mg/dL' }),
      read('egfr', 59),
    ],
    null: [
      bp(139, 89),
      bp(90, 60),
      typedRate(50),
      typedRate(120),
      { ...typedRate(150), source: 'device' },
      read('glucose', 3.9),
      read('glucose', 13.9),
      read('egfr', 60),
      read('acr', 29.9),
    ],
  };
  for (const [side, readings] of Object.entries(bySide)) {
    readings.forEach(reading =>
      assert.equal(String(outOfRange(reading)), side, JSON.stringify(reading)),
    );
  }
});

test('an out-of-range card lasts until it is viewed or seven days old', () => {
  const reading = bp(150, 95, ago(6 * DAY_MS));
  assert.equal(needsViewing(reading, NOW), true);
  assert.equal(needsViewing({ ...reading, viewed: true }, NOW), false);
  assert.equal(needsViewing(reading, NOW + DAY_MS), false);
});

test('a trend averages readings across units, and adds up steps by day', () => {
  const trend = (readings, unit) =>
    trendOf(readings[0].type, addToDays([], readings, 'UTC'), {
      from: '2027-06-09',
      to: '2027-06-10',
      unit,
    });
  const glucose = trend([read('glucose', 5), read('glucose', 180.16, { unit: 'mg/dL' })], 'mmol/L');
  assert.equal(glucose.average.value1.toFixed(6), '7.500000');

  const walks = [0, 0, 1, 2].map(days => read('steps', 1000, { takenAt: ago(days * DAY_MS) }));
  const { points, average } = trend(walks, 'steps');
  assert.deepEqual([points.map(point => point.value1), average.value1], [[1000, 2000], 1500]);
});

test('a day’s total is dated within its own day and never in the future, in any zone', () => {
  checkProperty(fc.nat(730 * 24), fc.nat(72), zones, (hours, hoursBack, zone) => {
    const now = NOW + hours * HOUR_MS;
    const date = dateIn(now - hoursBack * HOUR_MS, zone);
    const [{ takenAt }] = dayReadings('steps', [{ date, value1: 10 }], { now, zone });
    assert.equal(dateIn(takenAt, zone), date);
    assert.ok(Date.parse(takenAt) <= now);
  });
});

test('days without data, and days that the person’s zone has not reached, make no reading', () => {
  const figures = [
    { date: '2027-06-10', value1: 0 },
    { date: '2027-06-11', value1: 500 },
  ];
  assert.deepEqual(dayReadings('steps', figures, { now: NOW, zone: 'UTC' }), []);
});

test('overlapping workouts count each minute once', () => {
  const spans = fc.array(fc.tuple(fc.nat(300), fc.nat(90)));
  checkProperty(spans, zones, (pairs, zone) => {
    const workouts = pairs.map(([from, minutes]) => ({
      start: NOW + from * MINUTE_MS,
      end: NOW + (from + minutes) * MINUTE_MS,
      minutes,
    }));
    const covered = new Set(
      pairs.flatMap(([from, length]) => Array.from({ length }, (_, minute) => from + minute)),
    );
    assert.equal(sum(minutesByDay(workouts, zone).map(day => day.value1)), covered.size);
  });
});

test('a summary covers 90 days unless asked, never runs past today, and holds at most 366', () => {
  assert.deepEqual(summaryPeriod({ to: '2028-01-01' }, '2027-06-10'), {
    from: '2027-03-13',
    to: '2027-06-10',
  });
  assert.ok(summaryPeriod({ from: '2026-06-10' }, '2027-06-10'));
  assert.throws(() => summaryPeriod({ from: '2026-06-09' }, '2027-06-10'), {
    code: 'summary.tooLong',
  });
});
