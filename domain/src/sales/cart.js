import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { productLabel } from '../products/productLabel.js';
import { MOST_LOTS_PER_LINE } from '../schemas/sales.js';
import { allocate } from '../stock/allocate.js';

const hasLot = (packs, { batchNo }) =>
  packs.some(pack => pack.batchNo?.toUpperCase() === batchNo?.toUpperCase());

/** A cart's lines with one more of a product. `pack` is the `{batchNo, expiry}` that a scan read, if any. */
export const linesWith = ({ lines, order, sentPayments }, product, pack) => {
  const { id: productId, price: unitPrice, taxRate, rxRequired, sellable } = product;
  const name = productLabel(product);
  const existing = lines.find(line => line.productId === productId);
  const { qty, scanned } = existing ?? { qty: 0, scanned: [] };

  if (order || sentPayments) {
    throw new Refusal('sales.cartFixed');
  }
  if (qty >= sellable) {
    throw new Refusal('stock.short', { name, sellable });
  }
  if (!existing && lines.length === LIMITS.cartLines) {
    throw new Refusal('validation.tooMany', { maximum: LIMITS.cartLines });
  }

  const isNewLot = pack && !hasLot(scanned, pack);
  if (isNewLot && scanned.length === MOST_LOTS_PER_LINE) {
    throw new Refusal('validation.tooMany', { maximum: MOST_LOTS_PER_LINE });
  }
  const added = {
    productId,
    name,
    unitPrice,
    taxRate,
    rxRequired,
    sellable,
    qty: qty + 1,
    scanned: isNewLot ? [...scanned, pack] : scanned,
  };
  return existing ? lines.map(line => (line === existing ? added : line)) : [...lines, added];
};

/** The batches that a line will take, and the scanned lots that are not among them. */
export const batchesToHandOver = ({ qty, scanned = [] }, batches) => {
  const picks = allocate(batches, qty).map(pick => ({ ...pick.batch, qty: pick.qty }));
  const otherLots = scanned
    .filter(pack => pack.batchNo && !hasLot(picks, pack))
    .map(pack => pack.batchNo);
  return { picks, otherLots };
};
