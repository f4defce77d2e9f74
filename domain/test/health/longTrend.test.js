import assert from 'node:assert/strict';
import { test } from 'node:test';
import { longTrendOf } from '../../src/health/longTrend.js';
import { addToDays } from '../../src/health/trends.js';

test('a year of steps has a point for each week from Monday, which is the average of its days’ totals', () => {
  const walks = ['01', '02', '02', '08'].map(day => ({
    type: 'steps',
    unit: 'steps',
    value1: 1000,
    takenAt: `2026-03-${day}T10:00Z`,
  }));
  const { step, points } = longTrendOf('steps', addToDays([], walks, 'UTC'), {
    from: '2025-04-01',
    to: '2026-03-31',
    unit: 'steps',
  });

  assert.deepEqual(
    [step, ...points.map(({ date, value1 }) => `${date} ${value1}`)],
    ['week', '2026-02-23 1000', '2026-03-02 1500'],
  );
});
