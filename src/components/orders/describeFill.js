import { describeQuantity } from '@ambervial/domain/stock/quantity';

/** How much was supplied of what was requested, for one order line or many. */
export const describeFill = (fill, t) =>
  t('analytics.fillRate.units', {
    supplied: describeQuantity({ qty: fill.supplied, looseQty: fill.suppliedLoose }, t),
    requested: describeQuantity({ qty: fill.requested, looseQty: fill.requestedLoose }, t),
  });
