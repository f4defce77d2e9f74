import { toGtin } from '../barcodes/gtin.js';
import { barcodesOf } from '../products/barcodesOf.js';
import { cellText } from '../sheets/cellText.js';

export const folded = text => cellText(text).toUpperCase().replace(/’/g, "'");

export const skuKey = ({ sku }) => sku && `sku ${folded(sku)}`;

export const barcodeKey = ({ barcode }) => barcode && `barcode ${toGtin(barcode)}`;

export const NAME_FIELDS = ['name', 'strength', 'form'];

export const nameKey = (product, fields = NAME_FIELDS) =>
  ['name', ...fields.map(field => folded(product[field]).replace(/ /g, ''))].join(' ');

/** A product's or a row's SKU and barcodes, each as `{field, code, key}`. */
export const codesOf = ({ sku, barcode, otherBarcodes = [] }) =>
  [
    { field: 'sku', code: sku, key: skuKey({ sku }) },
    { field: 'barcode', code: barcode, key: barcodeKey({ barcode }) },
    ...otherBarcodes.map(code => ({
      field: 'otherBarcodes',
      code,
      key: barcodeKey({ barcode: code }),
    })),
  ].filter(({ code }) => code);

export const codeKeysOf = details => codesOf(details).map(({ key }) => key);

export const hasCode = details => Boolean(details.sku ?? barcodesOf(details)[0]);

export const lotKey = ({ batchNo }) => `lot ${folded(batchNo)}`;

const isSameLot = (one, other) => lotKey(one) === lotKey(other);

export const isSameBatch = (one, other) => one.expiry === other.expiry && isSameLot(one, other);

export const mayBeSameBatch = (one, other) =>
  one.expiry === other.expiry || isSameLot(one, other) || one.hasMadeUpLot || other.hasMadeUpLot;
