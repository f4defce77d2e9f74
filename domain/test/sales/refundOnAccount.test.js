import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { onAccountIn } from '../../src/balances/debtsOf.js';
import { placesOf, SALE_METHODS, toMoney } from '../../src/money.js';
import { paidIn, settle } from '../../src/sales/settle.js';
import { isInsurer, shareRefund } from '../../src/sales/shareRefund.js';
import { checkProperty } from '../support/checkProperty.js';

const coins = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 5e6 }));
const others = fc.array(fc.tuple(fc.constantFrom(...SALE_METHODS), coins), { maxLength: 4 });
const steps = fc.array(
  fc.record({ repaid: fc.nat(100), returned: fc.nat(100), inCash: fc.boolean() }),
  { maxLength: 4 },
);

for (const currency of ['UGX', 'USD', 'KWD']) {
  const coin = Big(10).pow(-placesOf(currency));
  const percentOf = (amount, percent) => toMoney(amount.times(percent).div(100), currency);

  test(`in ${currency}, refunds between repayments pay nothing out while there is a debt, and end with none`, () => {
    checkProperty(coins, others, steps, (owed, rest, history) => {
      const tendered = [['account', owed], ...rest].map(([method, count]) => ({
        method,
        amount: coin.times(count),
      }));
      const total = paidIn(tendered);
      const sale = { ...settle(total, tendered, currency), total, refunds: [] };
      let [debt, left] = [onAccountIn(tendered), total];

      for (const { repaid, returned, inCash } of [...history, { repaid: 0, returned: 100 }]) {
        debt = debt.minus(percentOf(debt, repaid));
        const asked = { total: percentOf(left, returned), inCash };
        const { payments } = shareRefund({ ...sale, debt }, asked, currency);
        const offDebt = onAccountIn(payments);
        const paidOut = paidIn(payments.filter(share => !isInsurer(share))).minus(offDebt);
        [debt, left] = [debt.minus(offDebt), left.minus(asked.total)];
        sale.refunds.push({ payments });

        assert.ok(paidIn(payments).eq(asked.total));
        assert.ok(debt.eq(0) || (debt.gt(0) && paidOut.eq(0)));
      }
      assert.ok(debt.eq(0));
    });
  });
}
