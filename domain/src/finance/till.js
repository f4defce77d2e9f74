import Big from 'big.js';
import { Conflict, Refusal } from '../errors.js';
import { exactMoney, sumOf, toMoney } from '../money.js';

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

const cashOf = ({ cash, methods }) => cash ?? methods.find(({ method }) => method === 'cash');

const cashMoves = till => {
  const { taken, repaid, refunded, spent, paidToSuppliers, putIn, takenOut } = cashOf(till);
  const furtherFloats = till.shifts?.furtherFloats ?? 0;
  const paidOut = (name, amount) => ({ name, amount: Big(0).minus(amount) });
  return [
    { name: 'openingFloat', amount: till.openingFloat },
    ...(Big(furtherFloats).gt(0) ? [{ name: 'furtherFloats', amount: furtherFloats }] : []),
    { name: 'cashTaken', amount: taken },
    ...(repaid ? [{ name: 'cashRepaid', amount: repaid }] : []),
    ...(putIn ? [{ name: 'cashPutIn', amount: putIn }] : []),
    paidOut('cashRefunded', refunded),
    paidOut('cashSpent', spent),
    ...(paidToSuppliers ? [paidOut('cashToSuppliers', paidToSuppliers)] : []),
    ...(takenOut ? [paidOut('cashTakenOut', takenOut)] : []),
  ];
};

export const expectedCashOf = (till, currency) =>
  toMoney(sumOf(cashMoves(till).map(move => move.amount)), currency);

export const cashDifference = (countedCash, expectedCash, currency) =>
  toMoney(Big(countedCash).minus(expectedCash), currency);

const checkOpen = (date, { openedOn, closedThrough }) => {
  if (date <= closedThrough) {
    throw new Conflict('finance.alreadyClosed');
  }
  if (date < openedOn) {
    throw new Refusal('finance.beforeOpening', {}, { field: 'date' });
  }
};

const checkNotAfter = (date, lastDate) => {
  if (date > lastDate) {
    throw new Refusal('finance.futureDate', {}, { field: 'date' });
  }
};

export const checkFloatDate = (date, days) => {
  checkNotAfter(date, days.openDate);
  checkOpen(date, days);
};

/**
 * The day whose close counts money paid out, or null for none. Cash that left on a closed day was already missing from
 * that day's count, so it must not lower a later one.
 */
export const tillDateOf = ({ date, method, fromDrawer }, days, today) => {
  checkNotAfter(date, today);
  if (method === 'cash' && fromDrawer === false) {
    return null;
  }
  if (date === today) {
    return days.openDate;
  }
  return date <= days.closedThrough || date < days.openedOn ? null : date;
};

export const isInOpenTill = ({ tillDate }, { closedThrough }) =>
  Boolean(tillDate) && (!closedThrough || tillDate > closedThrough);

/**
 * The day whose close counts a payment's cancellation, or null for none. A closed day's count already showed the cash
 * that never left, so a later day expects it only if it comes back `toDrawer`.
 */
export const tillDateOfCancellation = ({ method, tillDate }, { toDrawer }, days) => {
  if (isInOpenTill({ tillDate }, days)) {
    return tillDate;
  }
  return method === 'cash' && toDrawer ? days.openDate : null;
};

/** Whether a close has made an expense final. One that no close counts is final once a close has followed it. */
export const isExpenseClosed = ({ tillDate, at }, lastClose) =>
  Boolean(lastClose) && (tillDate ? tillDate <= lastClose.date : at < lastClose.at);

export const checkDrawerHolds = (amount, { expectedCash }, currency) => {
  if (Big(amount).gt(expectedCash)) {
    throw new Refusal('finance.beyondDrawer', { expectedCash, currency }, { field: 'amount' });
  }
};

export const openShiftOf = till => till.shifts?.items.find(shift => !shift.endedAt);

/** The figures of a close. `seenCash`, if given, is the expected cash that the person counted against. */
export const planClose = (till, { countedCash, expectedCash: seenCash }, { days, currency }) => {
  if (till.date > days.lastDay) {
    throw new Refusal('finance.futureClose', {}, { field: 'date' });
  }
  checkOpen(till.date, days);
  const openShift = openShiftOf(till);
  if (openShift) {
    throw new Conflict('shifts.stillOpen', { name: openShift.staffName });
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
export const cashSteps = till =>
  [
    ...cashMoves(till),
    { name: 'expectedCash', amount: till.expectedCash, isResult: true },
    { name: 'countedCash', amount: till.countedCash },
    { name: 'diff', amount: till.diff, isResult: true },
  ].filter(step => step.amount !== undefined);
