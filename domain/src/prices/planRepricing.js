import Big from 'big.js';
import { toMoney } from '../money.js';
import { isBelowCost, priceFor } from './belowCost.js';
import { roundingSteps, roundUpTo } from './rounding.js';

const plusPercent = (amount, percent) => Big(amount).times(Big(percent).plus(100)).div(100);

const EXACT_PRICE = {
  raise: ({ price }, percent) => plusPercent(price, percent),
  lower: ({ price }, percent) => plusPercent(price, Big(percent).neg()),
  markup: (product, percent) => priceFor(plusPercent(product.costPrice, percent), product),
};

export const REPRICING_METHODS = Object.keys(EXACT_PRICE);

const newPriceOf = (product, { method, percent, roundTo }, currency) => {
  const price = roundUpTo(EXACT_PRICE[method](product, percent), roundTo, currency);
  return method === 'lower' && Big(price).gt(product.price) ? product.price : price;
};

/** A loose unit's own price moves by as much as the pack's. */
const followingLoosePrice = ({ price, loosePrice }, newPrice, currency) =>
  loosePrice && Big(price).gt(0)
    ? toMoney(Big(loosePrice).times(newPrice).div(price), currency)
    : loosePrice;

const lineOf = (product, rule, currency) => {
  const price = newPriceOf(product, rule, currency);
  const loosePrice = followingLoosePrice(product, price, currency);
  return {
    productId: product.id,
    oldPrice: product.price,
    newPrice: price,
    oldLoosePrice: product.loosePrice,
    newLoosePrice: loosePrice,
    isBelowCost: isBelowCost({ ...product, price, loosePrice }, product.costPrice),
  };
};

const belowCostFirst = lines => lines.sort((one, other) => other.isBelowCost - one.isBelowCost);

const planOf = (lines, withoutCost) => ({
  lines: belowCostFirst(lines),
  lineCount: lines.length,
  belowCost: lines.filter(line => line.isBelowCost).length,
  withoutCost,
});

/**
 * What a `{method, percent, roundTo}` rule does to products, each with its `costPrice`: a line for each price that
 * changes, those below cost first. A markup passes over the products `withoutCost`.
 */
export const planRepricing = (products, rule, currency) => {
  const roundTo = rule.roundTo ?? roundingSteps(currency)[0];
  const priceable = products.filter(({ costPrice }) => rule.method !== 'markup' || costPrice > 0);
  const lines = priceable
    .map(product => lineOf(product, { ...rule, roundTo }, currency))
    .filter(line => !Big(line.newPrice).eq(line.oldPrice));
  return planOf(lines, products.length - priceable.length);
};

/** One plan from those of a catalogue's parts. */
export const joinPlans = plans =>
  planOf(
    plans.flatMap(plan => plan.lines),
    plans.reduce((sum, plan) => sum + plan.withoutCost, 0),
  );
