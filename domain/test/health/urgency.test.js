import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '../../src/format.js';
import { MEASUREMENTS } from '../../src/health/measurementTypes.js';
import { readingWords } from '../../src/health/readingWords.js';
import { outOfRange } from '../../src/health/thresholds.js';
import { comesFirst, hasPassed, isUrgent, urgentAmong } from '../../src/health/urgency.js';
import { HOUR_MS } from '../../src/time.js';

const NOW = Date.parse('2027-06-10T12:00:00Z');

const hoursAgo = hours => new Date(NOW - hours * HOUR_MS).toISOString();
const read = (type, value1, more) => ({
  type,
  value1,
  unit: MEASUREMENTS[type].unit,
  takenAt: hoursAgo(0),
  ...more,
});
const bp = (value1, value2, hours = 0) => read('bp', value1, { value2, takenAt: hoursAgo(hours) });
const glucose = (value1, hours = 0) => read('glucose', value1, { takenAt: hoursAgo(hours) });

test('180/80 and 170/120 are urgent, and 179/119 is not', () => {
  const readings = [bp(180, 80), bp(170, 120), bp(179, 119), read('weight', 190)];
  assert.deepEqual(readings.map(isUrgent), [true, true, false, false]);
  assert.deepEqual(readings.map(comesFirst), [true, true, false, false]);
});

test('glucose meets each threshold at the guideline’s number for its own unit', () => {
  const ladders = {
    'mmol/L': [2.9, 3, 3.8, 3.9, 13.9, 14, 16.6, 16.7],
    'mg/dL': [53, 54, 69, 70, 250, 251, 299, 300],
  };
  const gradeOf = reading =>
    (isUrgent(reading) && 'urgent') || (comesFirst(reading) && 'first') || outOfRange(reading);

  for (const [unit, values] of Object.entries(ladders)) {
    assert.deepEqual(
      values.map(value => gradeOf(read('glucose', value, { unit }))),
      ['urgent', 'first', 'first', null, null, 'high', 'high', 'first'],
    );
  }
});

test('a health store’s glucose record, which names no unit, is judged in mmol/L', () => {
  assert.equal(isUrgent({ type: 'glucose', value1: 0.3 }), true);
  assert.equal(outOfRange({ type: 'glucose', value1: 60 }), 'high');
});

test('a reading is urgent for 24 hours from when it was taken or entered, even after a calmer one', () => {
  for (const reading of [bp(190, 100, 23), { ...bp(190, 100, 49), recordedAt: hoursAgo(23) }]) {
    assert.deepEqual(urgentAmong([bp(125, 80), reading], NOW), [reading]);
    assert.deepEqual(urgentAmong([bp(125, 80), reading], NOW + HOUR_MS), []);
  }
});

test('a low has passed after a day or a reading that is not low, and a high pressure only after a week', () => {
  const passed = (reading, latest) => hasPassed(reading, latest, NOW);

  assert.equal(passed(glucose(2.4, 1)), false);
  assert.equal(passed(glucose(2.4, 1), glucose(3.4)), false);
  assert.equal(passed(glucose(2.4, 1), glucose(5.5, 2)), false);
  assert.equal(passed(glucose(2.4, 1), glucose(5.5)), true);
  assert.equal(passed(glucose(2.4, 26)), true);
  assert.equal(passed(bp(200, 125, 26), bp(125, 80)), false);
  assert.equal(passed(bp(200, 125, 7 * 24)), true);
});

test('a reading shows more decimals only where rounding would put it across a threshold', () => {
  const { value } = readingWords({ format: createFormat({ language: 'en' }), profile: {} });
  const shown = [
    [glucose(2.96), '2.96'],
    [glucose(3.87), '3.87'],
    [glucose(5.87), '5.9'],
    [read('glucose', 70, { unit: 'mg/dL' }), '3.9'],
    [read('egfr', 59.96), '59.96'],
    [read('acr', 29.96), '29.96'],
    [bp(139.6, 80.4), '139.6/80'],
    [bp(139.6, 95), '140/95'],
  ];
  shown.forEach(([reading, text]) => assert.equal(value(reading), text));
});
