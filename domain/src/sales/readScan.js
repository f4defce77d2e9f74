import { lacksSeparators } from '../barcodes/gs1.js';
import { readBarcode } from '../barcodes/readBarcode.js';

const MORE_THAN_A_GTIN = /01\d{16}/;

/**
 * The `barcodes` that a scanned or typed code may be saved under, the likelier first. A pack's own code also gives
 * what is `printed` on it, and `mayHideLot` if only the pharmacy's known lots can tell where its lot ends.
 */
export const readScan = (code, today) => {
  const { barcode = code, ...printed } = readBarcode(code, today) ?? {};
  const mayHideLot = barcode !== code && MORE_THAN_A_GTIN.test(code) && lacksSeparators(code);
  return printed.batchNo || printed.expiry || mayHideLot
    ? { barcodes: [barcode], printed, mayHideLot }
    : // A short UPC may have been saved as printed, rather than expanded.
      { barcodes: [...new Set([barcode, code])] };
};
