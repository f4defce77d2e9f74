import { Refusal } from '../errors.js';
import { quantityOf } from '../stock/quantity.js';
import { canTake } from './orderSteps.js';
import { isRejected, isShort, isSubstituted, isSupplied, supplyOf } from './suppliedLines.js';

export const awaitsReview = line => line.reviewStatus === 'pending';

const becamePrescriptionOnly = line =>
  line.rxRequired && line.reviewStatus === 'not_needed' && isSupplied(line);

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

/** Sets `available` on the lines that `held`, the quantities reserved by product id, does not cover. */
export const withShortfalls = (lines, held) =>
  lines.map(line => {
    const wanted = supplyOf(line);
    const { qty, looseQty } = quantityOf(held.get(wanted.productId) ?? {});
    return qty < wanted.qty || looseQty < wanted.looseQty
      ? {
          ...line,
          available: Math.min(qty, wanted.qty),
          availableLoose: Math.min(looseQty, wanted.looseQty),
        }
      : line;
  });

/** The status of an order whose lines are all decided and reserved. */
export const outcomeOf = lines => {
  const kept = lines.filter(line => !isRejected(line));
  if (kept.length === 0) {
    return 'rejected';
  }
  return kept.some(line => isSubstituted(line) || isShort(line)) ? 'partially_available' : 'ready';
};
