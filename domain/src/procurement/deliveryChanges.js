import Big from 'big.js';
import { productLabel } from '../products/productLabel.js';

const DETAILS = [
  'supplierId',
  'supplierName',
  'invoiceNo',
  'invoiceDate',
  'dueDate',
  'discount',
  'total',
];
const LINE_TERMS = [
  'batchNo',
  'expiry',
  'qty',
  'freeQty',
  'costPrice',
  'discountPercent',
  'taxRate',
];
const DECIMALS = ['discount', 'total', 'costPrice', 'discountPercent', 'taxRate'];

const pick = (record, fields) =>
  record ? Object.fromEntries(fields.map(field => [field, record[field]])) : null;

/** The fields in which the two sides of a change differ. */
export const changedFields = ({ before, after }) =>
  [...DETAILS, ...LINE_TERMS]
    .filter(field => field in after)
    .filter(field =>
      DECIMALS.includes(field)
        ? !Big(before[field]).eq(after[field])
        : before[field] !== after[field],
    );

/** What a correction keeps on record: the `details`, and each line that changed, `before` and `after` it. */
export const changesOf = (booked, corrected, products) => ({
  details: { before: pick(booked, DETAILS), after: pick(corrected, DETAILS) },
  lines: corrected.pairs
    .map(({ before, after }) => {
      const { productId } = before ?? after;
      return {
        productId,
        name: productLabel(products.get(productId)),
        before: pick(before, LINE_TERMS),
        after: pick(after, LINE_TERMS),
      };
    })
    .filter(line => !line.before || !line.after || changedFields(line).length > 0),
});

export const changesNothing = ({ details, lines }) =>
  lines.length === 0 && changedFields(details).length === 0;
