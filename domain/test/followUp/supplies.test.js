import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysCovered, judgeCover, layOutSupplies } from '../../src/followUp/daysCovered.js';
import { coverOfMedicines } from '../../src/followUp/longTermMedicines.js';
import { openReasons } from '../../src/followUp/reasons.js';
import { supplyFindings } from '../../src/followUp/supplyFindings.js';
import { addDays, HOUR_MS } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const TODAY = '2027-03-01';
const CALENDAR = { today: TODAY, zone: 'UTC', now: Date.parse(`${TODAY}T12:00Z`) };

/** A paper for 28 days at a time, written on the day of its first supply. */
const paper = (collectedAgo, { daysLeft = 90, strength = '5 mg', ...item } = {}) => {
  const supplies = collectedAgo.map(days => ({ at: `${addDays(TODAY, -days)}T10:00Z`, units: 28 }));
  return {
    issuedOn: addDays(TODAY, -(collectedAgo[0] ?? 0)),
    validUntil: addDays(TODAY, daysLeft),
    items: [
      {
        ...{
          id: `${strength} ${collectedAgo}`,
          productId: strength,
          product: { name: 'Amlodipine', strength },
        },
        ...{ status: 'active', units: 28, daysSupply: 28, repeats: 5, waitingUnits: 0 },
        ...{ supplies, lastSuppliedAt: supplies.at(-1)?.at, ...item },
      },
    ],
  };
};

const reasonsOf = (...papers) =>
  supplyFindings(papers, CALENDAR).reasons.map(({ reason }) => reason);
const coverOf = (...papers) =>
  coverOfMedicines(papers, CALENDAR).map(({ covered, days }) => [covered, days]);

test('252 of 365 days are covered when each early supply starts as the last one ends', () => {
  const supplies = [
    ...['2035-12-13', '2036-01-18', '2036-12-21', '2037-01-05'].map(date => ({ date, days: 30 })),
    ...['01-23', '04-25', '08-08', '10-03', '11-29'].map(day => ({
      date: `2036-${day}`,
      days: 60,
    })),
  ].map(({ date, days }) => ({ at: `${date}T10:00Z`, units: days }));
  const [cover] = coverOfMedicines([paper([], { supplies })], { today: '2037-06-11', zone: 'UTC' });

  assert.deepEqual([cover.from, cover.covered, cover.days], ['2036-06-12', 252, 365]);
  assert.equal(judgeCover(cover).share, 0.69);
});

test('the days covered are those on which a cupboard holds a dose', () => {
  const day = fc.integer({ min: 0, max: 120 });
  const supply = fc.record({ on: day, days: fc.integer({ min: 1, max: 40 }) });
  checkProperty(fc.array(supply, { maxLength: 8 }), day, day, (supplies, first, length) => {
    let [doses, covered] = [0, 0];
    for (let today = 0; today <= first + length; today++) {
      doses += supplies.reduce((sum, { on, days }) => sum + (on === today ? days : 0), 0);
      covered += doses > 0 && today >= first ? 1 : 0;
      doses = Math.max(doses - 1, 0);
    }
    const laidOut = layOutSupplies(
      supplies.map(({ on, days }) => ({ date: addDays(TODAY, on), days })),
    );
    const period = { from: addDays(TODAY, first), to: addDays(TODAY, first + length) };
    assert.equal(daysCovered(laidOut, period).covered, covered);
  });
});

test('cover runs across a renewal, counts two strengths once, and ends when the medicine is stopped', () => {
  assert.deepEqual(coverOf(paper([9], { strength: '10 mg' }), paper([49])), [[38, 50]]);
  assert.deepEqual(coverOf(paper([49], { strength: '10 mg' }), paper([49])), [[28, 50]]);
  assert.deepEqual(coverOf(paper([99], { status: 'cancelled', cancelled: true })), [[28, 28]]);
  assert.deepEqual(coverOf(paper([500], { status: 'used_up' })), []);
  assert.deepEqual(coverOf(paper([9], { isCourse: true })), []);
});

test('a repeat is late three days after the medicine ran out, counting what was collected early', () => {
  assert.deepEqual(reasonsOf(paper([30])), []);
  assert.deepEqual(reasonsOf(paper([31])), ['late_repeat']);
  assert.deepEqual(reasonsOf(paper([50, 40])), []);
  assert.deepEqual(reasonsOf(paper([40]), paper([50])), []);
  assert.deepEqual(reasonsOf(paper([60], { regimen: { schedule: 'as_needed', steps: [] } })), []);
});

test('a prescription is ending in its last 14 days, and during its last repeat', () => {
  assert.deepEqual(reasonsOf(paper([5], { daysLeft: 15 })), []);
  assert.deepEqual(reasonsOf(paper([5], { daysLeft: 14 })), ['prescription_ending']);
  assert.deepEqual(reasonsOf(paper([5], { status: 'used_up' })), ['prescription_ending']);
});

test('a course, or a medicine that was renewed at any strength, is neither late nor ending', () => {
  const old = paper([60], { daysLeft: 5 });
  assert.deepEqual(reasonsOf(old), ['late_repeat', 'prescription_ending']);
  assert.deepEqual(reasonsOf(paper([60], { daysLeft: 5, isCourse: true })), []);
  assert.deepEqual(reasonsOf(paper([]), old), []);
  assert.deepEqual(reasonsOf(paper([2], { strength: '10 mg' }), old), []);
});

test('the reasons from a prescription do not change before their next check is due', () => {
  const days = fc.integer({ min: 0, max: 60 });
  const status = fc.constantFrom('active', 'used_up');
  checkProperty(days, days, status, fc.nat(1500), (ago, daysLeft, itemStatus, hours) => {
    const papers = [paper([ago], { daysLeft, status: itemStatus })];
    const at = now => openReasons([supplyFindings(papers, { now, zone: 'UTC' })], [], now);
    const { reasons, dueAt } = at(CALENDAR.now);
    const later = Math.min(CALENDAR.now + hours * HOUR_MS, (dueAt ?? Infinity) - 1);
    assert.deepEqual(at(later).reasons, reasons);
  });
});
