import { toGtin } from '../barcodes/gtin.js';

export const barcodesOf = ({ barcode, otherBarcodes }) =>
  [barcode, ...(otherBarcodes ?? [])].filter(Boolean);

export const hasBarcode = (product, code) => barcodesOf(product).map(toGtin).includes(toGtin(code));

/** A product's other barcodes, without any that repeats its main one or an earlier one. */
export const distinctOtherBarcodes = ({ barcode, otherBarcodes }) =>
  otherBarcodes.filter(
    (code, index) => !hasBarcode({ barcode, otherBarcodes: otherBarcodes.slice(0, index) }, code),
  );
