import Big from 'big.js';
import { LIMITS } from '../limits.js';

/** Nobody counts drops, so a medicine's stock may be null. */
export const isCounted = ({ stockCount }) => stockCount !== null;

/** What is at home after adding `delta`, held between zero and the limit, with the `change` really made. */
export const applyStockChange = (medicine, delta) => {
  if (!isCounted(medicine)) {
    return { stockCount: null, change: 0 };
  }
  const wanted = Big(medicine.stockCount).plus(delta).toNumber();
  const stockCount = Math.min(Math.max(wanted, 0), LIMITS.quantity);
  return { stockCount, change: Big(stockCount).minus(medicine.stockCount).toNumber() };
};
