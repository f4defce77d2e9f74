import Big from 'big.js';
import { PAYMENT_METHODS, toMoney } from '../money.js';
import { EXPENSE_METHODS } from './till.js';

const METHODS = [...PAYMENT_METHODS, ...EXPENSE_METHODS];
const FLOWS = ['taken', 'refunded', 'spent'];
const RARER_FLOWS = ['repaid', 'paidToSuppliers', 'putIn', 'takenOut'];

/**
 * What was taken, refunded and spent by every method, given the sums of those that were used.
 * The method `account` is listed only where it was used, and so are the rarer flows.
 */
export const flowsByMethod = (sums, currency) =>
  [...new Set([...METHODS, ...sums.map(sum => sum.method)])].map(method => {
    const amounts = sums.find(sum => sum.method === method) ?? {};
    const flows = [...FLOWS, ...RARER_FLOWS.filter(flow => !Big(amounts[flow] ?? 0).eq(0))];
    return {
      method,
      ...Object.fromEntries(flows.map(flow => [flow, toMoney(amounts[flow] ?? 0, currency)])),
    };
  });
