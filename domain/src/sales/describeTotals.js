import Big from 'big.js';
import { sumOf } from '../money.js';
import { roundCash, roundedTotalOf } from './cashRounding.js';

/** The `{label, value}` row for what rounding the cash added, in a list that is empty if it added nothing. */
export const describeRounding = (rounding, { t, format }) => {
  const amount = Big(rounding ?? 0);
  const value = `${amount.lt(0) ? '−' : '+'}${format.money(amount.abs())}`;
  return amount.eq(0) ? [] : [{ label: t('pricing.rounding'), value }];
};

/** "Rounded from $2.48", in a list that is empty for a refund that was not rounded. */
export const roundingNotes = ({ total, rounding }, { t, format }) =>
  Number(rounding) ? [t('pricing.roundedFrom', { amount: format.money(total) })] : [];

/** "$7.40 in cash", for a `{total, cashRounding, currency}` that cash would round. */
export const describeCashTotal = ({ total, cashRounding, currency }, { t, format }) => {
  const rounded = roundCash(total, cashRounding);
  return rounded.eq(total)
    ? undefined
    : t('pricing.inCash', { amount: format.money(rounded, currency) });
};

/** Whether a total holds tax that its lines' prices do not show. */
export const hasAddedTax = ({ pricesIncludeTax = true, tax }) =>
  !pricesIncludeTax && Number(tax) > 0;

/** "$14.97 + $1.33 tax", for such a total. */
export const describeAddedTax = (totals, { t, format }) => {
  const [subtotal, tax] = [totals.subtotal, totals.tax].map(sum =>
    format.money(sum, totals.currency),
  );
  return hasAddedTax(totals) ? t('pricing.withAddedTax', { subtotal, tax }) : undefined;
};

/** A receipt's rows from its subtotal to what was paid. */
export const describeTotals = (sale, { t, format }) => {
  const row = (key, amount, values) => ({ label: t(key, values), value: format.money(amount) });
  const rates = [...new Set(sale.items.map(item => Number(item.taxRate)))].filter(rate => rate > 0);
  const taxAt = rate =>
    sumOf(sale.items.filter(item => Number(item.taxRate) === rate).map(item => item.tax));
  const taxRows = key =>
    rates.map(rate => row(key, taxAt(rate), { rate: format.percent(rate / 100, 4) }));

  const { pricesIncludeTax = true } = sale;
  const steps = [
    ...(Number(sale.discount) > 0
      ? [{ label: t('sales.receipt.discount'), value: `−${format.money(sale.discount)}` }]
      : []),
    ...(pricesIncludeTax ? [] : taxRows('pricing.taxAt')),
  ];
  const rounding = describeRounding(sale.rounding, { t, format });

  return [
    ...(steps.length > 0 ? [row('sales.receipt.subtotal', sale.subtotal), ...steps] : []),
    { ...row('sales.receipt.total', sale.total), strong: true },
    ...(pricesIncludeTax ? taxRows('sales.receipt.tax') : []),
    ...(rounding.length > 0
      ? [...rounding, row('pricing.roundedTotal', roundedTotalOf(sale))]
      : []),
  ];
};
