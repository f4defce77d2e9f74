import { Refusal } from '../errors.js';
import { isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { covers, isNothing, quantityOf, sellableOf } from '../stock/quantity.js';
import { lineOf, linesWith, linesWithQuantity, shortageOf } from './cart.js';
import { refusalOfPack } from './refusalOfPack.js';
import {
  awaitsLooseScan,
  withLooseScan,
  withOpenedPack,
  withoutPack,
  withPack,
  withPackReadAs,
  withScannedOnly,
} from './scannedPacks.js';

// A product from the tablet's catalogue joins the cart before the server has seen its stock or its pack.
// Until then its line lists the scan as `unchecked`, as `{id, code?, pack?, isOnlyNoted, wasRaised?}`.

export const uncheckedIn = cart =>
  (cart?.lines ?? []).flatMap(({ productId, unchecked = [] }) =>
    unchecked.map(scan => ({ ...scan, productId })),
  );

/** `linesWith` for a product whose stock is not known. Only a pack's printed expiry can refuse it yet. */
export const linesWithUnchecked = (cart, product, scan, today) => {
  const { pack } = scan;
  const code = pack && refusalOfPack(pack, { batches: [], recalls: [], today });
  if (code) {
    throw new Refusal(code, { batchNo: pack.batchNo ?? null, name: productLabel(product) });
  }
  const isItsLine = line => line.productId === product.id;
  const isOnlyNoted = cart.lines.some(line => isItsLine(line) && awaitsLooseScan(line, {}));

  return linesWith(cart, { ...product, sellable: undefined }, pack).map(line =>
    isItsLine(line)
      ? { ...line, unchecked: [...(line.unchecked ?? []), { ...scan, isOnlyNoted }] }
      : line,
  );
};

const withCheckedPack = (line, scan, { pack, refusal }) => {
  if (!pack && !refusal) {
    return line;
  }
  // The tablet notes no pack for a product that its catalogue does not yet keep by lot.
  const noted = scan.pack ?? {};
  const withNoted = scan.pack ? line : (line.qty > 0 ? withPack : withLooseScan)(line, noted);
  if (pack) {
    return withPackReadAs(withNoted, noted, pack);
  }
  const rest = scan.isOnlyNoted ? withLooseScan(withNoted) : withoutPack(withNoted, noted);
  return scan.wasRaised ? withScannedOnly(rest) : rest;
};

const withinStock = (line, product) => {
  if (isService(line) || covers(sellableOf(line), line, line.packSize)) {
    return { line };
  }
  if (line.qty === 1 && !line.looseQty && line.sellLoose && line.sellableLoose > 0) {
    return { line: withOpenedPack({ ...line, qty: 0, looseQty: 1 }) };
  }
  const [lowered] = linesWithQuantity({ lines: [line] }, line.productId, quantityOf(line));
  return { line: lowered && { ...lowered, lowered: undefined }, shortage: shortageOf(product) };
};

const checkLine = (before, scan, answer) => {
  const { product, refusal } = answer;
  if (product?.id !== before.productId || product.controlled) {
    return { refusals: [new Refusal('sales.productChanged', { name: before.name })] };
  }
  const unchecked = before.unchecked.filter(other => other.id !== scan.id);
  const checked = { ...lineOf(product, withCheckedPack(before, scan, answer)), unchecked };
  // Stock is judged last, since a pack that is refused meanwhile makes room.
  const { line, shortage } =
    unchecked.length > 0 ? { line: checked } : withinStock(checked, product);
  return {
    line,
    refusals: [refusal, shortage].filter(Boolean),
    isRepriced: Number(checked.unitPrice) !== Number(before.unitPrice),
  };
};

/**
 * A cart's `lines` once the server has answered for one of `uncheckedIn(cart)`, with its `product`, and the `pack` as it
 * reads it or a `refusal` of that. What may not be sold has gone from them, and `refusals` say why.
 */
export const afterCheck = ({ lines }, scan, answer) => {
  const before = lines.find(line => line.productId === scan.productId);
  const { line, ...news } = checkLine(before, scan, answer);
  const kept = line && !isNothing(line) ? [line] : [];
  return { ...news, lines: lines.toSpliced(lines.indexOf(before), 1, ...kept) };
};
