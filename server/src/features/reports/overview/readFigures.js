import { owedOf } from '@ambervial/domain/balances/ageing';
import { NAMED_PERIODS } from '@ambervial/domain/finance/periods';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { addDays, datesOf, inZone, lastDays } from '@ambervial/domain/time';
import Big from 'big.js';
import { col, fn, Op } from 'sequelize';
import { DailySale, Refund, Sale } from '../../../db/models/index.js';
import { readBalance } from '../../balances/entries/readBalances.js';
import { sumSales } from '../../finance/takings/takings.js';

const DAYS_CHARTED = 14;

const byBranch = rows => new Map(rows.map(row => [row.branchId, row]));

/** A morning is compared with a morning, so the day a week ago counts only up to this hour. */
const readSoldWeekAgo = async ({ branches, branchIds, today, currency }) => {
  const until = inZone(Date.now(), branches[0].timeZone).minus({ weeks: 1 });
  const [sales, refunds] = await Promise.all(
    [Sale, Refund].map(model =>
      model.findOne({
        attributes: [[fn('coalesce', fn('sum', col('total')), 0), 'total']],
        where: {
          branchId: branchIds,
          businessDate: addDays(today, -7),
          // Only instants are indexed.
          at: { [Op.between]: [until.minus({ days: 2 }).toJSDate(), until.toJSDate()] },
        },
        raw: true,
      }),
    ),
  );
  return toMoney(Big(sales.total).minus(refunds.total), currency);
};

const readDebt = async ({ staff, branchId, currency }, party) => {
  const balance = await readBalance(staff, { party, branchId });
  return { amount: toMoney(owedOf(balance), currency), overdue: balance.overdue };
};

export const readFigures = async scope => {
  const { branches, branchIds, today, currency, tills } = scope;
  const dates = datesOf(lastDays(DAYS_CHARTED, today));
  const [takings, soldWeekAgo, month, receivable, payable] = await Promise.all([
    DailySale.findAll({ where: { branchId: branchIds, date: dates }, raw: true }),
    readSoldWeekAgo(scope),
    sumSales({ branches, branchIds, currency, ...NAMED_PERIODS.thisMonth(today) }),
    readDebt(scope, ['patient', 'insurer']),
    readDebt(scope, 'supplier'),
  ]);
  const takingsOn = date => takings.filter(row => row.date === date);
  const takingsToday = byBranch(takingsOn(today));
  const tillAt = byBranch(tills);
  const soldOn = date => toMoney(sumOf(takingsOn(date).map(row => row.total)), currency);

  return {
    sold: soldOn(today),
    soldWeekAgo,
    month,
    receivable,
    payable,
    days: dates.map(date => ({ date, sold: soldOn(date) })),
    branches: branches.map(({ id, name }) => {
      const { saleCount = 0, total = 0 } = takingsToday.get(id) ?? {};
      return { ...tillAt.get(id), id, name, saleCount, sold: toMoney(total, currency) };
    }),
  };
};
