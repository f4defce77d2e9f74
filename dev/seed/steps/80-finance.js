import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS, startOfDate } from '@ambervial/domain/time';
import Big from 'big.js';
import { DayClose, Expense } from '../../../server/src/db/models/index.js';
import { queryRows, sql } from '../../../server/src/db/query.js';
import {
  readOpenTill,
  setOpeningFloat,
} from '../../../server/src/features/finance/cashDrawer/openTill.js';
import { closeDay } from '../../../server/src/features/finance/dayClose/dayCloses.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';

export const CLOSED_DAYS = 10;
export const FLOAT = '100.00';

const EXPENSES = [
  [1, 'supplies', '12.50', 'cash', 'Till rolls'],
  [3, 'transport', '18.00', 'cash', 'Fuel for deliveries'],
  [6, 'utilities', '142.30', 'bank', 'Electricity'],
  [8, 'maintenance', '85.00', 'card', 'Fridge service'],
];
export const MISCOUNTS = {
  2: { by: '-2', note: 'Probably wrong change at lunchtime.' },
  7: { by: '0.5' },
};

const keepBooks = async (staff, { id: branchId, timeZone }) => {
  const dateOf = daysAgo => addDays(todayAt({ timeZone }), -daysAgo);
  const hourOf = (date, hour) => Number(startOfDate(date, timeZone)) + hour * HOUR_MS;

  await setOpeningFloat(staff, { branchId, openingFloat: FLOAT, date: dateOf(CLOSED_DAYS) });
  await Expense.bulkCreate(
    EXPENSES.map(([daysAgo, category, amount, method, note]) => {
      const date = dateOf(daysAgo);
      return {
        id: randomUUID(),
        branchId,
        membershipId: staff.id,
        category,
        amount,
        method,
        note,
        businessDate: date,
        tillDate: date,
        at: hourOf(date, 11),
      };
    }),
  );
  for (let daysAgo = CLOSED_DAYS; daysAgo > 0; daysAgo--) {
    const date = dateOf(daysAgo);
    const { by = 0, note } = MISCOUNTS[daysAgo] ?? {};
    const { expectedCash } = await readOpenTill(staff, { branchId, date });
    const { id } = await closeDay(staff, {
      id: randomUUID(),
      branchId,
      date,
      countedCash: Big(expectedCash).plus(by),
      note,
    });
    const at = hourOf(date, 19.25);
    await DayClose.update({ at }, { where: { id } });
    await queryRows(sql`UPDATE audit_logs SET at = ${new Date(at)} WHERE entity_id = ${id}`);
  }
};

export default async ({ harbour, staff: { finance, admin } }) => {
  for (const branch of harbour.branches) {
    await keepBooks(branch.id === finance.branchId ? finance : admin, branch);
  }
};
