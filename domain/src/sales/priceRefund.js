import { Refusal } from '../errors.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { difference, isNothing, quantitiesByProduct, quantityOf } from '../stock/quantity.js';
import { partOf } from './partOf.js';
import { exactGrossOf } from './priceSale.js';

const withReturns = ({ items, refunds }) => {
  const back = quantitiesByProduct(refunds.flatMap(refund => refund.lines));
  return items.map(item => {
    const returned = quantityOf(back.get(item.productId) ?? {});
    return { ...item, returned, left: difference(item, returned) };
  });
};

/** The `{productId, name, qty, looseQty}` lines of a sale that can still come back. */
export const returnableOf = sale =>
  withReturns(sale)
    .map(({ productId, name, left }) => ({ productId, name, ...left }))
    .filter(line => !isNothing(line));

// A quantity's price times the pack size, at which a tablet's share is never an endless fraction.
const weightOf = (item, { qty, looseQty }) =>
  exactGrossOf({ ...item, qty: qty * item.packSize, looseQty: looseQty * item.packSize });

const priceReturn = (item, wanted, currency) => {
  const { productId, name, taxRate, left, returned } = item;
  if (wanted.qty > left.qty) {
    throw new Refusal('sales.tooManyReturned', { name, left: left.qty });
  }
  if (wanted.looseQty > left.looseQty) {
    throw new Refusal('sales.tooManyReturned', { name, left: left.looseQty, context: 'loose' });
  }
  const [before, size, whole] = [returned, wanted, item].map(part => weightOf(item, part));
  const part = amount => partOf(amount, { before, size, whole }, placesOf(currency));
  return { productId, ...wanted, taxRate, tax: part(item.tax), total: part(item.total) };
};

/**
 * Pays back what was paid for the `{productId, qty, looseQty}` lines, so that returning everything repays the sale
 * exactly. Packs come back as packs, and loose units as loose ones.
 */
export const priceRefund = (sale, wanted, currency) => {
  const items = withReturns(sale);
  const lines = [...quantitiesByProduct(wanted)].map(([productId, quantity]) => {
    const item = items.find(sold => sold.productId === productId);
    if (!item) {
      throw new Refusal('sales.notOnReceipt');
    }
    return priceReturn(item, quantity, currency);
  });
  const sum = field => toMoney(sumOf(lines.map(line => line[field])), currency);
  return { lines, tax: sum('tax'), total: sum('total') };
};
