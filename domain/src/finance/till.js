import Big from 'big.js';
import { Conflict, Refusal } from '../errors.js';
import { exactMoney, toMoney } from '../money.js';

export const EXPENSE_CATEGORIES = [
  'supplies',
  'stock',
  'wages',
  'rent',
  'utilities',
  'transport',
  'maintenance',
  'other',
];
export const EXPENSE_METHODS = ['cash', 'mobile_money', 'card', 'bank'];

const cashOf = ({ methods }) => methods.find(({ method }) => method === 'cash');

export const expectedCashOf = (till, currency) => {
  const { taken, refunded, spent } = cashOf(till);
  return toMoney(Big(till.openingFloat).plus(taken).minus(refunded).minus(spent), currency);
};

export const cashDifference = (countedCash, expectedCash, currency) =>
  toMoney(Big(countedCash).minus(expectedCash), currency);

/** The figures of a close. `seenCash`, if given, is the expected cash that the person counted against. */
export const planClose = (till, { countedCash, expectedCash: seenCash }, { today, currency }) => {
  if (till.date > today) {
    throw new Refusal('finance.futureClose', {}, { field: 'date' });
  }
  if (till.date <= till.closedThrough) {
    throw new Conflict('finance.alreadyClosed');
  }
  if (seenCash && !Big(seenCash).eq(till.expectedCash)) {
    throw new Conflict('finance.cashMoved');
  }
  return {
    countedCash: exactMoney(countedCash, currency, 'countedCash'),
    diff: cashDifference(countedCash, till.expectedCash, currency),
  };
};

/** The steps from the float to the expected cash, and on to the difference once counted, for screen and PDF. */
export const cashSteps = till => {
  const { taken, refunded, spent } = cashOf(till);
  return [
    { name: 'openingFloat', amount: till.openingFloat },
    { name: 'cashTaken', amount: taken },
    { name: 'cashRefunded', amount: Big(0).minus(refunded) },
    { name: 'cashSpent', amount: Big(0).minus(spent) },
    { name: 'expectedCash', amount: till.expectedCash, isResult: true },
    { name: 'countedCash', amount: till.countedCash },
    { name: 'diff', amount: till.diff, isResult: true },
  ].filter(step => step.amount !== undefined);
};
