import { isDispensing } from './orderSteps.js';
import { isShort, rejectedLines } from './suppliedLines.js';

const CUSTOMER_STEPS = ['submit', 'accept', 'cancel'];

const isBadNews = (order, step, status) =>
  ['rejected', 'cancelled'].includes(status) ||
  (step === 'review' && rejectedLines(order).length > 0);

/** Whether the customer still has bad news to see after a step. Their own steps show that they have looked. */
export const leavesUnseenBadNews = (order, step, status) =>
  !CUSTOMER_STEPS.includes(step) && (order.unseenBadNews || isBadNews(order, step, status));

/** Whether a customer with the app closed should hear of a step. */
export const isNewsToCustomer = (order, step, status) => {
  const isOnlyPacked = status === 'ready' && order.fulfilment === 'delivery';
  return (
    !CUSTOMER_STEPS.includes(step) &&
    status !== 'completed' &&
    (!isOnlyPacked || isBadNews(order, step, status))
  );
};

/** Whether an order goes on without something that the customer has not agreed to do without. */
export const isOnlyInPart = order =>
  rejectedLines(order).length > 0 || (isDispensing(order) && order.lines.some(isShort));
