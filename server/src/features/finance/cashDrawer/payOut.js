import { branchOf } from '@ambervial/domain/branchReach';
import { checkDrawerHolds, tillDateOf } from '@ambervial/domain/finance/till';
import { exactMoney } from '@ambervial/domain/money';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { holdTill, readOpenTill } from './openTill.js';

/** Holds the till for money that leaves a branch, and gives the fields that its record needs. */
export const payOut = async (staff, details) => {
  const branch = branchOf(staff, details.branchId);
  const { currency } = staff.tenant;
  const amount = exactMoney(details.amount, currency, 'amount');
  const today = todayAt(branch);
  const businessDate = details.date ?? today;
  const days = await holdTill(branch);
  const tillDate = tillDateOf({ ...details, date: businessDate }, days, today);

  if (tillDate && details.method === 'cash' && details.fromDrawer) {
    // An earlier day's cash may have been spent since.
    for (const date of new Set([tillDate, days.openDate])) {
      checkDrawerHolds(amount, await readOpenTill(staff, { branchId: branch.id, date }), currency);
    }
  }
  return { amount, businessDate, tillDate, branchId: branch.id, membershipId: staff.id };
};
