import Big from 'big.js';
import { toMoney } from '../money.js';
import { isBelowCost } from './belowCost.js';
import { roundingSteps, roundUpTo } from './rounding.js';

const MOST_ADDED_BY_ROUNDING = 0.03;

/** A price that was round stays round, where that adds little. */
const risenWithCost = (price, { oldCost, newCost }, currency) => {
  const exact = Big(price).times(newCost).div(oldCost);
  if (Big(toMoney(exact, currency)).eq(price)) {
    return price;
  }
  const [finest, ...coarser] = roundingSteps(currency);
  const fitting = coarser.filter(
    step => Big(price).mod(step).eq(0) && exact.times(MOST_ADDED_BY_ROUNDING).gte(step),
  );
  return roundUpTo(exact, fitting.at(-1) ?? finest, currency);
};

/** The `{price, loosePrice}` that keep a product's margin, if its cost has risen and it had one. */
export const priceOffer = (product, costs, currency) => {
  const oldCost = Big(costs.oldCost ?? 0);
  if (oldCost.eq(0) || oldCost.gte(costs.newCost)) {
    return undefined;
  }
  const offer = {
    price: risenWithCost(product.price, costs, currency),
    loosePrice: product.loosePrice && risenWithCost(product.loosePrice, costs, currency),
  };
  const isChange = offer.price !== product.price || offer.loosePrice !== product.loosePrice;
  return isChange && !isBelowCost({ ...product, ...offer }, costs.newCost) ? offer : undefined;
};

/**
 * Those of the `{productId, oldCost, newCost}` whose product's price needs a look, as `{product, offer, …}`.
 * A price that was set `since` the costs were booked has had its look, unless it is still below cost.
 */
export const pricesToReview = (products, costs, { since, currency }) =>
  products.flatMap(product => {
    const [dearest] = costs
      .filter(cost => cost.productId === product.id)
      .sort((one, other) => Big(other.newCost).cmp(one.newCost));
    const isReviewed = new Date(product.priceChangedAt) > new Date(since);
    const offer = isReviewed ? undefined : priceOffer(product, dearest, currency);
    return offer || isBelowCost(product, dearest.newCost) ? [{ ...dearest, product, offer }] : [];
  });
