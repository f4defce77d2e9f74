import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shownCount } from '../../src/followUp/programFigures.js';
import { programFindings } from '../../src/followUp/programFindings.js';
import { openReasons } from '../../src/followUp/reasons.js';
import { newestFirst } from '../../src/health/thresholds.js';
import { PROGRAMS } from '../../src/programs/programs.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const NOW = Date.parse('2027-03-10T12:00Z');

const reading = (type, daysAgo, value1, value2) => ({
  ...{ id: `${daysAgo}`, type, value1, value2 },
  takenAt: new Date(NOW - daysAgo * DAY_MS),
});

const enrolled = (program, readings, joinedAgo = 1) => ({
  program,
  targets: PROGRAMS[program].targets,
  readings: newestFirst(readings),
  days: [],
  startedAt: NOW - joinedAgo * DAY_MS,
  timeZone: 'America/New_York',
});

const reasonsOf = (...details) =>
  programFindings(enrolled(...details), NOW).reasons.map(({ reason }) => reason);

test('an urgent reading stays a reason for a week, whatever follows it', () => {
  const calm = [0, 1, 2, 3, 4].map(days => reading('bp', days, 110, 70));
  assert.deepEqual(reasonsOf('bp', [...calm, reading('bp', 6, 180, 90)]), ['urgent_reading']);
  assert.deepEqual(reasonsOf('bp', [...calm, reading('bp', 8, 180, 90)]), []);
});

test('a falling eGFR is a kidney flag, and a steady one is not', () => {
  const egfrs = latest => [reading('egfr', 365, 70), reading('egfr', 0, latest)];
  assert.deepEqual(reasonsOf('kidney', egfrs(60)), ['kidney_flag']);
  assert.deepEqual(reasonsOf('kidney', egfrs(68)), []);
});

test('a reading is overdue after 14 days, and a kidney test after 120', () => {
  assert.deepEqual(reasonsOf('bp', [], 13), []);
  assert.deepEqual(reasonsOf('workout', [], 14), ['no_reading']);
  assert.deepEqual(reasonsOf('bp', [reading('bp', 14, 120, 70)]), ['no_reading']);
  assert.deepEqual(reasonsOf('kidney', [reading('egfr', 119, 70)]), []);
  assert.deepEqual(reasonsOf('kidney', [reading('egfr', 120, 70)]), ['no_reading']);
});

test('what readings say does not change before their next check is due', () => {
  const pressure = fc
    .tuple(fc.nat(400), fc.integer({ min: 100, max: 195 }))
    .map(([hours, systolic]) => reading('bp', hours / 24, systolic, 70));
  checkProperty(fc.array(pressure, { maxLength: 6 }), fc.nat(500), (readings, hours) => {
    const at = now => programFindings(enrolled('bp', readings), now);
    const { dueAt } = openReasons([at(NOW)], [], NOW);
    const later = Math.min(NOW + hours * HOUR_MS, (dueAt ?? Infinity) - 1);
    assert.deepEqual(at(later), at(NOW));
  });
});

test('no count below five shows, and no difference below five', () => {
  assert.deepEqual([0, 4, 5, 9, 10, 253].map(shownCount), [null, null, 5, 5, 10, 250]);
});
