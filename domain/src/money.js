import Big from 'big.js';
import currencies from 'currency-codes';
import { Refusal } from './errors.js';

export const COST_PLACES = 4;
export const PAYMENT_METHODS = ['cash', 'mobile_money', 'card', 'insurance'];
/** A sale to a patient may also be left on their account. */
export const SALE_METHODS = [...PAYMENT_METHODS, 'account'];

// ISO 4217, not Intl, whose places differ between platforms.
const PLACES = new Map(currencies.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = [...PLACES.keys()];

export const placesOf = currency => PLACES.get(currency);

/** Rounds half up to the currency's places and gives the decimal string that we store and send. */
export const toMoney = (amount, currency) =>
  Big(amount).round(placesOf(currency), Big.roundHalfUp).toFixed(placesOf(currency));

export const sumOf = amounts => amounts.reduce((sum, amount) => sum.plus(amount), Big(0));

export const leastOf = (...amounts) =>
  amounts.reduce((least, amount) => (least.lte(amount) ? least : Big(amount)), Big(amounts[0]));

/** For an amount that someone entered: one finer than the currency is refused, never rounded. */
export const exactMoney = (amount, currency, field) => {
  const money = toMoney(amount, currency);
  if (!Big(money).eq(amount)) {
    throw new Refusal(
      'validation.currencyPlaces',
      { currency, places: placesOf(currency) },
      { field },
    );
  }
  return money;
};

export const withAtLeastPlaces = (amount, places) =>
  Big(amount).round(places).eq(amount) ? Big(amount).toFixed(places) : Big(amount).toFixed();

/** A cost keeps any places finer than the currency's, so that a column of them adds up to its total. */
export const toCost = (amount, currency) => withAtLeastPlaces(amount, placesOf(currency));
