import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { createFormat } from '../../src/format.js';
import { LANGUAGES } from '../../src/languages.js';
import { placesOf } from '../../src/money.js';
import { toPlainNumber, toTypedNumber } from '../../src/numbers/typedNumbers.js';
import { amount, number, quantity } from '../../src/schemas/fields.js';
import { checkProperty } from '../support/checkProperty.js';

/** What a form makes of a typed amount: its value, or the values that its refusal names. */
const read = (typed, language, places = 2) => {
  const { data, error } = amount.safeParse(toPlainNumber(typed, { language, places }));
  return data ?? error.issues[0].params.values ?? 'refused';
};

test('a number is read as the app prints it in that language', () => {
  assert.deepEqual(
    ['1,200', '1,234.50', '1.125', '12,345,678'].map(typed => read(typed, 'en')),
    ['1200', '1234.5', '1.125', '12345678'],
  );
  assert.deepEqual(
    ['1 200', '1\u00a0234,50', '1,125', '12\u202f345'].map(typed => read(typed, 'fr')),
    ['1200', '1234.5', '1.125', '12345'],
  );
  assert.deepEqual([read('1.200', 'en', 3), read('1,200', 'fr', 3)], ['1.2', '1.2']);
});

test('a number with one reading has it in every language', () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(
      ['38,5', '38.5', '.25', '0,125', '1.234,50', ' 7 '].map(typed => read(typed, language)),
      ['38.5', '38.5', '0.25', '0.125', '1234.5', '7'],
    );
    for (const typed of ['1e3', '1,2,3', '1.2.3', '12 34', ',', '-5']) {
      assert.equal(read(typed, language), 'refused', typed);
    }
  }
});

test('what the app would print for neither reading is refused, naming both', () => {
  assert.deepEqual(read('25.000', 'en', 0), { thousands: '25000', decimals: '25' });
  assert.deepEqual(read('25,000', 'fr', 0), { thousands: '25000', decimals: '25' });
  assert.deepEqual(read('1.125', 'fr'), { thousands: '1125', decimals: '1.125' });
});

test('a schema, which knows no language, never reads "1,200" as 1.2', () => {
  for (const schema of [amount, number(0, 9999), quantity]) {
    assert.deepEqual(
      schema.safeParse(' 1,200').error.issues.map(issue => issue.params.values),
      [{ thousands: '1200', decimals: '1.2' }],
    );
  }
  assert.equal(quantity.safeParse('1,000').success, false);
  assert.equal(amount.parse('1.200'), '1.2');
});

test('every amount and number that the app prints or offers to edit reads back as itself', () =>
  checkProperty(
    fc.oneof(
      fc.nat(1e6),
      fc.nat(1e9),
      fc.nat(999).map(round => round * 1000),
    ),
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom('XOF', 'USD', 'KWD'),
    (minorUnits, language, currency) => {
      const places = placesOf(currency);
      const value = Big(minorUnits).div(10 ** places);
      const format = createFormat({ language, currency });
      const printed = [
        format.money(value).match(/\d(.*\d)?/)[0],
        format.number(value, places),
        toTypedNumber(value.toFixed(places), language),
      ];
      for (const text of printed) {
        assert.equal(read(text, language, places), value.toFixed());
      }
    },
  ));

test('an amount is offered with its currency’s places, and loses no finer ones', () => {
  assert.deepEqual(
    ['1.3', '1.3000', '1.2345', 7, '', '1x'].map(plain => toTypedNumber(plain, 'fr', 2)),
    ['1,30', '1,30', '1,2345', '7,00', '', '1x'],
  );
});
