import { isSameLot } from '../stock/isSameLot.js';
import { startPicking } from '../stock/picking.js';

// An order's held lots are `{batchId, qty, packedQty}`: what its pick list asks for, and what its bag holds.

const looksLike = (one, other) => isSameLot(one, other) && one.expiry === other.expiry;

const lotOf = (lots, batch) => lots.find(lot => lot.batchId === batch.id);

/**
 * Shares a product's batches among the `{qty, lots}` claims of its orders, oldest first. Each keeps what it holds for as
 * long as that is usable, and makes up the rest from what nobody holds. Gives, for each, a Map from batch id to units.
 */
export const shareBatches = (batches, claims) => {
  const free = new Map(batches.map(batch => [batch.id, batch.usableQty]));
  const pickings = claims.map(({ qty, lots }) => ({ lots, ...startPicking(free, qty) }));

  for (const { lots, take } of pickings) {
    for (const batch of batches) {
      take([batch], lotOf(lots, batch)?.qty ?? 0);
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
  const qtyOf = batch => share.get(batch.id) ?? 0;
  const inBag = batch => lotOf(lots, batch)?.packedQty ?? 0;
  const isPacked = batch =>
    batches
      .filter(other => looksLike(batch, other))
      .reduce((sum, other) => sum + qtyOf(other) - inBag(other), 0) === 0;
  const packedQtyOf = batch => (isPacked(batch) ? qtyOf(batch) : inBag(batch));

  return batches
    .map(batch => ({
      batchId: batch.id,
      qty: qtyOf(batch),
      packedQty: hasBag ? packedQtyOf(batch) : null,
    }))
    .filter(({ qty, packedQty }) => qty > 0 || packedQty > 0);
};

export const needsRepack = lots => lots.some(({ qty, packedQty }) => qty !== packedQty);

const describePicks = picks =>
  picks
    .filter(({ qty }) => qty > 0)
    .map(({ batchId, qty }) => `${batchId} ${qty}`)
    .sort()
    .join();

export const areSamePicks = (one, other) => describePicks(one) === describePicks(other);
