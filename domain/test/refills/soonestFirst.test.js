import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soonestFirst } from '../../src/refills/soonestFirst.js';
import { medicineWith, utc } from '../support/medicines.js';

test('medicines come in the order in which more is needed, without stopped ones', () => {
  const medicines = [
    { name: 'uncounted', stockCount: null },
    { name: 'a course that has enough', stockCount: 2, endDate: '2027-05-11' },
    { name: 'a month left', stockCount: 30 },
    { name: 'stopped', stockCount: 0, active: false },
    { name: 'to discard', stockCount: 90, discardOn: '2027-05-14' },
    { name: 'three days left', stockCount: 3 },
  ].map(medicineWith);

  assert.deepEqual(
    soonestFirst(medicines, Date.parse(utc('05-10 07:00'))).map(medicine => medicine.name),
    ['three days left', 'to discard', 'a month left', 'uncounted', 'a course that has enough'],
  );
});
