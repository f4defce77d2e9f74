import { describeQuantity } from '@ambervial/domain/stock/quantity';

/** How much was supplied of what was requested, for one order line or many. */
export const describeFill = (fill, t) =>
  t('analytics.fillRate.units', {
    // Where all is loose, "6 of 6 loose" says so once.
    supplied: describeQuantity(
      fill.requested === 0 && fill.supplied === 0
        ? { qty: fill.suppliedLoose }
        : { qty: fill.supplied, looseQty: fill.suppliedLoose },
      t,
    ),
    requested: describeQuantity({ qty: fill.requested, looseQty: fill.requestedLoose }, t),
  });
