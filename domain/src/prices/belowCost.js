import Big from 'big.js';

// A cost is that of one pack, without tax. A product comes with its pharmacy's `pricesIncludeTax`.

/** The price that leaves the pharmacy `amount` after tax. */
export const priceFor = (amount, { taxRate, pricesIncludeTax = true }) =>
  pricesIncludeTax ? Big(amount).times(Big(taxRate).plus(100)).div(100) : Big(amount);

/** The field, 'price' or 'loosePrice', at which a product sells for less than it cost. */
export const fieldBelowCost = (product, cost) => {
  const { price, sellLoose, loosePrice, packSize } = product;
  const least = priceFor(cost ?? 0, product);
  if (least.gt(price)) {
    return 'price';
  }
  return sellLoose && loosePrice && least.gt(Big(loosePrice).times(packSize))
    ? 'loosePrice'
    : undefined;
};

export const isBelowCost = (product, cost) => Boolean(fieldBelowCost(product, cost));
