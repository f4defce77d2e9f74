import Big from 'big.js';
import { addToRunningTotals } from './queries.js';

// Finance and the reports read these totals, so that they never have to add up the sales.

const negative = amount => Big(amount).neg().toFixed();

export const addSaleToTotals = (sale, items, payments) =>
  addToRunningTotals(sale, {
    saleCount: 1,
    discount: sale.discount,
    rounding: sale.rounding,
    lines: items,
    payments: payments.map(({ method, amount }) => ({ method, taken: amount, refunded: 0 })),
  });

export const addRefundToTotals = (refund, lines, payments) =>
  addToRunningTotals(refund, {
    refunded: refund.total,
    rounding: negative(refund.rounding),
    lines: lines.map(({ productId, qty, looseQty, taxRate, total, tax, cost }) => ({
      productId,
      taxRate,
      qty: -qty,
      looseQty: -looseQty,
      total: negative(total),
      tax: negative(tax),
      cost: negative(cost),
    })),
    payments: payments.map(({ method, amount }) => ({ method, taken: 0, refunded: amount })),
  });
