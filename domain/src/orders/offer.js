import { Refusal } from '../errors.js';
import { canTake } from './orderSteps.js';
import { isRejected, isSubstituted, supplyOf } from './suppliedLines.js';

export const awaitsReview = line => line.reviewStatus === 'pending';

const becamePrescriptionOnly = line =>
  line.rxRequired && line.reviewStatus === 'not_needed' && supplyOf(line).qty > 0;

/** Puts the lines that became prescription-only after they were sent up for review too. */
export const withReviewsDue = lines =>
  lines.map(line => (becamePrescriptionOnly(line) ? { ...line, reviewStatus: 'pending' } : line));

const STEPS_TOWARDS_SUPPLY = ['confirm', 'accept', 'handOver', 'dispatch'];

/** A line that stops its order, because it became prescription-only and no review is to come. */
export const blockingLine = order =>
  STEPS_TOWARDS_SUPPLY.some(step => canTake(order, step))
    ? order.lines.find(becamePrescriptionOnly)
    : undefined;

/** Whether the order's status allows a step towards supply, and no line stops it. */
export const canGoOn = (order, step) => canTake(order, step) && !blockingLine(order);

export const checkReviewed = (order, refusal = 'orders.refusal.unreviewed') => {
  const line = blockingLine(order);
  if (line) {
    throw new Refusal(refusal, { name: line.name });
  }
};

/** Sets `available` on the lines that `held`, the units reserved by product id, does not cover. */
export const withShortfalls = (lines, held) =>
  lines.map(line => {
    const { productId, qty } = supplyOf(line);
    const available = held.get(productId) ?? 0;
    return available < qty ? { ...line, available } : line;
  });

/** The status of an order whose lines are all decided and reserved. */
export const outcomeOf = lines => {
  const kept = lines.filter(line => !isRejected(line));
  if (kept.length === 0) {
    return 'rejected';
  }
  return kept.some(line => isSubstituted(line) || line.available !== null)
    ? 'partially_available'
    : 'ready';
};
