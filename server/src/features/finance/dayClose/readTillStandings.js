import { addDays } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { DayClose } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readFirstOpenDates } from '../cashDrawer/queries.js';

const RECENT_DAYS = 7;

/** For each branch, its `lastClose` if that is recent, and the earlier day that its till is `openSince`. Either may be null. */
export const readTillStandings = async ({ branches, branchIds, today }) => {
  const [openDates, closes] = await Promise.all([
    readFirstOpenDates(branchIds),
    DayClose.findAll({
      attributes: ['branchId', 'date', 'diff'],
      where: { branchId: branchIds, date: { [Op.gte]: addDays(today, -RECENT_DAYS) } },
      order: [['date', 'DESC']],
      raw: true,
    }),
  ]);
  return branches.map(branch => {
    const own = rows => rows.find(row => row.branchId === branch.id);
    const { firstOpenDate } = own(openDates);
    return {
      branchId: branch.id,
      lastClose: own(closes) ?? null,
      openSince: firstOpenDate && firstOpenDate < todayAt(branch) ? firstOpenDate : null,
    };
  });
};
