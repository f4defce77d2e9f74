import { withRunningBalance } from '@ambervial/domain/balances/statement';
import { branchIdsOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { BalanceEntry } from '../../../db/models/index.js';
import { readBalanceAfter, readBalanceBefore } from './queries.js';

const PAYMENT = { association: 'payment', attributes: ['method'] };

/** Gives the readers of a party's statement for a period, either end of which may be left out. */
export const openStatement = (staff, partyId, { branchId, from, to }) => {
  if (from && to && from > to) {
    throw new Refusal('reports.backwards', {}, { field: 'from' });
  }
  const { currency } = staff.tenant;
  const entries = BalanceEntry.ofBranches(staff, branchId);
  const account = { partyId, branchIds: branchIdsOf(staff, branchId) };
  const ends = [from && { date: { [Op.gte]: from } }, to && { date: { [Op.lte]: to } }];
  const inPeriod = { partyId, [Op.and]: ends.filter(Boolean) };

  const readPage = async (page, { descending = false } = {}) => {
    const { items, nextCursor } = await findPage(
      entries,
      { where: inPeriod, include: PAYMENT, order: ['date', 'id'], descending },
      page,
    );
    const turn = rows => (descending ? rows.toReversed() : rows);
    const lines = turn(items).map(item => ({
      ...item.get(),
      method: item.payment?.method ?? null,
    }));
    const opening = lines.length > 0 ? await readBalanceBefore(account, lines[0]) : 0;
    return { items: turn(withRunningBalance(lines, opening, currency)), nextCursor };
  };

  const readTotals = async () => ({
    openingBalance: toMoney(from ? await readBalanceBefore(account, { date: from }) : 0, currency),
    closingBalance: toMoney(await readBalanceAfter(account, to), currency),
  });

  return { readPage, readTotals };
};
