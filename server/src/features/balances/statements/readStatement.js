import { withRunningBalance } from '@ambervial/domain/balances/statement';
import { Refusal } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { DataTypes, Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { BalanceEntry } from '../../../db/models/index.js';

const PAYMENT = { association: 'payment', attributes: ['method'] };

const before = ({ date, id }) => ({
  [Op.or]: [{ date: { [Op.lt]: date } }, { date, id: { [Op.lt]: id } }],
});

/** Gives the readers of a party's statement for a period, either end of which may be left out. */
export const openStatement = (staff, partyId, { branchId, from, to }) => {
  if (from && to && from > to) {
    throw new Refusal('reports.backwards', {}, { field: 'from' });
  }
  const { currency } = staff.tenant;
  const entries = BalanceEntry.ofBranches(staff, branchId);
  const ofParty = (...conditions) => ({ partyId, [Op.and]: conditions.filter(Boolean) });
  const untilEnd = to && { date: { [Op.lte]: to } };
  const inPeriod = ofParty(from && { date: { [Op.gte]: from } }, untilEnd);

  const sum = async condition => {
    const options = { where: ofParty(condition), dataType: DataTypes.TEXT };
    return toMoney((await entries.sum('amount', options)) ?? 0, currency);
  };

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
    const opening = lines.length > 0 ? await sum(before(lines[0])) : 0;
    return { items: turn(withRunningBalance(lines, opening, currency)), nextCursor };
  };

  const readTotals = async () => ({
    openingBalance: from ? await sum({ date: { [Op.lt]: from } }) : toMoney(0, currency),
    closingBalance: await sum(untilEnd),
  });

  return { readPage, readTotals };
};
