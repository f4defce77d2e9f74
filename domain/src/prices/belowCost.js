import Big from 'big.js';

// A price includes tax. A cost is that of one pack, without tax.

export const withTax = (cost, { taxRate }) => Big(cost).times(Big(taxRate).plus(100)).div(100);

/** The field, 'price' or 'loosePrice', at which a product sells for less than it cost. */
export const fieldBelowCost = (product, cost) => {
  const { price, sellLoose, loosePrice, packSize } = product;
  const least = withTax(cost ?? 0, product);
  if (least.gt(price)) {
    return 'price';
  }
  return sellLoose && loosePrice && least.gt(Big(loosePrice).times(packSize))
    ? 'loosePrice'
    : undefined;
};

export const isBelowCost = (product, cost) => Boolean(fieldBelowCost(product, cost));
