import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { lengthOf, NAMED_PERIODS, periodBefore, wholeMonthsOf } from '../../src/finance/periods.js';
import { suggestedQty } from '../../src/procurement/suggestion.js';
import { addDays } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const periods = fc.tuple(fc.nat(1500), fc.nat(100)).map(([start, days]) => ({
  from: addDays('2026-01-01', start),
  to: addDays('2026-01-01', start + days),
}));

test('last month is the whole of it, in a leap year too', () => {
  assert.deepEqual(NAMED_PERIODS.lastMonth('2028-03-31'), { from: '2028-02-01', to: '2028-02-29' });
});

test('the period before is as long and ends the day before', () => {
  checkProperty(periods, period => {
    const before = periodBefore(period);
    assert.deepEqual([lengthOf(before), addDays(before.to, 1)], [lengthOf(period), period.from]);
  });
});

test('a day lies in a period’s whole months exactly when all of its month is in the period', () => {
  checkProperty(periods, fc.nat(), (period, pick) => {
    const date = addDays(period.from, pick % lengthOf(period));
    const day = DateTime.fromISO(date, { zone: 'utc' });
    const { start, end } = wholeMonthsOf(period);
    assert.equal(
      start <= date && date < end,
      period.from <= day.startOf('month').toISODate() &&
        day.endOf('month').toISODate() <= period.to,
    );
  });
});

test('a suggestion is the smallest multiple that covers the days', () => {
  const positive = max => fc.integer({ min: 1, max });
  const figures = fc.record({
    sold: fc.nat(5000),
    inStockDays: fc.integer({ min: 7, max: 90 }),
    sellable: fc.nat(300),
    onOrder: fc.nat(300),
    orderMultiple: positive(50),
  });

  checkProperty(figures, positive(365), (product, days) => {
    const qty = suggestedQty(product, days);
    const covers = units =>
      (units + product.sellable + product.onOrder) * product.inStockDays >= product.sold * days;
    assert.ok(qty % product.orderMultiple === 0 && covers(qty));
    assert.ok(qty === 0 || !covers(qty - product.orderMultiple));
  });
});
