import { Conflict } from '../errors.js';
import { DAY_MS, HOUR_MS } from '../time.js';

export const FULFILMENTS = ['pickup', 'delivery'];

const RESERVED = ['ready', 'partially_available'];
const UNDISPATCHED = ['submitted', 'in_review', ...RESERVED];

export const OPEN_STATUSES = [...UNDISPATCHED, 'out_for_delivery'];
export const CLOSED_STATUSES = ['completed', 'rejected', 'cancelled'];
export const ORDER_STATUSES = ['draft', ...OPEN_STATUSES, ...CLOSED_STATUSES];

/**
 * All that can happen to an order. A step without `to` keeps the status, `only` limits it to one
 * fulfilment, and time takes the steps that have `afterMs`.
 */
export const ORDER_STEPS = {
  edit: { from: ['draft'] },
  share: { from: ['draft', ...OPEN_STATUSES] },
  submit: { from: ['draft'], to: ['submitted', 'in_review'] },
  dispense: { from: [], to: ['ready'] },
  review: { from: ['in_review'], to: [...RESERVED, 'rejected'] },
  confirm: { from: ['submitted'], to: RESERVED },
  reject: { from: ['submitted'], to: ['rejected'] },
  accept: { from: ['partially_available'], to: ['ready'] },
  rework: { from: RESERVED, to: ['partially_available'] },
  reduce: { from: ['ready'], to: ['ready', 'cancelled'] },
  repack: { from: ['ready'] },
  unpack: { from: ['cancelled'] },
  handOver: { from: ['ready'], only: 'pickup', to: ['completed'] },
  dispatch: { from: ['ready'], only: 'delivery', to: ['out_for_delivery'] },
  deliver: { from: ['out_for_delivery'], to: ['completed'] },
  failDelivery: { from: ['out_for_delivery'], to: ['cancelled'] },
  // A tablet may have been offline until after the delivery ended.
  enterPayments: { from: ['out_for_delivery', 'completed', 'cancelled'], only: 'delivery' },
  payBack: { from: ['cancelled'], only: 'delivery' },
  cancel: { from: ['draft', ...UNDISPATCHED], to: ['cancelled'] },
  cancelByPharmacy: { from: UNDISPATCHED, to: ['cancelled'] },
  withdraw: { from: UNDISPATCHED, to: ['cancelled'] },
  lapseOffer: { from: ['partially_available'], afterMs: 48 * HOUR_MS, to: ['cancelled'] },
  lapsePickup: { from: ['ready'], only: 'pickup', afterMs: 7 * DAY_MS, to: ['cancelled'] },
};

export const TIMED_STEPS = Object.keys(ORDER_STEPS).filter(step => ORDER_STEPS[step].afterMs);

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** An order that staff made from prescriptions on file. */
export const isDispensing = ({ dispenserId }) => Boolean(dispenserId);

export const canTake = ({ status, fulfilment }, step) => {
  const { from, only = fulfilment } = ORDER_STEPS[step];
  return from.includes(status) && only === fulfilment;
};

export const checkStep = (order, step) => {
  if (!canTake(order, step)) {
    const { from, only } = ORDER_STEPS[step];
    const cause = from.includes(order.status) ? `only.${only}` : `status.${order.status}`;
    throw new Conflict(`orders.refusal.${cause}`, {}, { details: { orderStatus: order.status } });
  }
};

/** The status that a step leads to. `outcome` chooses where the table gives several. */
export const statusAfter = (order, step, outcome = ORDER_STEPS[step].to[0]) => {
  checkStep(order, step);
  if (!ORDER_STEPS[step].to.includes(outcome)) {
    throw new Error(`${step} cannot lead to ${outcome}`);
  }
  return outcome;
};

/** When the order is cancelled if nobody acts, or null. */
export const lapsesAt = order => {
  const step = TIMED_STEPS.find(timed => canTake(order, timed));
  return step ? new Date(new Date(order.statusAt).getTime() + ORDER_STEPS[step].afterMs) : null;
};
