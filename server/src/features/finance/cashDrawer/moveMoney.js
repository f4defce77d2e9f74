import { branchOf } from '@ambervial/domain/branchReach';
import { isInClosedCount } from '@ambervial/domain/finance/isInClosedCount';
import { tillDateOf } from '@ambervial/domain/finance/till';
import { exactMoney } from '@ambervial/domain/money';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { shiftOfPayment } from '../shifts/shiftOfPayment.js';
import { holdTill } from './openTill.js';

/** Holds the till for money that comes or goes outside a sale. Gives its record's fields, and the till's `openDate`. */
export const moveMoney = async (staff, details) => {
  const branch = branchOf(staff, details.branchId);
  const amount = exactMoney(details.amount, staff.tenant.currency, 'amount');
  const today = todayAt(branch);
  const businessDate = details.date ?? today;
  const dated = { ...details, date: businessDate };
  const days = await holdTill(branch);

  const fields = {
    amount,
    businessDate,
    tillDate: tillDateOf(dated, days, today),
    inClosedCount: isInClosedCount(dated, days, today),
    openDate: days.openDate,
    branchId: branch.id,
    membershipId: staff.id,
  };
  return { ...fields, shiftId: await shiftOfPayment(staff, { ...details, ...fields }, days) };
};
