import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '../../src/format.js';
import { LANGUAGES } from '../../src/languages.js';
import { birthDatesOf } from '../../src/patients/birthDates.js';
import { addDays } from '../../src/time.js';

const TODAY = '2027-01-08';

test('a typed birth date gives every date that it can mean, and none in the future', () => {
  for (const [typed, ...dates] of [
    ['3/4/49', '1949-04-03', '1949-03-04'],
    ['23.04.61', '1961-04-23'],
    ['23/04/25', '2025-04-23', '1925-04-23'],
    ['23/04/27', '1927-04-23'],
    ['19610423', '1961-04-23'],
    ['1er août 1961', '1961-08-01'],
    ['29/02/1961'],
    ['23/04/196'],
    ['23/04/2030'],
    ['April 1961'],
  ]) {
    assert.deepEqual(birthDatesOf(typed, TODAY), dates, typed);
  }
});

test('a date as the app writes it reads back as that date alone', () => {
  for (const language of LANGUAGES) {
    const format = createFormat({ language });
    for (let date = '1900-01-01'; date <= TODAY; date = addDays(date, 97)) {
      assert.deepEqual(birthDatesOf(format.date(date), TODAY), [date]);
    }
  }
});
