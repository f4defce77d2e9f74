import { chooseBatches, findSetAsidePack } from '../stock/chooseBatches.js';
import { isSameLot } from '../stock/isSameLot.js';
import { sumQty } from '../stock/picking.js';

// A cart line's `scanned` holds one `{batchNo, expiry, qty, isKept}` for each lot, the latest scan first.

/** The packs that a line was scanned with, up to its quantity. A later scan takes the place of an earlier one. */
export const packsOf = ({ qty, scanned = [] }) => {
  let room = qty;
  return scanned.flatMap(pack => {
    const counted = Math.min(pack.qty ?? 1, room);
    room -= counted;
    return counted > 0 ? { ...pack, qty: counted } : [];
  });
};

/** Counts one more scanned `{batchNo, expiry}` pack on a line whose `qty` includes it. */
export const withPack = (line, pack) => {
  const { scanned = [] } = line;
  if (!pack) {
    return { ...line, scanned };
  }
  const same = scanned.find(other => isSameLot(other, pack));
  const counted = { ...pack, ...same, qty: same ? (same.qty ?? 1) + 1 : 1 };
  const others = scanned.filter(other => other !== same);
  return { ...line, scanned: packsOf({ ...line, scanned: [counted, ...others] }) };
};

const picksFor = (batches, line) =>
  chooseBatches(batches, line).map(({ batch, qty }) => ({ ...batch, qty }));

const unitsOfLot = (rows, lot) => sumQty(rows.filter(row => isSameLot(row, lot)));

/**
 * What the till says of a line's lots. `held` is the pick list of the order being handed over, if any.
 * The sale will book the `picks`. Where `otherLots` were scanned in place of the `dueLots`, the line's scans
 * become `ifSwapped` or `ifKept`. `refusal` is what the server would say of a pack that is set aside.
 */
export const lotsToHandOver = (line, allBatches, held = []) => {
  const batches = allBatches.map(batch => ({
    ...batch,
    heldQty: Math.max(batch.heldQty - sumQty(held.filter(lot => lot.batchId === batch.id)), 0),
  }));
  const { qty } = line;
  const scanned = packsOf(line);
  const due = picksFor(batches, { qty, held });
  const dueOf = pack => (pack.batchNo ? Math.min(pack.qty, unitsOfLot(due, pack)) : pack.qty);
  const unscanned = due.filter(pick => unitsOfLot(scanned, pick) < unitsOfLot(due, pick));

  return {
    picks: picksFor(batches, { qty, held, scanned }),
    refusal: findSetAsidePack(batches, { qty, scanned }),
    dueLots: [...new Set(unscanned.map(pick => pick.batchNo))],
    otherLots: scanned.filter(pack => dueOf(pack) < pack.qty),
    ifSwapped: scanned.map(pack => ({ ...pack, qty: dueOf(pack) })).filter(pack => pack.qty > 0),
    ifKept: scanned.map(pack => ({ ...pack, isKept: true })),
  };
};
