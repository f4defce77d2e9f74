import { Refusal } from '../errors.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { unitsByProduct } from '../stock/allocate.js';
import { shareOf } from './shareOf.js';

/** Each product of a sale, with what was paid for it and how many units are `left` to return. */
export const returnableOf = ({ items, refunds }) => {
  const returned = unitsByProduct(refunds.flatMap(refund => refund.lines));
  return [...unitsByProduct(items)].map(([productId, qty]) => {
    const lines = items.filter(item => item.productId === productId);
    return {
      productId,
      name: lines[0].name,
      qty,
      left: qty - (returned.get(productId) ?? 0),
      tax: sumOf(lines.map(line => line.tax)),
      total: sumOf(lines.map(line => line.total)),
    };
  });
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
    const part = amount => shareOf(amount, units, placesOf(currency));
    return { productId, qty, tax: part(sold.tax), total: part(sold.total) };
  });
  const sum = field => toMoney(sumOf(lines.map(line => line[field])), currency);
  return { lines, tax: sum('tax'), total: sum('total') };
};
