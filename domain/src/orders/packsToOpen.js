import { unquarantinedOf } from '../stock/batchParts.js';
import { leftAfter } from '../stock/quantity.js';

/**
 * How many of a batch's sealed packs a packer must open for `looseQty` units. The books open a pack only at the
 * handover, so the units that are `bagged` already have left the shelf, and any pack opened for them is open.
 */
export const packsToOpen = (batch, bagged, looseQty) => {
  const shelf = leftAfter(unquarantinedOf(batch), { looseQty: bagged }, batch.packSize);
  return shelf.qty - leftAfter(shelf, { looseQty }, batch.packSize).qty;
};
