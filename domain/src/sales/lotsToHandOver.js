import { freeOf, heldOf } from '../stock/batchParts.js';
import { chooseBatches, findSetAsidePack } from '../stock/chooseBatches.js';
import { isSameLot } from '../stock/isSameLot.js';
import { difference, isNothing, quantityOf, sumQuantities } from '../stock/quantity.js';
import { packsOf } from './scannedPacks.js';

const withoutOwnHold = (batch, held) => {
  const own = sumQuantities(held.filter(lot => lot.batchId === batch.id));
  const { qty, looseQty } = difference(heldOf(batch), own);
  return { ...batch, heldQty: Math.max(qty, 0), heldLooseQty: Math.max(looseQty, 0) };
};

const picksFor = (batches, line) =>
  chooseBatches(batches, line).map(({ batch, qty, looseQty }) => ({
    ...batch,
    qty,
    looseQty,
    fromOpenBox: Math.min(looseQty, freeOf(batch).looseQty),
    isBagged: line.held.some(lot => lot.batchId === batch.id && lot.isBagged),
  }));

const ofLot = (rows, lot) => sumQuantities(rows.filter(row => isSameLot(row, lot)));

/**
 * What the till says of a line's lots. `held` is the pick list of the order being handed over, if any.
 * The sale will book the `picks`. Where `otherLots` were scanned in place of the `dueLots`, the line's scans
 * become `ifSwapped` or `ifKept`. `refusal` is what the server would say of a pack that is set aside.
 */
export const lotsToHandOver = (line, allBatches, held = []) => {
  const batches = allBatches.map(batch => withoutOwnHold(batch, held));
  const quantity = quantityOf(line);
  const scanned = packsOf(line);
  const due = picksFor(batches, { ...quantity, held });
  const picks = picksFor(batches, { ...quantity, held, scanned });

  const looseBeyondDue = lot => ofLot(picks, lot).looseQty - ofLot(due, lot).looseQty;
  const isOther = pack =>
    pack.isOpen
      ? looseBeyondDue(pack) > 0 || ofLot(due, pack).looseQty === 0
      : pack.qty > ofLot(due, pack).qty;
  const isPassedOver = lot =>
    ofLot(scanned, lot).qty < ofLot(due, lot).qty ||
    (lot.looseQty > 0 && ofLot(scanned, lot).looseQty === 0);
  const duePartOf = pack => (pack.isOpen ? {} : { ...pack, qty: ofLot(due, pack).qty });
  const otherLots = scanned.filter(pack => pack.batchNo && isOther(pack));

  return {
    picks,
    refusal: findSetAsidePack(batches, { ...quantity, scanned }),
    dueLots: [...new Set(due.filter(isPassedOver).flatMap(pick => pick.batchNo ?? []))],
    otherLots,
    ifSwapped: scanned
      .map(pack => (otherLots.includes(pack) ? duePartOf(pack) : pack))
      .filter(pack => !isNothing(pack)),
    ifKept: scanned.map(pack => ({ ...pack, isKept: true })),
  };
};
