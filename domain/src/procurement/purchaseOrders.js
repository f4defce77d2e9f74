import Big from 'big.js';
import { Conflict } from '../errors.js';
import { sumOf } from '../money.js';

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

export const outstandingOf = line => Math.max(line.qty - line.received, 0);

export const isClosedShort = ({ status, lines }) =>
  status === 'received' && lines.some(outstandingOf);

/** A line that was left blank, for a product that was never paid for, has no cost until it is delivered. */
export const hasCost = line => Boolean(line.unitCost);

export const costOfLines = lines =>
  sumOf(lines.filter(hasCost).map(line => Big(line.unitCost).times(line.qty)));

/** What is still to come, at the costs ordered. Nothing is, once the order has been closed short. */
export const costToCome = ({ status, lines }) =>
  costOfLines(
    status === 'received' ? [] : lines.map(line => ({ ...line, qty: outstandingOf(line) })),
  );
