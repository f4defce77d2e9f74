import { isSameLot } from './isSameLot.js';
import { startPicking, sumQty } from './picking.js';

/** A batch's units that can be sold and that no other order holds. */
export const freeQtyOf = ({ usableQty, heldQty }) => Math.max(usableQty - heldQty, 0);

const withLots = scanned =>
  scanned
    .filter(pack => pack.batchNo)
    .map(pack => ({ ...pack, qty: pack.qty ?? 1, isCounted: Boolean(pack.qty) }));

const ofLots = (rows, packs) => rows.filter(row => packs.some(pack => isSameLot(pack, row)));

/**
 * The `{batch, qty}` picks that supply a line, from one product's batches, earliest expiry first.
 * The `scanned` packs come first, then the `{batchId, qty}` lots `held` for its order, then the earliest.
 * A scan without a `qty` stands for the rest of the line, unless it only confirms a held lot.
 */
export const chooseBatches = (batches, { qty, scanned = [], held = [] }) => {
  const free = new Map(batches.map(batch => [batch.id, freeQtyOf(batch)]));
  const { picked, take } = startPicking(free, qty);
  const inBag = new Map(held.map(lot => [lot.batchId, lot.qty]));
  const bag = batches.filter(batch => inBag.has(batch.id));
  const packs = withLots(scanned);

  for (const pack of packs) {
    take(ofLots([...bag, ...batches], [pack]), pack.qty);
  }
  const uncounted = packs.filter(pack => !pack.isCounted && ofLots(bag, [pack]).length === 0);
  take(ofLots(batches, uncounted));
  for (const batch of bag) {
    take([batch], inBag.get(batch.id) - (picked.get(batch.id) ?? 0));
  }
  take(batches);

  return batches
    .filter(batch => picked.has(batch.id))
    .map(batch => ({ batch, qty: picked.get(batch.id) }));
};

/** A scanned lot of which too few are free because the rest are set aside, as `{code, batchNo}`. */
export const findSetAsidePack = (batches, { qty, scanned = [] }) => {
  const packs = withLots(scanned);

  return packs.flatMap(({ batchNo }) => {
    const lot = ofLots(batches, [{ batchNo }]);
    const wanted = Math.min(sumQty(ofLots(packs, [{ batchNo }])), qty);
    if (wanted <= lot.reduce((sum, batch) => sum + freeQtyOf(batch), 0)) {
      return [];
    }
    if (lot.some(batch => batch.heldQty > 0)) {
      return { code: 'sales.packHeld', batchNo };
    }
    return lot.some(batch => batch.quarantinedQty > 0)
      ? { code: 'sales.packQuarantined', batchNo }
      : [];
  })[0];
};
