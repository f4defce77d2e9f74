import { correctsBooks } from './adjustments.js';
import { onHandChangeOf } from './moveChanges.js';
import { sumQuantities, unitsOf } from './quantity.js';

/**
 * Of the `delta` by which a booking is corrected, the `packs` that its batch's `adjustments` already allow for, and their
 * `kind`. Packs booked as missing or found count if they match it. A stocktake's, of no kind, count as far as they go.
 */
export const packsAlreadyAdjusted = (delta, adjustments, packSize) => {
  const packsOf = isWanted => {
    const change = sumQuantities(adjustments.filter(isWanted).map(onHandChangeOf));
    return Math.trunc(unitsOf(change, packSize) / packSize);
  };

  if (packsOf(move => correctsBooks(move.kind)) === delta) {
    return { packs: delta, kind: delta > 0 ? 'found' : 'missing' };
  }
  const counted = packsOf(move => !move.kind);
  const [least, most] = [Math.min(delta, 0), Math.max(delta, 0)];
  return { packs: Math.min(Math.max(counted, least), most) };
};
