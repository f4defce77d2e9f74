import { Refusal } from '../errors.js';
import { hasLots, isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { isSameLot } from './isSameLot.js';
import { lotKey } from './planCounts.js';
import { sumQuantities } from './quantity.js';

const looksLike = lot => other => lotKey(other) === lotKey(lot);

const firstAt = (branchId, batches) =>
  batches.find(batch => batch.branchId === branchId) ?? batches[0];

/** A lot that the books lack has a number and an expiry if its product is kept by lot, and otherwise neither. */
export const checkCountable = (product, lots, batches) => {
  if (isService(product)) {
    throw new Refusal('stock.notKept', { name: productLabel(product) });
  }
  const fits = lot => [lot.batchNo, lot.expiry].every(part => Boolean(part) === hasLots(product));
  if (!lots.every(lot => fits(lot) || batches.some(looksLike(lot)))) {
    throw new Refusal(hasLots(product) ? 'inventory.countByLot' : 'inventory.countWithoutLot');
  }
};

/**
 * Adds what the books say to a product's counted lots, given its `batches` at every branch, newest first.
 * A lot that the branch never booked takes its cost from elsewhere in the pharmacy, or else the product's latest.
 */
export const compareWithBooks = (lots, batches, branchId) =>
  lots.map(lot => {
    const ofLot = batches.filter(batch => isSameLot(batch, lot));
    const books = sumQuantities(
      ofLot.filter(batch => batch.branchId === branchId).filter(looksLike(lot)),
    );
    const likeliest = firstAt(branchId, ofLot) ?? firstAt(branchId, batches);
    // A blank field is none. One that was not sent was not counted, and stays as the books have it.
    const { countedQty = books.qty, countedLooseQty = books.looseQty } = lot;
    return {
      ...lot,
      countedQty,
      countedLooseQty: countedLooseQty ?? 0,
      expectedQty: books.qty,
      expectedLooseQty: books.looseQty,
      costPrice: likeliest?.costPrice ?? '0',
    };
  });

const UNCOUNTED = {
  expectedQty: null,
  expectedLooseQty: null,
  countedQty: null,
  countedLooseQty: null,
  changeQty: 0,
  changeLooseQty: 0,
};

/**
 * A product's lots on the count sheet: its `lines`, brought up to date by the lots `followed` since, and its other
 * `batches`. Those show no quantity, so that the books cannot sway the count.
 */
export const lotsOnSheet = (lines, batches, followed) =>
  [...lines, ...batches.map(batch => ({ ...batch, ...UNCOUNTED }))]
    .filter((lot, place, lots) => lots.findIndex(looksLike(lot)) === place)
    .sort((one, other) => lotKey(one).localeCompare(lotKey(other)))
    .map(lot => ({
      ...lot,
      questions: [],
      ...followed.find(looksLike(lot)),
      batchNo: lot.batchNo,
    }));
