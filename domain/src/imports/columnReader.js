import Big from 'big.js';
import { hasCheckDigit } from '../barcodes/gtin.js';
import { Refusal } from '../errors.js';
import { COST_PLACES, placesOf } from '../money.js';
import { numberReadings } from '../numbers/numberReadings.js';
import { ROUNDED_NUMBER } from '../schemas/products.js';
import { bareWord, cellText } from './cellText.js';
import { dateReadings } from './dateReadings.js';

// A cell is text, or from a workbook also a number, a date or a boolean.

const SPREADSHEET_DIGITS = 15;
// No tax is this low, so a smaller figure is a share of one.
const LOWEST_TAX_PERCENT = 0.5;

const YES = /^(y|yes|true|1|x|rx|pom|prescription(only)?|o|oui|vrai|(sur)?ordonnance|listei{1,2})$/;
const NO = /^(n|no|false|0|otc|overthecounter|non|faux|sansordonnance)$/;

/** Reads cells that may have two readings by the convention that the column's plain cells agree on, or else by `prefer`. */
const settledReader = (cells, readingsOf, { unreadable, ambiguous, prefer }) => {
  const texts = new Set(cells.filter(cell => typeof cell === 'string'));
  const readingsByText = new Map([...texts].map(text => [text, readingsOf(cellText(text))]));
  const shown = new Set(
    [...readingsByText.values()]
      .filter(readings => readings.length === 1)
      .map(([only]) => only.convention),
  );

  return cell => {
    const readings = readingsByText.get(cell) ?? readingsOf(cellText(cell));
    const [one, other = one] = readings.map(reading => reading.value);
    if (!one) {
      throw new Refusal(unreadable);
    }
    if (one === other) {
      return one;
    }
    if (shown.size === 1) {
      return readings.find(reading => shown.has(reading.convention)).value;
    }
    if (!prefer) {
      throw new Refusal(ambiguous, { one, other });
    }
    return String(prefer(one, other));
  };
};

const numberReader = (cells, prefer) => {
  const read = settledReader(cells, numberReadings, {
    unreadable: 'validation.number',
    ambiguous: 'imports.ambiguousNumber',
    prefer,
  });
  return cell =>
    typeof cell === 'number' ? Big(cell).prec(SPREADSHEET_DIGITS).toFixed() : read(cell);
};

/** The currency can settle "1,500" too: shillings have no decimals, and dinars always show three. */
const moneyReader = (cells, currency) => {
  if (placesOf(currency) === 0) {
    return numberReader(cells, Math.max);
  }
  const showsPlaces =
    placesOf(currency) === 3 && cells.every(cell => !/\d/.test(cell) || /\d[.,]\d/.test(cell));
  return numberReader(cells, showsPlaces && Math.min);
};

/** A cost is often a formula, such as a pack's price over its size. */
const costReader = (cells, currency) => {
  const read = moneyReader(cells, currency);
  return cell => (typeof cell === 'number' ? Big(cell).toFixed(COST_PLACES) : read(cell));
};

/** Beside a plain 30, the count "1,200" is no decimal. */
const countReader = cells =>
  numberReader(cells, cells.some(cell => /^[1-9]\d{0,2}$/.test(cellText(cell))) && Math.max);

const taxReader = cells => {
  const withoutSign = cell => (typeof cell === 'string' ? cell.replace('%', '') : cell);
  const read = numberReader(cells.map(withoutSign), Math.min);

  return cell => {
    const rate = Big(read(withoutSign(cell)));
    const isShare = rate.gt(0) && rate.lt(LOWEST_TAX_PERCENT) && cell === withoutSign(cell);
    if (isShare && typeof cell === 'string') {
      throw new Refusal('imports.ambiguousRate', { percent: rate.times(100).toNumber() });
    }
    // A workbook holds 5.5% as 0.055.
    return rate.times(isShare ? 100 : 1).toFixed();
  };
};

const readText = cell => {
  if (cell instanceof Date) {
    throw new Refusal('imports.becameDate');
  }
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(cell)) {
    throw new Refusal('imports.formulaError');
  }
  return cellText(cell);
};

const readCode = cell => {
  // Some programs write ="00123" to keep the zeros.
  const code = readText(cell).replace(/^="(.*)"$/, '$1');
  if (ROUNDED_NUMBER.test(code) || (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_DIGITS)) {
    throw new Refusal('products.roundedCode');
  }
  return code;
};

const readBarcodeCell = cell => {
  const code = readCode(cell);
  // 3.40094E+12, written out again.
  if (/^[1-9]\d{4}[1-9]0{6,8}$/.test(code) && !hasCheckDigit(code)) {
    throw new Refusal('products.roundedCode');
  }
  return code;
};

const readYesOrNo = cell => {
  const word = bareWord(cell);
  if (!YES.test(word) && !NO.test(word)) {
    throw new Refusal('imports.yesOrNo');
  }
  return YES.test(word);
};

const READERS = {
  price: moneyReader,
  costPrice: costReader,
  taxRate: taxReader,
  packSize: countReader,
  orderMultiple: countReader,
  qty: countReader,
  reorderLevel: countReader,
  expiry: cells =>
    settledReader(cells, dateReadings, {
      unreadable: 'stock.expiryUnreadable',
      ambiguous: 'stock.expiryAmbiguous',
    }),
  rxRequired: () => readYesOrNo,
  sku: () => readCode,
  batchNo: () => readCode,
  barcode: () => readBarcodeCell,
};

/** Makes the function that turns one of a column's filled cells into what the field's schema takes. */
export const columnReader = (field, cells, currency) =>
  READERS[field]?.(cells, currency) ?? readText;
