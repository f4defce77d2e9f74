import { freeOf, heldOf, quarantinedOf } from './batchParts.js';
import { isSameLot } from './isSameLot.js';
import { startPicking } from './picking.js';
import { covers, difference, isNothing, quantityOf, sumQuantities } from './quantity.js';

/** A scan without a quantity is of a sealed pack, or of an open one if the line has only loose units. */
const withLots = (scanned, line) =>
  scanned
    .filter(pack => pack.batchNo)
    .map(pack =>
      isNothing(pack)
        ? { ...pack, [line.qty ? 'qty' : 'looseQty']: 1 }
        : { ...pack, isCounted: true },
    );

const ofLots = (rows, packs) => rows.filter(row => packs.some(pack => isSameLot(pack, row)));

/**
 * The `{batch, qty, looseQty}` picks that supply a line, from one product's batches, earliest expiry first.
 * The `scanned` packs come first, then the lots `held` for its order, then the earliest.
 * A scan without a quantity stands for the rest of the line, unless it only confirms a held lot.
 */
export const chooseBatches = (batches, { scanned = [], held = [], ...line }) => {
  const free = new Map(batches.map(batch => [batch.id, freeOf(batch)]));
  const { picked, take } = startPicking(free, line);
  const inBag = new Map(held.map(lot => [lot.batchId, lot]));
  const bag = batches.filter(batch => inBag.has(batch.id));
  const packs = withLots(scanned, line);

  for (const pack of packs) {
    take(ofLots([...bag, ...batches], [pack]), pack);
  }
  const uncounted = packs.filter(pack => !pack.isCounted && ofLots(bag, [pack]).length === 0);
  take(ofLots(batches, uncounted), line.qty ? { qty: line.qty } : line);
  for (const batch of bag) {
    take([batch], difference(inBag.get(batch.id), picked.get(batch.id) ?? {}));
  }
  take(batches);

  return batches
    .filter(batch => picked.has(batch.id))
    .map(batch => ({ batch, ...picked.get(batch.id) }));
};

/** A scanned lot of which too few are free because the rest are set aside, as `{code, batchNo}`. */
export const findSetAsidePack = (batches, { scanned = [], ...line }) => {
  const packs = withLots(scanned, line);
  const { qty, looseQty } = quantityOf(line);

  return packs.flatMap(({ batchNo }) => {
    const lot = ofLots(batches, [{ batchNo }]);
    const inHand = sumQuantities(ofLots(packs, [{ batchNo }]));
    const wanted = {
      qty: Math.min(inHand.qty, qty),
      looseQty: Math.min(inHand.looseQty, looseQty),
    };
    if (lot.length === 0 || covers(sumQuantities(lot.map(freeOf)), wanted, lot[0].packSize)) {
      return [];
    }
    if (lot.some(batch => !isNothing(heldOf(batch)))) {
      return { code: 'sales.packHeld', batchNo };
    }
    return lot.some(batch => !isNothing(quarantinedOf(batch)))
      ? { code: 'sales.packQuarantined', batchNo }
      : [];
  })[0];
};
