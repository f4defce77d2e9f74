import { Refusal } from '../errors.js';

export const ADJUSTMENT_KINDS = ['missing', 'found', 'damaged', 'expired', 'sent_back'];

/** These bring the books in line with the shelf. With the other kinds, packs leave the shelf too. */
export const correctsBooks = kind => kind === 'missing' || kind === 'found';

const checkAtMost = (qty, most) => {
  if (qty > most) {
    throw new Refusal('stock.tooMany', { most }, { field: 'qty' });
  }
};

/** The move that takes units from a batch: those outside quarantine first, unless `fromQuarantine`. */
export const removalFrom = (batch, qty, fromQuarantine) => {
  const held = fromQuarantine
    ? Math.max(batch.quarantinedQty - qty, 0)
    : Math.min(batch.quarantinedQty, batch.qty - qty);
  return { batchId: batch.id, delta: -qty, quarantineDelta: held - batch.quarantinedQty };
};

export const planAdjustment = (batch, { kind, qty, fromQuarantine }) => {
  if (kind === 'found') {
    return { batchId: batch.id, delta: qty };
  }
  checkAtMost(qty, batch.qty);
  return removalFrom(batch, qty, fromQuarantine);
};

export const planQuarantine = (batch, { qty }) => {
  checkAtMost(qty, batch.qty - batch.quarantinedQty);
  return { batchId: batch.id, quarantineDelta: qty };
};

export const planRelease = (batch, { qty }) => {
  if (batch.recalled) {
    throw new Refusal('stock.recalledStaysHeld');
  }
  checkAtMost(qty, batch.quarantinedQty);
  return { batchId: batch.id, quarantineDelta: -qty };
};
