import Big from 'big.js';
import { sumOf, toMoney } from '../money.js';
import { daysBetween } from '../time.js';

// Each band, and the most days late that it holds.
const BANDS = { notDue: 0, upTo30: 30, upTo60: 60, upTo90: 90, over90: Infinity };

export const AGES = [...Object.keys(BANDS), 'credit'];

const isLateAge = age => BANDS[age] > 0;

const ageOf = ({ dueDate, openAmount }, today) =>
  Big(openAmount).lt(0)
    ? 'credit'
    : Object.keys(BANDS).find(band => daysBetween(dueDate, today) <= BANDS[band]);

/** Adds up open `{dueDate, openAmount}` entries into a `balance`, the part that is `overdue`, and its `ageing`. */
export const summariseBalance = (entries, today, currency) => {
  const sums = Object.fromEntries(AGES.map(age => [age, Big(0)]));
  for (const entry of entries) {
    const age = ageOf(entry, today);
    sums[age] = sums[age].plus(entry.openAmount);
  }
  const totalOf = ages => toMoney(sumOf(ages.map(age => sums[age])), currency);

  return {
    balance: totalOf(AGES),
    overdue: totalOf(AGES.filter(isLateAge)),
    ageing: Object.fromEntries(AGES.map(age => [age, totalOf([age])])),
  };
};

/** All that is open on charges. Credit with one party or at one branch pays nothing at another. */
export const owedOf = ({ balance, ageing }) => Big(balance).minus(ageing.credit);

export const standingOf = ({ balance, overdue }) =>
  overdue > 0 ? 'overdue' : ['inCredit', 'settled', 'notDue'][Math.sign(balance) + 1];
