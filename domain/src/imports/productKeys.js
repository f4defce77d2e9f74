import { toGtin } from '../barcodes/gtin.js';
import { cellText } from '../sheets/cellText.js';

export const folded = text => cellText(text).toUpperCase().replace(/’/g, "'");

export const skuKey = ({ sku }) => sku && `sku ${folded(sku)}`;

export const barcodeKey = ({ barcode }) => barcode && `barcode ${toGtin(barcode)}`;

export const NAME_FIELDS = ['name', 'strength', 'form'];

export const nameKey = (product, fields = NAME_FIELDS) =>
  ['name', ...fields.map(field => folded(product[field]).replace(/ /g, ''))].join(' ');

export const CODE_KEYS = { sku: skuKey, barcode: barcodeKey };

export const hasCode = ({ sku, barcode }) => Boolean(sku ?? barcode);

export const lotKey = ({ batchNo }) => `lot ${folded(batchNo)}`;

const isSameLot = (one, other) => lotKey(one) === lotKey(other);

export const isSameBatch = (one, other) => one.expiry === other.expiry && isSameLot(one, other);

export const mayBeSameBatch = (one, other) =>
  one.expiry === other.expiry || isSameLot(one, other) || one.hasMadeUpLot || other.hasMadeUpLot;
