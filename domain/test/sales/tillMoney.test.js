import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { PAYMENT_METHODS } from '../../src/money.js';
import { discountOf } from '../../src/sales/discountOf.js';
import { overpaidBy, paidIn, settle, withoutOverpayment } from '../../src/sales/settle.js';
import { checkProperty } from '../support/checkProperty.js';

const line = (productId, unitPrice) => ({ productId, unitPrice, qty: 1 });
const amount = fc.integer({ min: 1, max: 9999 }).map(cents => Big(cents).div(100).toFixed(2));
const payment = fc.record({ method: fc.constantFrom(...PAYMENT_METHODS), amount });

test('an amount off lapses once it exceeds the subtotal or its items have all gone', () => {
  const given = { discount: '5', discountFor: ['zinc', 'monitor'] };
  const off = (...lines) => discountOf({ ...given, lines }, 'USD').discount;

  assert.equal(off(line('monitor', '5.00')), '5');
  assert.equal(off(line('zinc', '1.80'), line('iron', '9.00')), '5');
  assert.equal(off(line('zinc', '1.80')), undefined);
  assert.equal(off(line('iron', '9.00')), undefined);
});

test('a percent, and an amount that names no items, stay with the sale', () => {
  const lines = [line('iron', '9.00')];

  assert.equal(discountOf({ lines, discountPercent: '10' }, 'USD').discountPercent, '10');
  assert.equal(discountOf({ lines, discount: '5' }, 'USD').discount, '5');
});

test('after a total falls, paying back the overpayment and no more lets the sale settle', () => {
  checkProperty(fc.array(payment, { minLength: 1, maxLength: 5 }), amount, (payments, total) => {
    fc.pre(paidIn(payments).gte(total));
    const kept = withoutOverpayment(total, payments, 'USD');
    const { change } = settle(total, kept, 'USD');

    assert.ok(paidIn(payments).eq(overpaidBy(total, payments).plus(total).plus(change)));
  });
});
