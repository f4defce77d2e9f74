import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findUnfinishedSupply, isStillTaken } from '../../src/safety/supplies.js';
import { addDays } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const TODAY = '2028-03-15';

const supplyOf = (daysAgo, daysSupply) => ({
  on: addDays(TODAY, -daysAgo),
  units: 28,
  item: daysSupply && { id: 'item', units: 28, daysSupply },
});

const days = fc.integer({ min: 1, max: 120 });

test('a repeat is early exactly until three quarters of the days have passed', () =>
  checkProperty(days, days, (daysAgo, daysSupply) => {
    const early = findUnfinishedSupply({}, [supplyOf(daysAgo, daysSupply)], TODAY);
    assert.equal(Boolean(early), daysAgo * 4 < daysSupply * 3);
    assert.ok(!early || early.dueOn > TODAY);
  }));

test('a supply counts for all of its days, and never for more than 30 beyond them', () =>
  checkProperty(days, days, (daysAgo, daysSupply) => {
    const isTaken = isStillTaken({}, [supplyOf(daysAgo, daysSupply)], TODAY);
    assert.ok(isTaken ? daysAgo < daysSupply + 30 : daysAgo > daysSupply);
  }));

test('supplies that were collected together last one after the other', () => {
  const supply = supplyOf(80, 28);
  assert.equal(isStillTaken({}, [supply], TODAY), false);
  assert.equal(isStillTaken({}, [supply, supply, supply], TODAY), true);
});

test('a small pack from the counter counts for 30 days', () => {
  assert.equal(isStillTaken({}, [supplyOf(29)], TODAY), true);
  assert.equal(isStillTaken({}, [supplyOf(30)], TODAY), false);
});
