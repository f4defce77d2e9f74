import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ageOn } from '../src/ageOn.js';

test('a person is a year older from their birthday on', () => {
  assert.equal(ageOn('2027-06-14', '1960-06-15'), 66);
  assert.equal(ageOn('2027-06-15', '1960-06-15'), 67);
});

test('someone born on 29 February is a year older on 1 March of other years', () => {
  assert.equal(ageOn('2027-02-28', '2000-02-29'), 26);
  assert.equal(ageOn('2027-03-01', '2000-02-29'), 27);
});

test('a baby born where it is already tomorrow is 0', () => {
  assert.equal(ageOn('2027-01-08', '2027-01-09'), 0);
});
