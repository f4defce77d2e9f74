import Big from 'big.js';
import { Conflict, Refusal } from '../errors.js';
import { sumOf } from '../money.js';
import { productLabel } from '../products/productLabel.js';
import { unitsByProduct } from '../stock/allocate.js';

export const OPEN_STATUSES = ['draft', 'submitted', 'partially_received'];

/** What can be done to a purchase order, and in which statuses. A receipt works out its own outcome. */
export const PURCHASE_STEPS = {
  edit: { from: ['draft'] },
  submit: { from: ['draft'], to: 'submitted' },
  receive: { from: ['submitted', 'partially_received'] },
  close: { from: ['partially_received'], to: 'received' },
  cancel: { from: ['draft', 'submitted'], to: 'cancelled' },
};

export const allowsStep = ({ status }, step) => PURCHASE_STEPS[step].from.includes(status);

export const checkStep = (order, step) => {
  if (!allowsStep(order, step)) {
    throw new Conflict();
  }
};

export const outstandingOf = line => line.qty - line.received;

export const isClosedShort = ({ status, lines }) =>
  status === 'received' && lines.some(outstandingOf);

/** A line that was left blank, for a product that was never paid for, has no cost until it is delivered. */
export const hasCost = line => Boolean(line.unitCost);

export const costOfLines = lines =>
  sumOf(lines.filter(hasCost).map(line => Big(line.unitCost).times(line.qty)));

const firstCostPaid = (lots, { productId }) =>
  lots.find(lot => lot.productId === productId && Big(lot.costPrice).gt(0))?.costPrice ?? null;

/** Checks delivered lots against an order. Gives its new `lines` and `status`, and the `lots` with their costs. */
export const planDelivery = (order, lots, today) => {
  const delivered = unitsByProduct(lots);
  const ordered = new Map(order.lines.map(line => [line.productId, line]));

  const costedLots = lots.map((lot, index) => {
    const line = ordered.get(lot.productId);
    const at = name => ({ field: `lines.${index}.${name}` });
    if (!line) {
      throw new Refusal('procurement.notOrdered', {}, at('productId'));
    }
    if (delivered.get(lot.productId) > outstandingOf(line)) {
      throw new Refusal(
        'procurement.tooMuch',
        { name: productLabel(line), outstanding: outstandingOf(line) },
        at('qty'),
      );
    }
    if (lot.expiry < today) {
      throw new Refusal('procurement.alreadyExpired', { batchNo: lot.batchNo }, at('expiry'));
    }
    const costPrice = lot.costPrice ?? line.unitCost;
    if (!costPrice) {
      throw new Refusal('procurement.costNeeded', { name: productLabel(line) }, at('costPrice'));
    }
    return { ...lot, costPrice, supplierId: order.supplierId };
  });

  const lines = order.lines.map(line => ({
    ...line,
    received: line.received + (delivered.get(line.productId) ?? 0),
    unitCost: line.unitCost ?? firstCostPaid(costedLots, line),
  }));
  return {
    lots: costedLots,
    lines,
    status: lines.some(outstandingOf) ? 'partially_received' : 'received',
  };
};
