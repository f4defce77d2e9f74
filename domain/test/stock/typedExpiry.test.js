import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readExpiry } from '../../src/stock/readExpiry.js';
import { typedExpiry } from '../../src/stock/typedExpiry.js';
import { addDays } from '../../src/time.js';

test('an expiry is offered as a pack prints it', () => {
  assert.deepEqual(
    ['2028-06-30', '2028-06-15', '2028-06-05', '6/2'].map(text => typedExpiry(text, 'en')),
    ['06/2028', '15/06/2028', '5 JUN 2028', '6/2'],
  );
  assert.equal(typedExpiry('2029-08-07', 'fr'), '7 AOÛT 2029');
});

test('every day of a leap year reads back as itself alone', () => {
  for (let day = 0; day < 366; day += 1) {
    const date = addDays('2028-01-01', day);
    assert.deepEqual(readExpiry(typedExpiry(date, 'en')), [date]);
    assert.deepEqual(readExpiry(typedExpiry(date, 'fr')), [date]);
  }
});
