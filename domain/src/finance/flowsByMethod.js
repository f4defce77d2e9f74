import Big from 'big.js';
import { PAYMENT_METHODS, toMoney } from '../money.js';
import { EXPENSE_METHODS } from './till.js';

const METHODS = [...new Set([...PAYMENT_METHODS, ...EXPENSE_METHODS])];

/**
 * What was taken, refunded and spent by every method, given the sums of those that were used.
 * Only a method that paid suppliers has `paidToSuppliers`.
 */
export const flowsByMethod = (sums, currency) =>
  METHODS.map(method => {
    const {
      taken = 0,
      refunded = 0,
      spent = 0,
      paidToSuppliers = 0,
    } = sums.find(sum => sum.method === method) ?? {};
    return {
      method,
      taken: toMoney(taken, currency),
      refunded: toMoney(refunded, currency),
      spent: toMoney(spent, currency),
      ...(!Big(paidToSuppliers).eq(0) && { paidToSuppliers: toMoney(paidToSuppliers, currency) }),
    };
  });
