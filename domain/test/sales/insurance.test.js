import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { insuredLines } from '../../src/insurance/insuredLines.js';
import { splitSale } from '../../src/insurance/splitSale.js';
import { placesOf, sumOf, toMoney } from '../../src/money.js';
import { priceRefund, returnableOf } from '../../src/sales/priceRefund.js';
import { priceSale } from '../../src/sales/priceSale.js';
import { paidIn, settle } from '../../src/sales/settle.js';
import { isInsurer, shareRefund } from '../../src/sales/shareRefund.js';
import { checkProperty } from '../support/checkProperty.js';

const today = '2027-01-10';

test('a percent or a co-pay splits what is covered, up to the cover’s last day', () => {
  const lines = [
    { productId: 'cream', total: '100.00' },
    { productId: 'pen', total: '395.00' },
  ];
  const split = (cover, uncovered) =>
    Object.values(splitSale({ lines, cover, uncovered, today }, 'USD'));

  assert.deepEqual(split({ percent: '80', endsOn: today }), ['396.00', '99.00']);
  assert.deepEqual(split({ percent: '80' }, ['cream']), ['316.00', '179.00']);
  assert.deepEqual(split({ copay: '10.00' }, ['cream']), ['385.00', '110.00']);
  assert.deepEqual(split({ copay: '0.00' }), ['495.00', '0.00']);
  assert.deepEqual(split({ copay: '150.00' }, ['pen']), ['0.00', '495.00']);
  assert.deepEqual(split({ percent: '80', endsOn: '2027-01-09' }), ['0.00', '495.00']);
  assert.deepEqual(split({ copay: '10.00', insurerArchived: true }), ['0.00', '495.00']);
});

for (const currency of ['UGX', 'USD', 'KWD']) {
  const coin = Big(10).pow(-placesOf(currency));
  const money = fc.oneof(fc.nat(9), fc.nat(5e5)).map(coins => toMoney(coin.times(coins), currency));
  const anyCover = fc.oneof(
    fc.record({ percent: fc.integer({ min: 1, max: 1000 }).map(tenths => String(tenths / 10)) }),
    fc.record({ copay: money }),
  );
  const anyLines = fc
    .array(
      fc.record({ unitPrice: money, qty: fc.integer({ min: 1, max: 5 }), isLeftOut: fc.boolean() }),
      { minLength: 1, maxLength: 4 },
    )
    .map(lines =>
      lines.map((line, index) => ({
        ...line,
        productId: `p${index}`,
        looseQty: 0,
        packSize: 28,
        taxRate: '5',
      })),
    );

  const sell = (cart, cover, discountPercent) => {
    const { lines, ...totals } = priceSale({ lines: cart, discountPercent }, currency);
    const uncovered = lines.filter(line => line.isLeftOut).map(line => line.productId);
    const { insurer, patient } = splitSale({ lines, cover, uncovered, today }, currency);
    const items = insuredLines({ lines, amount: insurer, uncovered }, currency);

    assert.ok(Big(insurer).plus(patient).eq(totals.total));
    assert.ok(sumOf(items.map(item => item.insured)).eq(insurer));
    assert.ok(
      items.every(
        item => Big(item.insured).gte(0) && Big(item.insured).lte(item.isLeftOut ? 0 : item.total),
      ),
    );
    const tendered = [
      { method: 'insurance', amount: insurer },
      { method: 'cash', amount: patient },
    ];
    return { ...totals, ...settle(totals.total, tendered, currency), items, refunds: [] };
  };

  test(`each line goes back to insurer and patient as it was split, in any order, in ${currency}`, () => {
    const picks = fc.infiniteStream(fc.nat());
    checkProperty(anyLines, anyCover, fc.nat(40), picks, (cart, cover, discountPercent, order) => {
      const sale = sell(cart, cover, discountPercent);
      for (let left = returnableOf(sale); left.length > 0; left = returnableOf(sale)) {
        const { productId } = left[order.next().value % left.length];
        const priced = priceRefund(sale, [{ productId, qty: 1 }], currency);
        const { payments } = shareRefund(sale, priced, currency);
        assert.ok(paidIn(payments).eq(priced.total));
        sale.refunds.push({ ...priced, payments });
      }

      for (const { productId, insured } of sale.items) {
        const refunds = sale.refunds.filter(({ lines }) => lines[0].productId === productId);
        assert.ok(
          paidIn(refunds.flatMap(({ payments }) => payments).filter(isInsurer)).eq(insured),
        );
      }
    });
  });
}
