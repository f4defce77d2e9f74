import { correctsBooks } from './adjustments.js';
import { onHandChangeOf } from './moveChanges.js';
import { sumQuantities, unitsOf } from './quantity.js';

const packsAdjusted = ({ adjustments, packSize }, isWanted) => {
  const change = sumQuantities(adjustments.filter(isWanted).map(onHandChangeOf));
  return Math.trunc(unitsOf(change, packSize) / packSize);
};

const isFromStocktake = move => !move.kind;

/** As much of a signed number of `packs` as goes the same way as the `change`. */
const partWithin = (change, packs) =>
  Math.min(Math.max(packs, Math.min(change, 0)), Math.max(change, 0));

/**
 * The `{batchId, packs, kind}` of earlier adjustments that are explained when a batch's booking changes by `delta`.
 * Packs booked as missing or found are, if they match it. A stocktake's difference is, as far as it goes, and may have
 * been put on `others` of the same lot. Each batch comes with its `adjustments`.
 */
export const explainedAdjustments = (delta, batch, others) => {
  if (packsAdjusted(batch, move => correctsBooks(move.kind)) === delta) {
    return [{ batchId: batch.id, packs: delta, kind: delta > 0 ? 'found' : 'missing' }];
  }
  let unexplained = delta;
  return [{ ...batch, qty: batch.qty + Math.max(delta, 0) }, ...others].flatMap(counted => {
    const packs = partWithin(
      unexplained,
      Math.min(packsAdjusted(counted, isFromStocktake), counted.qty),
    );
    unexplained -= packs;
    return packs === 0 ? [] : { batchId: counted.id, packs };
  });
};
