import { exactMoney } from '../money.js';

/** Those of a product's prices that were entered, held to the currency's places. */
export const exactPrices = ({ price, loosePrice }, currency) => ({
  ...(price && { price: exactMoney(price, currency, 'price') }),
  ...(loosePrice && { loosePrice: exactMoney(loosePrice, currency, 'loosePrice') }),
});
