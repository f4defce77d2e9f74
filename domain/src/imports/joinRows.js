import Big from 'big.js';
import { Refusal } from '../errors.js';
import { barcodesOf, distinctOtherBarcodes, hasBarcode } from '../products/barcodesOf.js';
import { cellText } from '../sheets/cellText.js';
import { lotNote } from './lotNote.js';
import { barcodeKey, folded, isSameBatch, nameKey, skuKey } from './productKeys.js';

// A product has a row for each of its lots. These rules say which rows go together, and what they add up to.

const MOST_ROWS = 200;

const CODE_KEYS = { sku: skuKey, barcode: barcodeKey };

const comparable = (details, field) => CODE_KEYS[field]?.(details) ?? nameKey(details, [field]);

// Each lot may have its own printed price and its own place, and one SKU several barcodes.
const MAY_DIFFER = {
  price: (one, other) => one.namesLot && other.namesLot,
  barcode: (one, other) => one.details.sku && other.details.sku,
  otherBarcodes: () => true,
  shelf: () => true,
};

/** The field in which two rows of one product differ. */
export const contradiction = (one, other) =>
  Object.keys(one.details).find(
    field =>
      field in other.details &&
      one.details[field] !== other.details[field] &&
      !MAY_DIFFER[field]?.(one, other) &&
      comparable(one.details, field) !== comparable(other.details, field),
  );

const isRepeat = (one, other) =>
  one.lot?.qty === other.lot?.qty &&
  one.cells.every((cell, index) => folded(cell) === folded(other.cells[index])) &&
  !other.cells.slice(one.cells.length).some(cellText);

const bringsBarcode = ({ details }, rows) =>
  barcodesOf(details).some(code => !rows.some(row => hasBarcode(row.details, code)));

/** A list with a row for each barcode gives the product's stock on every one. */
const repeatsStock = (row, rows) =>
  row.lot &&
  rows.some(other => JSON.stringify(other.lot) === JSON.stringify(row.lot)) &&
  bringsBarcode(row, rows);

/** Refuses a row that cannot join the earlier `rows` of its product. */
export const refuseMisfit = (row, rows) => {
  for (const earlier of rows) {
    const { line, name } = earlier;
    const field = contradiction(row, earlier);
    if (field && row.details.name && folded(row.name) !== folded(name)) {
      throw new Refusal('imports.codeOnLine', { line, name });
    }
    if (field) {
      throw new Refusal('imports.differsFromLine', { line }, { field });
    }
    if (!(row.lot || row.namesLot || bringsBarcode(row, rows)) || isRepeat(row, earlier)) {
      throw new Refusal(row.lot ? 'imports.repeatsLot' : 'imports.repeatsLine', { line });
    }
  }
  if (rows.length === MOST_ROWS) {
    throw new Refusal('imports.tooManyLots', { limit: MOST_ROWS });
  }
};

/** No pack may sell above its printed price. Sold-out lots and free goods have a say only if nothing else has. */
const lowestPrice = rows => {
  const paid = rows.filter(row => row.details.price > 0);
  return [paid.filter(row => row.lot), paid]
    .find(some => some.length > 0)
    .map(row => row.details.price)
    .reduce((lowest, price) => (Big(price).lt(lowest) ? price : lowest));
};

/** The rows' lots, of which those with the same number, expiry and cost are added up. */
const joinLots = rows => {
  const lots = [];
  const repeated = new Set();
  const counted = rows.filter((row, place) => !repeatsStock(row, rows.slice(0, place)));
  for (const lot of counted.flatMap(row => row.lot ?? [])) {
    const earlier = lots.filter(other => isSameBatch(lot, other));
    const twin = earlier.find(other => Big(other.costPrice).eq(lot.costPrice));
    const { batchNo } = earlier[0] ?? lot;
    if (earlier.length > 0) {
      repeated.add(batchNo);
    }
    if (twin) {
      twin.qty += lot.qty;
      twin.looseQty += lot.looseQty;
    } else {
      lots.push({ ...lot, batchNo });
    }
  }
  return {
    lots,
    notes: [
      ...[...repeated].map(batchNo => lotNote('addedUp', { batchNo })),
      ...(counted.length < rows.length ? [{ code: 'imports.note.countedOnce' }] : []),
    ],
  };
};

/** One product's rows as an entry. */
export const joinRows = rows => {
  const details = Object.assign({}, ...rows.map(row => row.details).reverse());
  const otherBarcodes = distinctOtherBarcodes({
    ...details,
    otherBarcodes: rows.flatMap(row => barcodesOf(row.details)),
  });
  if (otherBarcodes.length > 0) {
    details.otherBarcodes = otherBarcodes;
  }
  const { lots, notes } = joinLots(rows);
  if (new Set(rows.flatMap(row => row.details.price ?? [])).size > 1) {
    details.price = lowestPrice(rows);
    notes.push({ code: 'imports.note.lowestPrice' });
  }
  const lines = rows.map(row => row.line).sort((one, other) => one - other);
  return { lines, name: rows[0].name, details, lots, notes };
};
