/** How a pharmacy prices. A cart, an order and a sale each keep a copy, so that a change of it leaves them alone. */
export const pricingOf = ({ pricesIncludeTax = true, cashRounding = null }) => ({
  pricesIncludeTax,
  cashRounding,
});

export const isSamePricing = (one, other) =>
  one.pricesIncludeTax === other.pricesIncludeTax &&
  Number(one.cashRounding) === Number(other.cashRounding);
