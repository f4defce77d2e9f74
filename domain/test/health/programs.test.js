import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundHalfUp } from '../../src/health/measurementTypes.js';
import { bpResult, bpResultWith } from '../../src/programs/bpResult.js';
import { kidneyResult, kidneyResultWith } from '../../src/programs/kidneyResult.js';
import { LISTED_READINGS, nextTask } from '../../src/programs/programs.js';
import { workoutResult } from '../../src/programs/workoutResult.js';
import { DAY_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const daysAgo = days => new Date(Date.parse('2027-06-10T12:00:00Z') - days * DAY_MS).toISOString();

const pressure = (...pairs) =>
  bpResult(
    pairs.map(([value1, value2]) => ({ value1, value2 })),
    { systolic: 130, diastolic: 80 },
  );

/** Takes `[days ago, eGFR]`, newest first. */
const kidney = (results, acr = null) =>
  kidneyResult(
    results.map(([days, value1]) => ({ takenAt: daysAgo(days), value1 })),
    acr && { type: 'acr', ...acr },
    'UTC',
  );

test('150/95 and 148/92 are above target, with an average that shows as 149/94', () => {
  const { status, average } = pressure([150, 95], [148, 92]);
  assert.deepEqual(
    { status, average },
    { status: 'above', average: { systolic: 149, diastolic: 93.5 } },
  );
  assert.equal(roundHalfUp(average.diastolic), 94);
});

test('blood pressure is at target only when both unrounded averages are below it', () => {
  assert.equal(pressure([129, 79], [130, 80]).status, 'at_target');
  assert.equal(pressure([130, 70]).status, 'above');
  assert.equal(pressure([120, 80]).status, 'above');
  assert.equal(pressure().status, 'no_readings');
});

test('the eGFR slope of readings on a line is that line’s, per 365.25 days', () => {
  const days = fc.uniqueArray(fc.nat(2000), { minLength: 2, maxLength: 200, size: 'max' });
  checkProperty(days, fc.integer({ min: -9, max: 9 }), (ages, slope) => {
    const result = kidney(
      ages.toSorted((one, other) => one - other).map(age => [age, 70 - (slope * age) / 365.25]),
    );
    assert.ok(Math.abs(result.slopePerYear - slope) < 1e-9);
    assert.equal(result.status, slope < -5 ? 'discuss' : 'no_flag');
    assert.ok(result.points.length <= 90 && result.readings.length <= 30);
  });
});

test('the slope is a fit through all readings, not a line from first to last', () => {
  const years = [
    [0, 60],
    [1, 70],
    [2, 66],
    [3, 72],
  ];
  assert.equal(
    kidney(years.map(([age, value]) => [age * 365.25, value])).slopePerYear.toFixed(6),
    '-3.200000',
  );
});

test('readings on one date give no slope', () => {
  assert.equal(
    kidney([
      [0, 60],
      [0.2, 70],
    ]).slopePerYear,
    null,
  );
  assert.equal(kidney([]).status, 'no_readings');
});

test('until three readings span 90 days the slope is an early estimate, which still flags', () => {
  const { isEarlyEstimate, change, status } = kidney([
    [0, 69],
    [14, 70],
  ]);
  assert.deepEqual(
    { isEarlyEstimate, change, status },
    { isEarlyEstimate: true, change: { amount: -1, days: 14 }, status: 'discuss' },
  );

  const isEarly = ages => kidney(ages.map(age => [age, 70])).isEarlyEstimate;
  assert.deepEqual(
    [
      [0, 400],
      [0, 40, 89],
      [0, 40, 90],
    ].map(isEarly),
    [true, true, false],
  );
});

test('an ACR flags from 30 mg/g or 3 mg/mmol, with no eGFR needed', () => {
  const statusOf = (value1, unit) => kidney([], { value1, unit }).status;
  assert.deepEqual([statusOf(30, 'mg/g'), statusOf(3, 'mg/mmol')], ['discuss', 'discuss']);
  assert.deepEqual([statusOf(29, 'mg/g'), statusOf(2.9, 'mg/mmol')], ['no_flag', 'no_flag']);
});

test('the workout week starts on Monday and is held to an even pace', () => {
  const days = [
    { date: '2027-06-06', sum1: 200 },
    { date: '2027-06-07', sum1: 45 },
  ];
  const on = date => {
    const { minutes, status } = workoutResult(days, { weeklyMinutes: 150 }, date);
    return `${minutes} ${status}`;
  };
  assert.deepEqual(['2027-06-06', '2027-06-08', '2027-06-09', '2027-06-14'].map(on), [
    '200 reached',
    '45 on_track',
    '45 behind',
    '0 behind',
  ]);
});

test('a pressure is due on each of the person’s own days', () => {
  const latest = { bp: { takenAt: '2027-06-09T22:30:00Z' } };
  const isDueIn = zone => nextTask({ program: 'bp' }, latest, { today: '2027-06-10', zone }).isDue;
  assert.deepEqual(['UTC', 'Africa/Nairobi'].map(isDueIn), [true, false]);
});

test('each kidney test is due 90 days after its last result', () => {
  const taskAfter = days => {
    const latest = { egfr: { takenAt: daysAgo(5) }, acr: { takenAt: daysAgo(days) } };
    const { type, isDue, daysLeft } = nextTask({ program: 'kidney' }, latest, {
      today: '2027-06-10',
      zone: 'UTC',
    });
    return [type, isDue, daysLeft];
  };
  assert.deepEqual(taskAfter(89), ['acr', false, 1]);
  assert.deepEqual(taskAfter(90), ['acr', true, 0]);
});

/** Readings of one type, newest first, each marked as saved or still queued. */
const partlyQueued = (type, { mostDays, maxLength }) =>
  fc
    .uniqueArray(
      fc.record({
        hours: fc.nat(mostDays * 24),
        value1: fc.integer({ min: 90, max: 180 }),
        isQueued: fc.boolean(),
      }),
      { selector: ({ hours }) => hours, maxLength, size: 'max' },
    )
    .map(drawn =>
      drawn
        .sort((one, other) => one.hours - other.hours)
        .map(({ hours, ...reading }) => ({
          ...reading,
          type,
          value2: 80,
          takenAt: daysAgo(hours / 24),
        })),
    );
const isQueued = reading => reading.isQueued;
const isSaved = reading => !reading.isQueued;

test('days later and with queued readings, a saved pressure result is what the server would give', () => {
  const targets = { systolic: 135, diastolic: 85 };
  checkProperty(
    partlyQueued('bp', { mostDays: 7, maxLength: 100 }),
    fc.nat(8),
    (readings, days) => {
      const saved = { ...bpResult(readings.filter(isSaved), targets), targets };
      // The times of unlisted readings are not known, so only a result that lists all can age exactly.
      const daysLater = saved.count > LISTED_READINGS ? 0 : days;
      assert.deepEqual(
        bpResultWith(saved, readings.filter(isQueued), Date.parse(daysAgo(-daysLater))),
        bpResult(
          readings.filter(({ takenAt }) => takenAt >= daysAgo(7 - daysLater)),
          targets,
        ),
      );
    },
  );
});

test('with queued readings, a saved kidney result is what the server would give', () => {
  checkProperty(partlyQueued('egfr', { mostDays: 2000, maxLength: 90 }), readings => {
    const saved = kidneyResult(readings.filter(isSaved), null, 'UTC');
    const outline = ({ status, count, slopePerYear }) => ({ status, count, slopePerYear });
    assert.deepEqual(
      outline(kidneyResultWith(saved, readings.filter(isQueued), 'UTC')),
      outline(kidneyResult(readings, null, 'UTC')),
    );
  });
  const acr = { type: 'acr', value1: 30, unit: 'mg/g', takenAt: daysAgo(0) };
  assert.equal(kidneyResultWith(kidney([[9, 80]]), [acr], 'UTC').status, 'discuss');
});
