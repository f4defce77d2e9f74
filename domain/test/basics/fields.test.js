import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exactMoney, toMoney } from '../../src/money.js';
import { amount, number, optional, plainDate, text } from '../../src/schemas/fields.js';

test('typed numbers take a decimal comma and a leading point', () => {
  assert.deepEqual(
    ['38,5', '.25', ' 7 ', 3].map(typed => number(0, 100).parse(typed)),
    [38.5, 0.25, 7, 3],
  );
  assert.deepEqual(
    ['12,75', '.5', 8.7].map(typed => amount.parse(typed)),
    ['12.75', '0.5', '8.7'],
  );
});

test('what is not plainly an amount is refused', () => {
  for (const typed of ['', '-1', '1e3', '1,234.50', 'NaN', '0.00001', null, [1], 1e21]) {
    assert.equal(amount.safeParse(typed).success, false, String(typed));
  }
});

test('a cleared optional field is null, and text or dates that cannot be stored are refused', () => {
  assert.equal(optional(text()).parse('  '), null);
  assert.equal(text().parse('Zoë 💊'), 'Zoë 💊');
  assert.equal(text().safeParse('a\0b').success, false);
  assert.equal(plainDate.safeParse('2027-02-30').success, false);
});

test('money is rounded half up at the currency’s places, and an entered amount is never rounded', () => {
  assert.deepEqual(
    ['UGX', 'USD', 'KWD'].map(currency => toMoney('8.2655', currency)),
    ['8', '8.27', '8.266'],
  );
  assert.equal(exactMoney('8.2', 'USD'), '8.20');
  assert.throws(() => exactMoney('8.265', 'USD'), { code: 'validation.currencyPlaces' });
});
