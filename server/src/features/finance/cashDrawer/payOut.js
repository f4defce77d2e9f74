import { checkDrawerHolds } from '@ambervial/domain/finance/till';
import { moveMoney } from './moveMoney.js';
import { readOpenTill } from './openTill.js';

/** `moveMoney` for money that leaves a branch. Cash `fromDrawer` must be there. */
export const payOut = async (staff, details) => {
  const { openDate, ...fields } = await moveMoney(staff, details);
  const { amount, branchId, tillDate } = fields;

  if (tillDate && details.method === 'cash' && details.fromDrawer) {
    // An earlier day's cash may have been spent since.
    for (const date of new Set([tillDate, openDate])) {
      const till = await readOpenTill(staff, { branchId, date });
      checkDrawerHolds(amount, till, staff.tenant.currency);
    }
  }
  return fields;
};
