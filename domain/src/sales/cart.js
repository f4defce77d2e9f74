import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { productLabel } from '../products/productLabel.js';
import { withPack } from './scannedPacks.js';

const oneMoreOf = (product, { qty, scanned } = { qty: 0 }) => {
  const { id: productId, price: unitPrice, taxRate, rxRequired, sellable } = product;
  const name = productLabel(product);
  if (qty >= sellable) {
    throw new Refusal('stock.short', { name, sellable, context: product.unsellableReason });
  }
  return { productId, name, unitPrice, taxRate, rxRequired, sellable, qty: qty + 1, scanned };
};

/**
 * A cart's lines with one more of a product. `pack` is the `{batchNo, expiry}` that a scan read, if any.
 * An order's quantities are agreed, so there a scan only notes the pack.
 */
export const linesWith = ({ lines, order, sentPayments }, product, pack) => {
  const existing = lines.find(line => line.productId === product.id);
  if (sentPayments) {
    throw new Refusal('sales.cartFixed');
  }
  if (existing) {
    const changed = withPack(order ? existing : oneMoreOf(product, existing), pack);
    return lines.with(lines.indexOf(existing), changed);
  }
  if (order) {
    throw new Refusal('sales.notOnOrder', { name: productLabel(product) });
  }
  if (lines.length === LIMITS.cartLines) {
    throw new Refusal('validation.tooMany', { maximum: LIMITS.cartLines });
  }
  return [...lines, withPack(oneMoreOf(product), pack)];
};

/** A cart's lines with a new quantity for one. Zero removes it, and one above stock is lowered and kept as `askedQty`. */
export const linesWithQty = ({ lines }, productId, wanted) =>
  lines.flatMap(line => {
    if (line.productId !== productId) {
      return line;
    }
    const qty = Math.min(wanted, line.sellable);
    return qty > 0 ? { ...line, qty, askedQty: wanted > qty ? wanted : undefined } : [];
  });

/** The money that has been entered for a cart. */
export const paymentsOf = ({ sentPayments, payments = [] }) => sentPayments ?? payments;
