import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { quarantinedOf, unquarantinedOf } from './batchParts.js';
import { covers, difference, leftAfter, quantityOf, sumQuantities, unitsOf } from './quantity.js';

export const ADJUSTMENT_KINDS = ['missing', 'found', 'damaged', 'expired', 'sent_back', 'mistyped'];

/** These bring the books in line with the shelf. With the other kinds, packs leave the shelf too. */
export const correctsBooks = kind => kind === 'missing' || kind === 'found';

const checkAtMost = (wanted, most, packSize) => {
  if (wanted.qty > most.qty) {
    throw new Refusal('stock.tooMany', { most: most.qty }, { field: 'qty' });
  }
  if (!covers(most, wanted, packSize)) {
    const units = unitsOf(difference(most, { qty: wanted.qty }), packSize);
    throw new Refusal('stock.tooMany', { most: units }, { field: 'looseQty' });
  }
};

/** The move that leaves a batch with these quantities outside quarantine and in it. */
const moveTo = (batch, outside, inside) => {
  const change = difference(sumQuantities([outside, inside]), batch);
  const quarantine = difference(inside, quarantinedOf(batch));
  return {
    batchId: batch.id,
    delta: change.qty,
    looseDelta: change.looseQty,
    quarantineDelta: quarantine.qty,
    quarantineLooseDelta: quarantine.looseQty,
  };
};

/** What is left of two heaps, when the second gives only what the first lacks. */
const takeInTurn = (first, second, wanted, packSize) => {
  const qty = Math.min(wanted.qty, first.qty);
  const looseQty = Math.min(wanted.looseQty, unitsOf(difference(first, { qty }), packSize));
  return [
    leftAfter(first, { qty, looseQty }, packSize),
    leftAfter(second, difference(wanted, { qty, looseQty }), packSize),
  ];
};

/** The move that takes a quantity from a batch, opening packs as needed: outside quarantine first, unless `fromQuarantine`. */
export const removalOf = (batch, quantity, fromQuarantine) => {
  const inTurn = heaps => (fromQuarantine ? heaps.reverse() : heaps);
  const heaps = inTurn([unquarantinedOf(batch), quarantinedOf(batch)]);
  return moveTo(batch, ...inTurn(takeInTurn(...heaps, quantityOf(quantity), batch.packSize)));
};

export const planAdjustment = (batch, { kind, fromQuarantine, ...quantity }) => {
  if (kind === 'found') {
    return moveTo(batch, sumQuantities([unquarantinedOf(batch), quantity]), quarantinedOf(batch));
  }
  checkAtMost(quantity, batch, batch.packSize);
  return removalOf(batch, quantity, fromQuarantine);
};

/** Takes back units that were booked without a delivery and never existed, of the `bookedPacks` so far. */
export const planMistyped = (
  batch,
  change,
  { originId, fromDelivery, supplierId, bookedPacks },
) => {
  if (fromDelivery || supplierId) {
    throw new Refusal('inventory.mistypedDelivery', {}, { field: 'kind' });
  }
  const booked = Math.round(bookedPacks * batch.packSize);
  if (originId !== batch.id || unitsOf(change, batch.packSize) > booked) {
    throw new Refusal('inventory.mistypedNotAdded', {}, { field: 'kind' });
  }
  return planAdjustment(batch, change);
};

export const planQuarantine = (batch, quantity) => {
  const outside = unquarantinedOf(batch);
  checkAtMost(quantity, outside, batch.packSize);
  return moveTo(
    batch,
    leftAfter(outside, quantity, batch.packSize),
    sumQuantities([quarantinedOf(batch), quantity]),
  );
};

export const planRelease = (batch, quantity) => {
  if (batch.recalled) {
    throw new Refusal('stock.recalledStaysHeld');
  }
  const inside = quarantinedOf(batch);
  checkAtMost(quantity, inside, batch.packSize);
  return moveTo(
    batch,
    sumQuantities([unquarantinedOf(batch), quantity]),
    leftAfter(inside, quantity, batch.packSize),
  );
};

/** A product that is sold whole has loose units only where some are left from before. */
export const refuseLoose = (product, { looseQty }, batch) => {
  if (looseQty > 0 && !product.sellLoose && !batch?.looseQty) {
    throw new Refusal(
      'stock.wholePacksOnly',
      { name: productLabel(product) },
      { field: 'looseQty' },
    );
  }
};
