import Big from 'big.js';
import { toMoney } from '../money.js';
import { roundCash } from '../sales/cashRounding.js';
import { isCash } from '../sales/settle.js';

/** A payment's `amount` and `rounding`. Cash for all that is `owed`, exactly or in whole coins, is rounded and settles it. */
export const roundLastPayment = (payment, owed, { cashRounding, currency }) => {
  const inCoins = roundCash(owed, cashRounding);
  const paysOff = isCash(payment) && [owed, inCoins].some(whole => Big(whole).eq(payment.amount));
  return paysOff
    ? { amount: toMoney(inCoins, currency), rounding: toMoney(inCoins.minus(owed), currency) }
    : { amount: payment.amount, rounding: toMoney(0, currency) };
};
