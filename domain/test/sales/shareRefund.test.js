import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { Refusal } from '../../src/errors.js';
import { PAYMENT_METHODS, placesOf, sumOf, toMoney } from '../../src/money.js';
import { settle } from '../../src/sales/settle.js';
import { isInsurer, refundableOf, shareRefund } from '../../src/sales/shareRefund.js';
import { checkProperty } from '../support/checkProperty.js';

const sum = (rows, field = 'amount') => sumOf(rows.map(row => row[field]));
const paidBack = sale => sale.refunds.flatMap(refund => refund.payments);
const backTo = (sale, index) => sum(paidBack(sale).filter(back => back.paymentIndex === index));
const customers = payments => sum(payments.filter(payment => !isInsurer(payment)));

for (const currency of ['UGX', 'USD', 'KWD']) {
  const coin = Big(10).pow(-placesOf(currency));
  const money = fc.oneof(fc.nat(9), fc.nat(5e6)).map(coins => toMoney(coin.times(coins), currency));
  const anyMethod = fc.constantFrom(...PAYMENT_METHODS);
  const tendered = fc.array(fc.record({ method: anyMethod, amount: money }), { maxLength: 6 });
  const stepsWith = fields =>
    fc.array(fc.record({ percent: fc.nat(100), ...fields }), { maxLength: 5 });

  const saleOf = payments => ({
    ...settle(sum(payments), payments, currency),
    total: sum(payments),
    refunds: [],
  });
  const partLeft = (sale, percent) =>
    toMoney(sale.total.minus(sum(paidBack(sale))).times(percent / 100), currency);

  /** Refunds a percent of what is left, and checks what holds for every refund. */
  const refund = (sale, { percent, ...choice }) => {
    const total = partLeft(sale, percent);
    const { payments } = shareRefund(sale, { total, ...choice }, currency);
    sale.refunds.push({ payments });

    assert.ok(sum(payments).eq(total));
    assert.ok(sum(refundableOf(sale, currency), 'left').eq(partLeft(sale, 100)));
    for (const { method, paymentIndex } of payments.filter(back => back.method !== 'cash')) {
      assert.equal(sale.payments[paymentIndex].method, method);
      assert.ok(backTo(sale, paymentIndex).lte(sale.payments[paymentIndex].amount));
    }
    assert.ok(customers(payments).eq(0) || customers(paidBack(sale)).lte(customers(sale.payments)));
  };

  test(`a refund is shared in proportion, and all of them repay each payment exactly, in ${currency}`, () => {
    checkProperty(tendered, stepsWith({}), (payments, steps) => {
      const sale = saleOf(payments);
      refund(sale, { percent: 50 });
      sale.payments.forEach(({ amount }, index) =>
        assert.ok(Big(amount).div(2).minus(backTo(sale, index)).abs().lte(coin)),
      );

      [...steps, { percent: 100 }].forEach(step => refund(sale, step));
      sale.payments.forEach(({ amount }, index) => assert.ok(backTo(sale, index).eq(amount)));
    });
  });

  test(`whatever is chosen, customer and insurer each get back just what they paid, in ${currency}`, () => {
    const choices = stepsWith({ method: fc.option(anyMethod, { freq: 2 }), inCash: fc.boolean() });
    checkProperty(tendered, choices, (payments, steps) => {
      const sale = saleOf(payments);
      for (const step of steps) {
        try {
          refund(sale, step);
        } catch (error) {
          assert.ok(step.method && error instanceof Refusal, error);
        }
      }
      refund(sale, { percent: 100 });
      assert.ok(customers(paidBack(sale)).eq(customers(sale.payments)));
    });
  });

  test(`after stored refunds that went the wrong way, the rest overpays nobody, in ${currency}`, () => {
    checkProperty(tendered, stepsWith({ method: anyMethod }), (payments, stored) => {
      const sale = saleOf(payments);
      for (const { percent, method } of stored) {
        const index = sale.payments.findIndex(payment => payment.method === method);
        const amount = partLeft(sale, percent);
        sale.refunds.push({
          payments: [{ method, amount, paymentIndex: index < 0 ? null : index }],
        });
      }
      [30, 100].forEach(percent => refund(sale, { percent }));
      assert.ok(sum(paidBack(sale)).eq(sale.total));
    });
  });
}
