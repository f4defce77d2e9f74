import Big from 'big.js';
import { COST_PLACES, sumOf } from '../money.js';
import { valueAtCost } from './valueAtCost.js';

const ROUNDING_PER_PACK = Big(10).pow(-COST_PLACES);

const changeToHeld = (batch, costPrice) => valueAtCost({ ...batch, costPrice }).minus(batch.value);

/**
 * What a corrected cost adds to each batch of the same goods, as `{batch, held, gone}`: for the units that it holds,
 * and for its `goneUnits`. Where the parts must add up to a `total`, the first batch takes what rounding leaves.
 */
export const planCost = (batches, costPrice, total) => {
  const [first, ...others] = batches.map(batch => ({
    batch,
    held: changeToHeld(batch, costPrice),
    gone: valueAtCost({
      looseQty: batch.goneUnits,
      packSize: batch.packSize,
      costPrice: Big(costPrice).minus(batch.costPrice),
    }),
  }));
  const placed = sumOf([first.held, ...others.flatMap(({ held, gone }) => [held, gone])]);
  return [{ ...first, gone: total?.minus(placed) ?? first.gone }, ...others];
};

/** What a batch's value lacks after units came in at a cost that has since been corrected, unless that is only rounding. */
export const costGapOf = batch => {
  const gap = changeToHeld(batch, batch.costPrice);
  return gap.abs().gt(ROUNDING_PER_PACK.times(batch.qty + 1)) ? gap : Big(0);
};
