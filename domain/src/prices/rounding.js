import Big from 'big.js';
import { placesOf, toMoney } from '../money.js';

// In a currency's smallest unit.
const STEPS = [1, 5, 10, 50, 100, 500, 1000, 5000, 10000];

/** The amounts that prices are rounded to, from the finest. */
export const roundingSteps = currency =>
  STEPS.map(step => toMoney(Big(step).div(10 ** placesOf(currency)), currency));

export const roundUpTo = (amount, step, currency) =>
  toMoney(Big(amount).div(step).round(0, Big.roundUp).times(step), currency);
