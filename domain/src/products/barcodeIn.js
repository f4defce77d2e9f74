import { readBarcode } from '../barcodes/readBarcode.js';

// Today's date only decides the century of a pack's expiry, which is not read here.
const ANY_DATE = '2000-01-01';

/** The product's own number in what was scanned or typed: no lot or expiry, and no spaces copied from the pack. */
export const barcodeIn = text => {
  const code = /^[\d\s]+$/.test(text) ? text.replace(/\s/g, '') : text;
  return readBarcode(code, ANY_DATE)?.barcode ?? code;
};
