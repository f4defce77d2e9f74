import { usableOf } from '../stock/batchParts.js';
import { isSameLot } from '../stock/isSameLot.js';
import { startPicking } from '../stock/picking.js';
import { isNothing, isSameQuantity, quantityOf, sumQuantities } from '../stock/quantity.js';

// An order's held lots are `{batchId, qty, looseQty, packedQty, packedLooseQty}`: what its pick list asks for, and what its bag holds.

export const packedOf = lot => quantityOf({ qty: lot.packedQty, looseQty: lot.packedLooseQty });

export const beyond = (one, other) => ({
  qty: Math.max(one.qty - other.qty, 0),
  looseQty: Math.max(one.looseQty - other.looseQty, 0),
});

/** What the bag holds of a lot beyond its pick list. */
export const toTakeOutOf = lot => beyond(packedOf(lot), lot);

const looksLike = (one, other) => isSameLot(one, other) && one.expiry === other.expiry;

const lotOf = (lots, batch) => lots.find(lot => lot.batchId === batch.id);

/**
 * Shares a product's batches among the `{qty, looseQty, lots}` claims of its orders, oldest first. Each keeps what it holds for as
 * long as that is usable, and makes up the rest from what nobody holds. Gives, for each, a Map from batch id to quantity.
 */
export const shareBatches = (batches, claims) => {
  const free = new Map(batches.map(batch => [batch.id, usableOf(batch)]));
  const pickings = claims.map(claim => ({ lots: claim.lots, ...startPicking(free, claim) }));

  for (const { lots, take } of pickings) {
    for (const batch of batches) {
      take([batch], lotOf(lots, batch) ?? {});
    }
  }
  for (const { lots, take } of pickings) {
    const own = batches.filter(batch => lotOf(lots, batch));
    take(batches.filter(batch => own.some(other => looksLike(batch, other))));
    take(batches);
  }
  return pickings.map(({ picked }) => picked);
};

/**
 * An order's held lots of one product once it has a new `share` of the batches.
 * Batches that differ only in cost look alike, so a change among them leaves nothing to repack.
 */
export const withShare = (lots, batches, share) => {
  const hasBag = lots.some(lot => lot.packedQty !== null);
  const listed = batch => quantityOf(share.get(batch.id) ?? {});
  const inBag = batch => packedOf(lotOf(lots, batch) ?? {});
  const isPacked = batch => {
    const alike = batches.filter(other => looksLike(batch, other));
    return isSameQuantity(sumQuantities(alike.map(listed)), sumQuantities(alike.map(inBag)));
  };

  return batches
    .map(batch => {
      const packed = isPacked(batch) ? listed(batch) : inBag(batch);
      return {
        batchId: batch.id,
        ...listed(batch),
        packedQty: hasBag ? packed.qty : null,
        packedLooseQty: packed.looseQty,
      };
    })
    .filter(lot => !isNothing(lot) || !isNothing(packedOf(lot)));
};

export const needsRepack = lots =>
  lots.some(lot => lot.packedQty === null || !isSameQuantity(lot, packedOf(lot)));

const describePicks = picks =>
  picks
    .filter(pick => !isNothing(pick))
    .map(pick => JSON.stringify([pick.batchId, quantityOf(pick)]))
    .sort()
    .join();

export const areSamePicks = (one, other) => describePicks(one) === describePicks(other);
