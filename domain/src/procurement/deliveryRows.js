import { hasLots } from '../products/kinds.js';
import { isSameLot } from '../stock/isSameLot.js';
import { outstandingOf } from './purchaseOrders.js';

// A row of the delivery form is a line as it is typed, with its `product`. One that an order put there has an
// `offeredQty`, and one from a file has its `source`.

const blankIfZero = value => (Number(value) ? value : '');

export const rowOf = ({ id, productId, product, source, ...line }) => ({
  id,
  productId,
  product,
  source,
  batchNo: line.batchNo ?? '',
  expiry: line.expiry ?? '',
  qty: line.qty ?? '',
  costPrice: line.costPrice ?? '',
  freeQty: blankIfZero(line.freeQty),
  discountPercent: blankIfZero(line.discountPercent),
  taxRate: blankIfZero(line.taxRate),
});

export const hasExtras = row => Boolean(row.freeQty || row.discountPercent || row.taxRate);

/** A row that is left as its order offered it did not arrive. */
export const isRowEntered = ({ batchNo, expiry, qty, freeQty, offeredQty }) =>
  offeredQty === undefined ||
  `${batchNo}${expiry}${freeQty}`.trim() !== '' ||
  ![0, offeredQty].includes(Number(qty));

/** A row for what `rows` leave of an order's line. Goods without a lot have only their quantity to say that they came. */
export const offeredRow = (line, rows = []) => {
  const left = rows
    .filter(row => row.productId === line.productId)
    .reduce((packs, row) => packs - row.qty, outstandingOf(line));
  const offeredQty = hasLots(line) && left > 0 ? left : 0;
  const { productId, unitCost: costPrice } = line;
  return { ...rowOf({ productId, product: line, costPrice, qty: offeredQty || '' }), offeredQty };
};

export const awaitedWithoutRow = (order, rows) =>
  (order?.lines ?? []).filter(
    line => outstandingOf(line) > 0 && !rows.some(row => row.productId === line.productId),
  );

/** Where a scanned pack belongs: the `index` of the row that `hasIt` already, or else of one without a lot, or -1. */
export const placeOfPack = (rows, { productId, batchNo }) => {
  const find = test => rows.findIndex(row => row.productId === productId && test(row));
  const same = batchNo ? find(row => isSameLot(row, { batchNo })) : -1;
  return { hasIt: same !== -1, index: same === -1 ? find(row => !row.batchNo) : same };
};

/** The first field that a row still needs typed. */
export const firstGapOf = row =>
  [...(hasLots(row.product) ? ['batchNo', 'expiry'] : []), 'qty', 'costPrice'].find(
    field => row[field] === '',
  );

export const needsChecking = ({ productId, source }) => !productId || source?.problems.length > 0;
