import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { exactMoney, placesOf, sumOf, toMoney } from '../../src/money.js';
import { isOverLimit } from '../../src/sales/approvals.js';
import { priceRefund, returnableOf } from '../../src/sales/priceRefund.js';
import { grossOf, priceSale } from '../../src/sales/priceSale.js';
import { likelyNotes, settle, tenderedFor } from '../../src/sales/settle.js';
import { paymentFormSchema } from '../../src/schemas/till.js';
import { checkProperty } from '../support/checkProperty.js';

const assertAddsUp = (rows, field, whole) =>
  assert.equal(sumOf(rows.map(row => row[field])).toFixed(), Big(whole).toFixed());

for (const currency of ['UGX', 'USD', 'KWD']) {
  const coin = Big(10).pow(-placesOf(currency));
  const money = fc
    .oneof(fc.nat(9), fc.nat(5000000))
    .map(coins => toMoney(coin.times(coins), currency));
  const percent = fc.nat(10000).map(hundredths => Big(hundredths).div(100).toFixed());
  const line = fc.record({
    productId: fc.uuid(),
    unitPrice: money,
    qty: fc.integer({ min: 1, max: 12 }),
    looseQty: fc.oneof(fc.constant(0), fc.nat(40)),
    packSize: fc.integer({ min: 2, max: 100 }),
    loosePrice: fc.option(money, { freq: 2 }),
    taxRate: percent,
  });
  const carts = fc
    .tuple(
      fc.uniqueArray(line, { minLength: 1, selector: ({ productId }) => productId }),
      fc.oneof(fc.record({ discount: money }), fc.record({ discountPercent: percent })),
    )
    .map(([lines, reduction]) => ({ lines, ...reduction }));

  test(`lines, discounts and tax add up exactly in ${currency}`, () => {
    checkProperty(carts, cart => {
      const sale = priceSale(cart, currency);
      for (const field of ['discount', 'tax', 'total']) {
        assertAddsUp(sale.lines, field, sale[field]);
      }
      assert.ok(Big(sale.total).plus(sale.discount).eq(sale.subtotal));
      for (const { discount, tax, total, ...sold } of sale.lines) {
        const gross = Big(grossOf(sold, currency));
        const fairShare = gross.eq(0) ? gross : gross.times(sale.discount).div(sale.subtotal);
        assert.ok(gross.minus(discount).eq(exactMoney(total, currency)));
        assert.ok(fairShare.minus(discount).abs().lte(coin));
        assert.ok(Big(discount).gte(0) && Big(tax).gte(0) && Big(tax).lte(total));
      }
    });
  });

  test(`payments net of change add up to the total in ${currency}`, () => {
    checkProperty(money, money, money, money, (card, insurance, cash, extra) => {
      const total = sumOf([card, insurance, cash]);
      const tendered = [
        { method: 'cash', amount: cash },
        { method: 'card', amount: card },
        { method: 'insurance', amount: insurance },
        { method: 'cash', amount: extra },
      ];
      const settled = settle(total, tendered, currency);
      assert.equal(settled.change, extra);
      assertAddsUp(settled.payments, 'amount', total);
      assertAddsUp(tenderedFor(settled), 'amount', total.plus(extra));
    });
  });

  test(`refunds in any steps repay the sale and its tax exactly in ${currency}`, () => {
    checkProperty(carts, fc.infiniteStream(fc.integer({ min: 1, max: 5 })), (cart, steps) => {
      const { lines: items, total, tax } = priceSale(cart, currency);
      const sale = { items, refunds: [] };
      const next = () =>
        returnableOf(sale).map(({ productId, qty, looseQty }) => ({
          productId,
          qty: Math.min(qty, steps.next().value),
          looseQty: Math.min(looseQty, steps.next().value),
        }));
      for (let lines = next(); lines.length > 0; lines = next()) {
        sale.refunds.push(priceRefund(sale, lines, currency));
      }
      assertAddsUp(sale.refunds, 'total', total);
      assertAddsUp(sale.refunds, 'tax', tax);
      assert.ok(sale.refunds.every(refund => Big(refund.total).gte(0)));
    });
  });
}

test('a discount at the limit needs no approval, even where rounding makes it a little more', () => {
  assert.equal(
    isOverLimit({ subtotal: '0.06', discount: '0.01', discountPercent: '10' }, '10'),
    false,
  );
  assert.equal(isOverLimit({ subtotal: '100', discount: '10' }, '10'), false);
  assert.equal(
    isOverLimit({ subtotal: '100', discount: '10.01', discountPercent: '0' }, '10'),
    true,
  );
});

test('the till suggests round sums in any currency', () => {
  assert.deepEqual(likelyNotes('14.63', 'USD'), ['15.00', '20.00', '50.00', '100.00']);
  assert.deepEqual(likelyNotes('8500', 'UGX'), ['9000', '10000']);
  assert.deepEqual(likelyNotes('0.00', 'USD'), []);
});

test('the payment form reads a decimal comma, and refuses a barcode, a part of a cent and change from a card', () => {
  const enter = (method, amount) =>
    paymentFormSchema('14.63', 'USD').safeParse({ method, amount }).data?.amount;
  assert.equal(enter('cash', '20,5'), '20.5');
  for (const [method, amount] of [
    ['cash', '042100007770'],
    ['cash', '1.005'],
    ['cash', '0'],
    ['cash', 'ten'],
    ['card', '15'],
  ]) {
    assert.equal(enter(method, amount), undefined, amount);
  }
});
