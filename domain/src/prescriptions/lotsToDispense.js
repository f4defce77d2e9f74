import { Refusal } from '../errors.js';
import { hasLots } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { chooseBatches, findSetAsidePack } from '../stock/chooseBatches.js';
import { isSameLot } from '../stock/isSameLot.js';
import { quantityOf } from '../stock/quantity.js';

const lineOf = ({ product }, quantity, packs) => ({
  ...quantityOf(quantity),
  scanned: packs.filter(pack => hasLots(product) && pack.productId === product.id && pack.batchNo),
});

/** The `{batch, qty, looseQty}` picks that go into the bag: the scanned packs' lots, and then the earliest. */
export const lotsToDispense = (shelf, quantity, packs) =>
  chooseBatches(shelf.batches, lineOf(shelf, quantity, packs));

/** Refuses a scanned pack whose lot cannot be booked, since a recall would then miss its patient. */
export const checkScannedLots = (shelf, quantity, packs) => {
  const line = lineOf(shelf, quantity, packs);
  const unknown = line.scanned.find(pack => !shelf.batches.some(lot => isSameLot(lot, pack)));
  const problem = unknown
    ? { code: 'prescriptions.refusal.lotNotFree', batchNo: unknown.batchNo }
    : findSetAsidePack(shelf.batches, line);
  if (problem) {
    throw new Refusal(problem.code, {
      batchNo: problem.batchNo,
      name: productLabel(shelf.product),
    });
  }
};
