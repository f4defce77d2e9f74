import { describeQuantity } from '@ambervial/domain/stock/quantity';

/** The figures of a lot on the count sheet, in words. */
export const describeCount = (lot, t) => ({
  batchNo: lot.batchNo,
  expected: describeQuantity({ qty: lot.expectedQty, looseQty: lot.expectedLooseQty }, t),
  counted: describeQuantity({ qty: lot.countedQty, looseQty: lot.countedLooseQty }, t),
  onShelf: describeQuantity({ qty: lot.shelfQty, looseQty: lot.shelfLooseQty }, t),
});
