import { Refusal } from '../errors.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { unitsByProduct } from '../stock/allocate.js';
import { partOf } from './partOf.js';

/** A sale's items, each with how many units are `left` to return. */
export const returnableOf = ({ items, refunds }) => {
  const returned = unitsByProduct(refunds.flatMap(refund => refund.lines));
  return items.map(item => ({ ...item, left: item.qty - (returned.get(item.productId) ?? 0) }));
};

/** Pays back what was paid for the `{productId, qty}` units, so that returning them all repays the sale exactly. */
export const priceRefund = (sale, wanted, currency) => {
  const returnable = returnableOf(sale);
  const lines = [...unitsByProduct(wanted)].map(([productId, qty]) => {
    const sold = returnable.find(product => product.productId === productId);
    if (!sold) {
      throw new Refusal('sales.notOnReceipt');
    }
    if (qty > sold.left) {
      throw new Refusal('sales.tooManyReturned', { name: sold.name, left: sold.left });
    }
    const units = { before: sold.qty - sold.left, size: qty, whole: sold.qty };
    const part = amount => partOf(amount, units, placesOf(currency));
    return { productId, qty, tax: part(sold.tax), total: part(sold.total) };
  });
  const sum = field => toMoney(sumOf(lines.map(line => line[field])), currency);
  return { lines, tax: sum('tax'), total: sum('total') };
};
