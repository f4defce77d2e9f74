import { readBarcode } from '../barcodes/readBarcode.js';
import { isOrderCode } from '../labels/orderCode.js';
import { isReceiptCode } from './receiptCode.js';

// Today's date only decides the century of a pack's expiry, which is not read here.
const ANY_DATE = '2000-01-01';
// A shorter ending passes for an EAN-8 too often, and may be an amount.
const SHORTEST_SURE_CODE = 12;
const OWN_CODE = /^(?=.*\d{3})[\w/-]{5,}$/;

const isPrintedByUs = text => isOrderCode(text) || isReceiptCode(text);

/** Whether a search can only be a barcode. A strength may have many digits, but never twelve. */
export const isOnlyACode = text => /^\]|^[\d\s]{5,}$|\d{12}/.test(text) || isPrintedByUs(text);

const upTo = last => Array.from({ length: last + 1 }, (_, index) => index);

// The keys went in at the caret, or replaced a selection.
const readingsByTiming = (text, { atFocus, before, keys }) => {
  const inserted = upTo(before.length)
    .reverse()
    .filter(at => text.startsWith(before.slice(0, at)) && text.endsWith(before.slice(at)))
    .map(at => text.slice(at, at + text.length - before.length));
  const readings = [...inserted, text]
    .filter(code => code.length === keys)
    .map(code => ({ typed: before, code }));

  // The first key may be slow to draw, or go unreported when it replaces the same character.
  return text.length === keys + 1 ? [...readings, { typed: atFocus, code: text }] : readings;
};

// A busy tablet reports keys late and in bunches, so a standard code is also known by its shape alone.
const readingsByShape = (text, { atFocus, before }) =>
  upTo(text.length - SHORTEST_SURE_CODE)
    .filter(at => at === 0 || before)
    .map(at => ({ typed: text.slice(0, at) || atFocus, code: text.slice(at) }));

// The code of a label or a receipt is known by its letters, however slowly they came.
const ourCodeAtEnd = (text, { atFocus }) => {
  const at = upTo(text.length).find(start => isPrintedByUs(text.slice(start)));
  return at === undefined || readBarcode(text, ANY_DATE)
    ? undefined
    : { typed: text.slice(0, at) || atFocus, code: text.slice(at) };
};

/**
 * Splits a field's text into what a person `typed` and the `code` that a scanner added, if one did. The field held
 * `atFocus` when it took the focus, and `before` until its last `keys` came faster than anyone types.
 */
export const findScan = (text, typing) => {
  const byTiming = readingsByTiming(text, typing);
  const readings = [...byTiming, ...readingsByShape(text, typing)];
  return (
    byTiming.find(({ code }) => isPrintedByUs(code)) ??
    ourCodeAtEnd(text, typing) ??
    readings.find(({ code }) => readBarcode(code, ANY_DATE)) ??
    byTiming.find(({ code }) => OWN_CODE.test(code))
  );
};
