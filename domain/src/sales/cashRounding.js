import Big from 'big.js';
import { Refusal } from '../errors.js';
import { placesOf, toMoney } from '../money.js';
import { isCash, owedAfter, settle } from './settle.js';

const COINS = [
  0.005, 0.01, 0.025, 0.05, 0.1, 0.2, 0.25, 0.5, 1, 5, 10, 25, 50, 100, 250, 500, 1000,
];

const inCash = amount => ({ method: 'cash', amount, paymentRef: null });

/** What a currency's smallest coin or note may be, where that is more than its smallest unit. */
export const smallestCoins = currency => {
  const unit = Big(10).pow(-placesOf(currency));
  return COINS.filter(coin => unit.lt(coin) && Big(coin).mod(unit).eq(0)).map(coin =>
    toMoney(coin, currency),
  );
};

export const checkedCoin = (amount, currency) => {
  const coins = smallestCoins(currency);
  const coin = coins.find(one => Big(one).eq(amount));
  if (!coin) {
    throw new Refusal('pricing.notACoin', { coins: coins.join(', ') }, { field: 'cashRounding' });
  }
  return coin;
};

/** An amount in whole coins: the nearest, unless `mode` says otherwise. */
export const roundCash = (amount, coin, mode = Big.roundHalfUp) =>
  coin ? Big(amount).div(coin).round(0, mode).times(coin) : Big(amount);

/** What a `{total, cashRounding}` bill comes to with these payments. Only the part left to cash is rounded. */
export const payableWith = ({ total, cashRounding }, payments) => {
  const leftToCash = owedAfter(
    total,
    payments.filter(payment => !isCash(payment)),
  );
  return payments.some(isCash) && leftToCash.gt(0)
    ? roundCash(leftToCash, cashRounding).minus(leftToCash).plus(total)
    : Big(total);
};

/** What one more payment by `method` has to be, to pay a bill off. */
export const dueBy = (method, bill, payments) => {
  const exact = owedAfter(bill.total, payments);
  return method !== 'cash' && exact.gt(0)
    ? exact
    : owedAfter(payableWith(bill, [...payments, inCash(0)]), payments);
};

/** What changed hands for a sale or a refund. */
export const roundedTotalOf = ({ total, rounding = 0 }) => Big(total).plus(rounding);

/** `settle` for a bill, which also gives its `rounding`. Cash that covers the unrounded total is never short. */
export const settleBill = (bill, tendered, currency) => {
  const payable = payableWith(bill, tendered);
  const rounding = payable.minus(bill.total);
  const short = owedAfter(payable, tendered);
  const isUnrounded = short.gt(0) && short.lte(rounding);
  const { payments, change } = settle(
    payable,
    isUnrounded ? [...tendered, inCash(short)] : tendered,
    currency,
  );
  // A refund needs the cash payment to share in, even where it was rounded to nothing.
  const isRoundedAway = !rounding.eq(0) && !payments.some(isCash);
  return {
    payments: isRoundedAway ? [...payments, inCash(toMoney(0, currency))] : payments,
    change,
    rounding: toMoney(rounding, currency),
  };
};
