import { isSameLot } from './isSameLot.js';
import { sumQty } from './picking.js';
import { lotKey } from './planCounts.js';

const looksLike = lot => other => lotKey(other) === lotKey(lot);

const firstAt = (branchId, batches) =>
  batches.find(batch => batch.branchId === branchId) ?? batches[0];

/**
 * Adds what the books say to a product's counted lots, given its `batches` at every branch, newest first.
 * A lot that the branch never booked takes its cost from elsewhere in the pharmacy, or else the product's latest.
 */
export const compareWithBooks = (lots, batches, branchId) =>
  lots.map(lot => {
    const ofLot = batches.filter(batch => isSameLot(batch, lot));
    const booked = ofLot.filter(batch => batch.branchId === branchId).filter(looksLike(lot));
    const likeliest = firstAt(branchId, ofLot) ?? firstAt(branchId, batches);
    return { ...lot, expectedQty: sumQty(booked), costPrice: likeliest?.costPrice ?? '0' };
  });

const UNCOUNTED = { expectedQty: null, countedQty: null, changeQty: 0 };

/**
 * A product's lots on the count sheet: its `lines`, brought up to date by the lots `followed` since, and its other
 * `batches`. Those show no quantity, so that the books cannot sway the count.
 */
export const lotsOnSheet = (lines, batches, followed) =>
  [...lines, ...batches.map(batch => ({ ...batch, ...UNCOUNTED }))]
    .filter((lot, place, lots) => lots.findIndex(looksLike(lot)) === place)
    .sort((one, other) => lotKey(one).localeCompare(lotKey(other)))
    .map(lot => {
      const {
        expectedQty,
        countedQty,
        changeQty,
        shelfQty,
        questions = [],
      } = followed.find(looksLike(lot)) ?? lot;
      return { ...lot, expectedQty, countedQty, changeQty, shelfQty, questions };
    });
