import Big from 'big.js';
import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { atLine } from './planDelivery.js';
import { isClosedShort, outstandingOf } from './purchaseOrders.js';

// Free goods come on top of an order, so only the packs paid for count against it.
const paidPacks = lines =>
  lines.reduce(
    (packs, { productId, qty }) => packs.set(productId, (packs.get(productId) ?? 0) + (qty ?? 0)),
    new Map(),
  );

/** The products of which more came than an order awaits, each with its first line's `index` and any line `ordered`. */
export const beyondOrder = (order, lines) =>
  [...paidPacks(lines)].flatMap(([productId, qty]) => {
    const ordered = order.lines.find(line => line.productId === productId);
    const outstanding = ordered ? outstandingOf(ordered) : 0;
    const index = lines.findIndex(line => line.productId === productId);
    return ordered && qty <= outstanding ? [] : { productId, index, ordered, qty, outstanding };
  });

export const checkWithinOrder = (order, lines) => {
  const [extra] = beyondOrder(order, lines);
  if (extra?.ordered) {
    const values = { name: productLabel(extra.ordered), outstanding: extra.outstanding };
    throw new Refusal('procurement.tooMuch', values, atLine(extra.index, 'qty'));
  }
  if (extra) {
    throw new Refusal('procurement.notOrdered', {}, atLine(extra.index, 'productId'));
  }
};

export const checkSupplier = (order, supplierId) => {
  if (order && order.supplierId !== supplierId) {
    const { number, supplierName } = order;
    throw new Refusal(
      'deliveries.otherSupplier',
      { number, supplierName },
      { field: 'supplierId' },
    );
  }
};

const firstCostPaid = (lines, { productId }) =>
  lines.find(line => line.productId === productId && Big(line.costPrice).gt(0))?.costPrice ?? null;

const statusOf = (lines, hasArrivals) => {
  if (!lines.some(outstandingOf)) {
    return 'received';
  }
  return hasArrivals ? 'partially_received' : 'submitted';
};

/**
 * An order's `lines` and `status` once the delivery `id` holds the lines `after` in place of those `before`.
 * One that was closed short reopens only if less came than was thought.
 */
export const receiveOnOrder = (order, { id, before = [], after }) => {
  const [was, is] = [before, after].map(paidPacks);
  const changeOf = ({ productId }) => (is.get(productId) ?? 0) - (was.get(productId) ?? 0);
  const lines = order.lines.map(line => ({
    ...line,
    received: line.received + changeOf(line),
    unitCost: line.unitCost ?? firstCostPaid(after, line),
  }));
  const staysClosed = isClosedShort(order) && lines.every(line => changeOf(line) >= 0);
  const hasArrivals = after.length > 0 || order.deliveries.some(other => other.id !== id);
  return { lines, status: staysClosed ? 'received' : statusOf(lines, hasArrivals) };
};
