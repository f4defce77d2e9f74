import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { refuseControlled } from '../register/refuseControlled.js';
import { isNothing, leftAfter, quantityOf, sellableOf, unitsOf } from '../stock/quantity.js';
import { awaitsLooseScan, withLooseScan, withOpenedPack, withPack } from './scannedPacks.js';

/** The most that a line's `field`, `qty` or `looseQty`, can be while the other stays. Stock may not be known yet. */
const mostOf = (line, field) => {
  if (isService(line) || line.sellable === undefined) {
    return LIMITS.quantity;
  }
  const left = leftAfter(sellableOf(line), { ...quantityOf(line), [field]: 0 }, line.packSize);
  return field === 'qty' ? left.qty : unitsOf(left, line.packSize);
};

/** A line with a product's terms and stock, and what was counted and scanned for the `existing` one. */
export const lineOf = (product, existing = {}) => {
  const { id: productId, price: unitPrice, packSize, loosePrice, taxRate } = product;
  const { rxRequired, sellLoose, tracking, sellable, sellableLoose } = product;
  return {
    productId,
    name: productLabel(product),
    packSize,
    unitPrice,
    loosePrice,
    taxRate,
    rxRequired,
    sellLoose,
    tracking,
    sellable,
    sellableLoose,
    ...quantityOf(existing),
    scanned: existing.scanned,
    unchecked: existing.unchecked,
  };
};

export const shortageOf = product => {
  const { id: productId, sellable, sellableLoose, unsellableReason } = product;
  const context = sellableLoose > 0 ? 'loose' : unsellableReason;
  return new Refusal(
    'stock.short',
    { name: productLabel(product), sellable, sellableLoose, context },
    { details: { productId } },
  );
};

/** One more pack. Where only an open one is left, the line starts with one loose unit. */
const oneMoreOf = (product, existing, pack) => {
  const line = lineOf(product, existing);
  if (line.qty < mostOf(line, 'qty')) {
    return withPack({ ...line, qty: line.qty + 1 }, pack);
  }
  if (!existing && line.sellLoose && line.sellableLoose > 0) {
    return withLooseScan({ ...line, looseQty: 1 }, pack);
  }
  throw shortageOf(product);
};

const changedBy = (cart, line, product, pack) => {
  if (pack && awaitsLooseScan(line, { isOnOrder: Boolean(cart.order) })) {
    return withLooseScan(line, pack);
  }
  return cart.order ? withPack(line, pack) : oneMoreOf(product, line, pack);
};

/**
 * A cart's lines with one more of a product. `pack` is the `{batchNo, expiry}` that a scan read, if any.
 * A scan only notes the pack on an order, whose quantities are agreed, and for loose units that await theirs.
 */
export const linesWith = (cart, product, pack) => {
  const { lines, order, sentPayments } = cart;
  const existing = lines.find(line => line.productId === product.id);
  if (sentPayments) {
    throw new Refusal('sales.cartFixed');
  }
  if (existing) {
    return lines.with(lines.indexOf(existing), changedBy(cart, existing, product, pack));
  }
  if (order) {
    throw new Refusal('sales.notOnOrder', { name: productLabel(product) });
  }
  refuseControlled(product);
  if (lines.length === LIMITS.cartLines) {
    throw new Refusal('validation.tooMany', { maximum: LIMITS.cartLines });
  }
  return [...lines, oneMoreOf(product, undefined, pack)];
};

const NO_WARNINGS = { lowered: undefined, isShort: false };

const withCount = (line, [field, asked]) => {
  const count = Math.max(Math.min(asked, mostOf(line, field)), 0);
  return { ...line, [field]: count, ...(asked > count && { lowered: { asked, to: count } }) };
};

// Until a scan is checked, more units on its line may be more of a pack that will be refused.
const notingRaise = (line, before) =>
  line.unchecked && unitsOf(line, line.packSize) > unitsOf(before, line.packSize)
    ? { ...line, unchecked: line.unchecked.map(scan => ({ ...scan, wasRaised: true })) }
    : line;

/** A cart's lines with a new `qty` or `looseQty` for one. Nothing removes it, and too much is `lowered`. */
export const linesWithQuantity = ({ lines }, productId, wanted) =>
  lines.flatMap(line => {
    if (line.productId !== productId) {
      return line;
    }
    const counts = Object.entries(wanted);
    const emptied = Object.fromEntries(counts.map(([field]) => [field, 0]));
    const changed = counts.reduce(withCount, { ...line, ...emptied, ...NO_WARNINGS });
    const isPackOpened = changed.qty < line.qty && changed.looseQty > 0 && !line.looseQty;
    if (isNothing(changed)) {
      return [];
    }
    return notingRaise(isPackOpened ? withOpenedPack(changed) : changed, line);
  });

/** The money that has been entered for a cart. */
export const paymentsOf = ({ sentPayments, payments = [] }) => sentPayments ?? payments;
