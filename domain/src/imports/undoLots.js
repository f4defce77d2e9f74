import { removalOf } from '../stock/adjustments.js';
import { heldOf, quarantinedOf, unquarantinedOf } from '../stock/batchParts.js';
import {
  atMost,
  difference,
  isNothing,
  isSameQuantity,
  leftAfter,
  sumQuantities,
  unitsOf,
} from '../stock/quantity.js';
import { lotNote } from './lotNote.js';
import { isSameBatch } from './productKeys.js';

const isUntouched = batch =>
  !batch.wasUsed &&
  isSameQuantity(batch, batch.moved) &&
  [heldOf(batch), quarantinedOf(batch)].every(isNothing);

const takeOut = batch =>
  isUntouched(batch)
    ? { moves: [removalOf(batch, batch)], isTakenOut: true }
    : { moves: [], note: 'lotInUse' };

/** The import moved units from the `former` batches to `batch`, at another cost. Those still on the open shelf go back. */
const restoreCost = (batch, former) => {
  // Without a `former` batch of its lot, one of the two has had its lot corrected.
  if (batch.wasCorrected || former.length === 0) {
    return { moves: [], note: 'costChangedSince' };
  }
  const { packSize } = batch;
  let free = leftAfter(unquarantinedOf(batch), heldOf(batch), packSize);
  const returns = former
    .map(({ id, moved }) => {
      const quantity = atMost(difference({}, moved), free, packSize);
      free = leftAfter(free, quantity, packSize);
      return { id, ...quantity };
    })
    .filter(quantity => !isNothing(quantity));
  const returned = sumQuantities(returns);

  return {
    moves: [
      ...returns.map(({ id, qty, looseQty }) => ({
        batchId: id,
        delta: qty,
        looseDelta: looseQty,
      })),
      ...(returns.length > 0 ? [removalOf(batch, returned)] : []),
    ],
    isRestored: returns.length > 0,
    note: unitsOf(returned, packSize) < unitsOf(batch.moved, packSize) && 'costInUse',
  };
};

/**
 * What an Undo does to the locked `batches` of one product that an import's `row` has `moved` a signed quantity in or out of.
 * A lot that has been used stays whole, since nobody can tell from the books how much of it is real.
 */
export const undoLots = (batches, row) => {
  const correctsCost = row.changes.some(({ field }) => field === 'costPrice');
  const tookUnitsOver = batch => correctsCost && !row.lots.some(lot => isSameBatch(lot, batch));
  const gaveUnits = batch => unitsOf(batch.moved, batch.packSize) < 0;
  const outcomes = batches
    .filter(batch => !gaveUnits(batch))
    .map(batch => {
      const former = batches.filter(other => gaveUnits(other) && isSameBatch(other, batch));
      return { batch, ...(tookUnitsOver(batch) ? restoreCost(batch, former) : takeOut(batch)) };
    });

  return {
    moves: outcomes.flatMap(outcome => outcome.moves),
    lotsTakenOut: outcomes.filter(outcome => outcome.isTakenOut).length,
    restoresCost: outcomes.some(outcome => outcome.isRestored),
    kept: outcomes.flatMap(({ batch: { batchNo }, note }) =>
      note ? lotNote(note, { batchNo }) : [],
    ),
  };
};
