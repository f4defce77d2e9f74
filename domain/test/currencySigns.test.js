import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from '../src/format.js';

const money = (language, ...amount) =>
  createFormat({ language })
    .money(...amount)
    .replaceAll('\u00a0', ' ');

test('an amount has its currency’s home sign, or its code where our font lacks the sign', () => {
  assert.equal(money('en', '-1234.5', 'USD'), '−$1,234.50');
  assert.equal(money('fr', '1234.5', 'USD'), '1 234,50 $');
  assert.equal(money('en', '1200', 'XOF'), 'F CFA 1,200');
  assert.equal(money('en', '2.4', 'NGN'), '₦2.40');
  assert.equal(money('en', '2.4', 'GHS'), 'GH₵2.40');
  assert.equal(money('fr', '2.4', 'INR'), '2,40 ₹');
  assert.equal(money('en', '2.4', 'RUB'), 'RUB 2.40');
  assert.equal(money('fr', '2.4', 'TND'), '2,400 TND');
});
