import { rejectedLines } from './suppliedLines.js';

const CUSTOMER_STEPS = ['submit', 'accept', 'cancel'];

const isBadNews = (order, step, status) =>
  ['rejected', 'cancelled'].includes(status) ||
  step === 'reduce' ||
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
