import { Refusal } from '../errors.js';
import { isSubstituted, supplyOf } from './suppliedLines.js';

export const awaitsReview = line => line.reviewStatus === 'pending';

/** Refuses an order that holds a product which became prescription-only after it was sent. */
export const checkReviewed = ({ lines }) => {
  const unreviewed = lines.find(
    line => line.rxRequired && line.reviewStatus === 'not_needed' && supplyOf(line).qty > 0,
  );
  if (unreviewed) {
    throw new Refusal('orders.refusal.unreviewed', { name: unreviewed.name });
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
  const kept = lines.filter(line => line.reviewStatus !== 'rejected');
  if (kept.length === 0) {
    return 'rejected';
  }
  return kept.some(line => isSubstituted(line) || line.available !== null)
    ? 'partially_available'
    : 'ready';
};
