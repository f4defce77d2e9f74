import Big from 'big.js';
import { LIMITS } from '../limits.js';

/** What is at home after adding `delta`, held between zero and the limit, with the `change` really made. */
export const applyStockChange = (medicine, delta) => {
  const wanted = Big(medicine.stockCount).plus(delta).toNumber();
  const stockCount = Math.min(Math.max(wanted, 0), LIMITS.quantity);
  return { stockCount, change: Big(stockCount).minus(medicine.stockCount).toNumber() };
};
