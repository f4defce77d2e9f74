import { isSameLot } from '../stock/isSameLot.js';
import { sumQty } from '../stock/picking.js';

// A cart line's `scanned` holds one `{batchNo, expiry, qty, isKept}` for each lot of sealed packs, the latest scan
// first. The pack that its loose units come from has `isOpen` in place of a `qty`.

const sealedIn = ({ scanned = [] }) => scanned.filter(pack => !pack.isOpen);
const openIn = ({ scanned = [] }) => scanned.filter(pack => pack.isOpen);

// A later scan takes the place of an earlier one.
const sealedPacksOf = line => {
  let room = line.qty;
  return sealedIn(line).flatMap(pack => {
    const counted = Math.min(pack.qty ?? 1, room);
    room -= counted;
    return counted > 0 ? { ...pack, qty: counted } : [];
  });
};

/** The packs that a line was scanned with, up to its quantity, each with its `qty` or `looseQty`. */
export const packsOf = line => [
  ...sealedPacksOf(line),
  ...(line.looseQty > 0 ? openIn(line).map(pack => ({ ...pack, looseQty: line.looseQty })) : []),
];

/** Counts one more scanned `{batchNo, expiry}` pack on a line whose `qty` includes it. */
export const withPack = (line, pack) => {
  if (!pack) {
    return { ...line, scanned: line.scanned ?? [] };
  }
  const same = sealedIn(line).find(other => isSameLot(other, pack));
  const counted = { ...pack, ...same, qty: same ? (same.qty ?? 1) + 1 : 1 };
  const others = sealedIn(line).filter(other => other !== same);
  const sealed = sealedPacksOf({ ...line, scanned: [counted, ...others] });
  return { ...line, scanned: [...sealed, ...openIn(line)] };
};

/** Notes the pack that a line's loose units come from. */
export const withLooseScan = (line, pack) => {
  const open = pack ? [{ batchNo: pack.batchNo, expiry: pack.expiry, isOpen: true }] : [];
  return { ...line, scanned: [...sealedIn(line), ...open] };
};

/** The pack that was scanned last is opened for the line's loose units, rather than sold whole. */
export const withOpenedPack = line => {
  const [last, ...earlier] = sealedIn(line);
  const ofItsLot = last?.qty > 1 ? [{ ...last, qty: last.qty - 1 }] : [];
  return withLooseScan({ ...line, scanned: [...ofItsLot, ...earlier] }, last);
};

/** A line without one pack that was scanned for it, or without the loose units that were to come from that pack. */
export const withoutPack = (line, pack) => {
  const sealed = sealedPacksOf(line);
  const counted = sealed.find(other => isSameLot(other, pack));
  if (counted) {
    const rest = sealed.map(other =>
      other === counted ? { ...other, qty: other.qty - 1 } : other,
    );
    const scanned = [...rest.filter(other => other.qty > 0), ...openIn(line)];
    return { ...line, qty: line.qty - 1, scanned };
  }
  const isOpened = openIn(line).some(other => isSameLot(other, pack));
  return isOpened ? withLooseScan({ ...line, looseQty: 0 }) : line;
};

/** A line without the units for which no pack was scanned. */
export const withScannedOnly = line => ({
  ...line,
  qty: sumQty(sealedPacksOf(line)),
  looseQty: openIn(line).length > 0 ? line.looseQty : 0,
});

/** A line on which one scanned `pack` turns out to be of the lot that was `read`. */
export const withPackReadAs = (line, pack, read) => {
  const without = isSameLot(pack, read) ? line : withoutPack(line, pack);
  if (without === line) {
    return line;
  }
  return without.qty < line.qty
    ? withPack({ ...without, qty: line.qty }, read)
    : withLooseScan(line, read);
};

/** Whether the next scan is of the pack that the loose units come from, rather than of one more to sell. */
export const awaitsLooseScan = (line, { isOnOrder }) =>
  line.looseQty > 0 &&
  (isOnOrder ? sumQty(sealedPacksOf(line)) === line.qty : !line.qty && openIn(line).length === 0);
