import Big from 'big.js';
import { hasCheckDigit } from '../barcodes/gtin.js';
import { Refusal } from '../errors.js';
import { COST_PLACES, placesOf } from '../money.js';
import { ROUNDED_NUMBER } from '../schemas/products.js';
import {
  numberReader,
  readText,
  refuseHiddenDecimals,
  refusingDamage,
  settledReader,
  SPREADSHEET_DIGITS,
} from '../sheets/cellReaders.js';
import { bareWord, cellText } from '../sheets/cellText.js';
import { dateReadings, lacksYear } from './dateReadings.js';

// No tax is this low, so a smaller figure is a share of one.
const LOWEST_TAX_PERCENT = 0.5;

const YES = /^(y|yes|true|1|x|rx|pom|prescription(only)?|o|oui|vrai|(sur)?ordonnance|listei{1,2})$/;
const NO = /^(n|no|false|0|otc|overthecounter|non|faux|sansordonnance)$/;

const FORMATTED_BARCODE = /^(\d{1,3}(?:[.,]\d{3}){2,}|\d{8,})(?:[.,]00?)?$/;

const TRACKING_WORDS = {
  lot: /^(by|par)?(lots?|batch(es)?)(andexpiry|etperemption)?$/,
  count: /^(by|par|en)?(count|quantity|qty|quantite|nombre)(only|seule?|seulement)?$/,
  none: /^(none|aucun|service|prestation|(service)?(no|without|sans)stock)$/,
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

/** A price is often a formula, and what the list shows is what customers pay. */
const priceReader = (cells, currency) => {
  const read = moneyReader(cells, currency);
  return cell => {
    if (cell.rounded === 0) {
      refuseHiddenDecimals(cell);
    }
    return read(cell.isPercent ? cell.shown : (cell.rounded ?? cell));
  };
};

/** A cost, such as a pack's price over its size, keeps more places than are shown. */
const costReader = (cells, currency) => {
  const read = moneyReader(cells, currency);
  return cell => {
    const cost = cell.isPercent ? cell.shown : (cell.value ?? cell);
    return typeof cost === 'number' ? Big(cost).toFixed(COST_PLACES) : read(cost);
  };
};

/** Beside a plain 30, the count "1,200" is no decimal. */
const countReader = cells => {
  const hasPlainCount = cells.some(cell => /^[1-9]\d{0,2}$/.test(cellText(cell)));
  const read = numberReader(cells, hasPlainCount && Math.max);
  return cell => {
    refuseHiddenDecimals(cell);
    return read(cell.isPercent ? cell.shown : (cell.value ?? cell));
  };
};

const taxReader = cells => {
  const withoutSign = cell =>
    typeof cell === 'string' ? cell.replace('%', '') : (cell?.value ?? cell);
  const read = numberReader(cells.map(withoutSign), Math.min);

  return cell => {
    const rate = Big(read(withoutSign(cell)));
    const isShare = rate.gt(0) && rate.lt(LOWEST_TAX_PERCENT) && !cellText(cell).includes('%');
    if (isShare && typeof cell === 'string') {
      throw new Refusal('imports.ambiguousRate', { percent: rate.times(100).toNumber() });
    }
    // A workbook that lost its formats holds 5.5% as 0.055.
    return rate.times(isShare ? 100 : 1).toFixed();
  };
};

const expiryReader = cells => {
  const read = settledReader(cells, dateReadings, {
    unreadable: 'stock.expiryUnreadable',
    ambiguous: 'stock.expiryAmbiguous',
  });
  return cell => {
    if (lacksYear(cellText(cell))) {
      throw new Refusal('imports.noYear');
    }
    return read(cell);
  };
};

const readCode = cell => {
  // Thousands marks, decimals and exponents come from a column's format, and are no part of a code.
  const isDressedUp = Number.isInteger(cell.value) && /,|\.0+$|E\+/.test(cellText(cell));
  // Some programs write ="00123" to keep the zeros.
  const code = readText(isDressedUp ? cell.value : cell).replace(/^="(.*)"$/, '$1');
  const number = cell.value ?? cell;
  if (
    ROUNDED_NUMBER.test(code) ||
    (typeof number === 'number' && number >= 10 ** SPREADSHEET_DIGITS)
  ) {
    throw new Refusal('products.roundedCode');
  }
  return code;
};

const readBarcodeCell = cell => {
  // A CSV file keeps a column's number format in the text: 5,012,345,678,900 or 5012345678900.0.
  const code = readCode(cell).replace(FORMATTED_BARCODE, (_, digits) => digits.replace(/\D/g, ''));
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

const readTracking = cell => {
  const word = bareWord(cell);
  const tracking = Object.keys(TRACKING_WORDS).find(kind => TRACKING_WORDS[kind].test(word));
  if (!tracking) {
    throw new Refusal('imports.unknownTracking');
  }
  return tracking;
};

const READERS = {
  price: priceReader,
  loosePrice: priceReader,
  costPrice: costReader,
  taxRate: taxReader,
  packSize: countReader,
  orderMultiple: countReader,
  qty: countReader,
  looseQty: countReader,
  reorderLevel: countReader,
  expiry: expiryReader,
  rxRequired: () => readYesOrNo,
  sellLoose: () => readYesOrNo,
  counterOnly: () => readYesOrNo,
  controlled: () => readYesOrNo,
  tracking: () => readTracking,
  sku: () => readCode,
  batchNo: () => readCode,
  barcode: () => readBarcodeCell,
  otherBarcodes: () => readBarcodeCell,
};

/** Makes the function that turns one of a column's filled cells into what the field's schema takes. */
export const columnReader = (field, cells, currency) => {
  const read = READERS[field]?.(cells, currency) ?? readText;
  return refusingDamage(read, { holdsDates: field === 'expiry' });
};
