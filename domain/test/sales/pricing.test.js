import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { placesOf, sumOf, toMoney } from '../../src/money.js';
import { totalOf } from '../../src/orders/suppliedLines.js';
import { dueBy, settleBill, smallestCoins } from '../../src/sales/cashRounding.js';
import { payBack } from '../../src/sales/payBack.js';
import { priceRefund, returnableOf } from '../../src/sales/priceRefund.js';
import { priceSale } from '../../src/sales/priceSale.js';
import { paidIn } from '../../src/sales/settle.js';
import { paymentFormSchema } from '../../src/schemas/till.js';
import { checkProperty } from '../support/checkProperty.js';

const cash = amount => ({ method: 'cash', amount });
const card = amount => ({ method: 'card', amount });
const paidBy = (method, payments) => paidIn(payments.filter(one => one.method === method));

const settled = (total, ...tendered) => {
  const { payments, rounding, change } = settleBill(
    { total, cashRounding: '0.05' },
    tendered,
    'CAD',
  );
  return [payments.map(({ method, amount }) => `${method} ${amount}`).join(', '), rounding, change];
};

test('CAD 7.42 is 7.40 in cash, with 0.02 booked as rounding, and 7.42 by card', () => {
  assert.deepEqual(settled('7.42', cash('10')), ['cash 7.40', '-0.02', '2.60']);
  assert.deepEqual(settled('7.42', cash('7.40')), ['cash 7.40', '-0.02', '0.00']);
  assert.deepEqual(settled('7.42', card('7.42')), ['card 7.42', '0.00', '0.00']);
});

test('a split rounds only what is left to cash', () => {
  assert.deepEqual(settled('7.42', card('5.04'), cash('5')), [
    'card 5.04, cash 2.40',
    '0.02',
    '2.60',
  ]);
  assert.deepEqual(settled('7.42', cash('5'), card('2.42')), [
    'cash 5.00, card 2.42',
    '0.00',
    '0.00',
  ]);
  assert.deepEqual(settled('7.42', card('7.40'), cash('0')), [
    'card 7.40, cash 0.00',
    '-0.02',
    '0.00',
  ]);
  assert.throws(() => settled('7.42', card('7.40')), { code: 'sales.underpaid' });
  assert.throws(() => settled('7.43', card('7.45'), cash('0')), { code: 'sales.overpaid' });
});

test('the unrounded total in cash is enough, and a cent less is not', () => {
  assert.deepEqual(settled('7.43', cash('7.43')), ['cash 7.45', '0.02', '0.00']);
  assert.deepEqual(settled('7.42', cash('7.42')), ['cash 7.40', '-0.02', '0.02']);
  assert.throws(() => settled('7.43', cash('7.42')), { code: 'sales.underpaid' });
});

test('a part payment in cash is typed in whole coins', () => {
  const schema = paymentFormSchema('7.42', 'CAD', { cashRounding: '0.05', owedInCash: '7.40' });
  assert.deepEqual(
    [cash('5.03'), cash('5.05'), card('5.03'), cash('7.42')].map(
      one => schema.safeParse(one).success,
    ),
    [false, true, true, true],
  );
});

test('3 × 4.99 without tax, at 8.875%, is 14.97 + 1.33 = 16.30 in a cart and an order', () => {
  const basket = {
    lines: [{ qty: 3, unitPrice: '4.99', taxRate: '8.875' }],
    pricesIncludeTax: false,
  };
  const { subtotal, tax, total } = priceSale(basket, 'USD');
  assert.deepEqual([subtotal, tax, total], ['14.97', '1.33', '16.30']);
  assert.equal(totalOf({ ...basket, currency: 'USD' }), '16.30');
  assert.equal(priceSale({ ...basket, discount: '4.97' }, 'USD').total, '10.89');
});

const RATES = ['0', '5', '8.875', '20'];

const anyBill = currency =>
  fc
    .record({
      lines: fc.array(
        fc.record({
          qty: fc.integer({ min: 1, max: 4 }),
          unitPrice: fc
            .nat(3000)
            .map(units => toMoney(Big(units).div(10 ** placesOf(currency)), currency)),
          taxRate: fc.constantFrom(...RATES),
        }),
        { minLength: 1, maxLength: 4 },
      ),
      discountPercent: fc.constantFrom('0', '5', '33', '100'),
      pricesIncludeTax: fc.boolean(),
      cashRounding: fc.constantFrom(null, ...smallestCoins(currency).slice(0, 5)),
    })
    .map(({ lines, ...terms }) =>
      priceSale(
        {
          ...terms,
          lines: lines.map((line, productId) => ({ ...line, productId, packSize: 1, looseQty: 0 })),
        },
        currency,
      ),
    );

/** A sale whose insurer and card pay so many percent, and whose rest is paid in cash as the till asks. */
const anySale = currency =>
  fc
    .tuple(anyBill(currency), fc.constantFrom(0, 0, 80), fc.constantFrom(0, 0, 37, 99, 100))
    .map(([bill, cover, byCard]) => {
      const insured = toMoney(Big(bill.total).times(cover).div(100), currency);
      const others = [
        { method: 'insurance', amount: insured },
        card(toMoney(Big(bill.total).minus(insured).times(byCard).div(100), currency)),
      ];
      const tendered = [...others, cash(dueBy('cash', bill, others))];
      return { ...bill, ...settleBill(bill, tendered, currency), items: bill.lines, refunds: [] };
    });

/** Takes a sale back one pack at a time, and gives it with its refunds. */
const refundInParts = (sale, currency, isInCash) => {
  const [next] = returnableOf(sale);
  if (!next) {
    return sale;
  }
  const priced = priceRefund(sale, [{ ...next, qty: 1 }], currency);
  const paid = payBack(sale, { ...priced, inCash: isInCash(sale.refunds.length) }, currency);
  return refundInParts(
    { ...sale, refunds: [...sale.refunds, { ...priced, ...paid }] },
    currency,
    isInCash,
  );
};

const assertAddsUp = ({ total, rounding, payments }, coin) => {
  assert.ok(paidIn(payments).eq(Big(total).plus(rounding)));
  assert.ok(coin ? paidBy('cash', payments).mod(coin).eq(0) : Big(rounding).eq(0));
};

/** All that was paid has come back, but for less than a coin. */
const assertPaidBack = (sale, refunds) => {
  refunds.forEach(refund => assertAddsUp(refund, sale.cashRounding));
  const kept = paidIn(sale.payments).minus(paidIn(refunds.flatMap(refund => refund.payments)));
  assert.ok(kept.eq(0) || (kept.gt(0) && kept.lt(sale.cashRounding)));
};

for (const currency of ['UGX', 'CAD', 'TND']) {
  test(`${currency}: added tax is rounded once for each rate, and the lines add up`, () => {
    checkProperty(anyBill(currency), bill => {
      fc.pre(!bill.pricesIncludeTax);
      assert.ok(Big(bill.subtotal).minus(bill.discount).plus(bill.tax).eq(bill.total));
      for (const rate of RATES) {
        const lines = bill.lines.filter(line => line.taxRate === rate);
        const tax = sumOf(lines.map(line => line.tax));
        const net = sumOf(lines.map(line => line.total)).minus(tax);
        assert.ok(tax.eq(toMoney(net.times(rate).div(100), currency)));
      }
    });
  });

  test(`${currency}: what the till asks for settles a sale, within half a coin`, () => {
    checkProperty(anySale(currency), sale => {
      assertAddsUp(sale, sale.cashRounding);
      assert.equal(Number(sale.change), 0);
      assert.ok(
        Big(sale.rounding)
          .abs()
          .times(2)
          .lte(sale.cashRounding ?? 0),
      );
    });
  });

  test(`${currency}: part refunds give each method back exactly what it paid`, () => {
    checkProperty(anySale(currency), sale => {
      const { refunds } = refundInParts(sale, currency, () => false);
      refunds.forEach(refund => assertAddsUp(refund, sale.cashRounding));
      const paidBack = refunds.flatMap(refund => refund.payments);
      for (const method of ['cash', 'card', 'insurance']) {
        assert.ok(paidBy(method, paidBack).eq(paidBy(method, sale.payments)));
      }
    });
  });

  test(`${currency}: a sale on account, repaid or not, never gives back more than it took`, () => {
    checkProperty(anySale(currency), fc.boolean(), (sale, isRepaid) => {
      const payments = sale.payments.map(one =>
        one.method === 'card' ? { ...one, method: 'account' } : one,
      );
      const { refunds } = refundInParts(
        { ...sale, payments, debt: isRepaid ? '0' : sale.total },
        currency,
        () => false,
      );
      assertPaidBack(sale, refunds);
    });
  });

  test(`${currency}: with some parts in cash instead, never more comes back than was paid`, () => {
    checkProperty(anySale(currency), fc.array(fc.boolean()), (sale, inCash) => {
      const { refunds } = refundInParts(sale, currency, place => inCash[place]);
      assertPaidBack(sale, refunds);
    });
  });
}
