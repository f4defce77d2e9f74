import { describeQuantity } from '@ambervial/domain/stock/quantity';

/** What a stocktake is `short` and `over` by, in words. */
export const describeTotals = (stocktake, t) => ({
  short: describeQuantity({ qty: stocktake.shortQty, looseQty: stocktake.shortLooseQty }, t),
  over: describeQuantity({ qty: stocktake.overQty, looseQty: stocktake.overLooseQty }, t),
});
