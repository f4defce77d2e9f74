import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { isExpenseClosed } from '@ambervial/domain/finance/till';
import { toMoney } from '@ambervial/domain/money';
import { DataTypes, Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Expense } from '../../../db/models/index.js';
import { periodScope } from '../periods/periodScope.js';
import { lastClosesAt } from './queries.js';

const presentExpense = (expense, lastClose) => ({
  ...expense.get(),
  staffName: expense.membership.staffName,
  closed: isExpenseClosed(expense, lastClose),
});

export const findExpense = async (staff, id) => {
  const expense = found(await Expense.ofBranches(staff).findByPk(id, { include: 'membership' }));
  const [lastClose] = await lastClosesAt([expense.branchId]);
  return presentExpense(expense, lastClose);
};

const inPeriod = ({ branchIds, from, to }) =>
  Expense.within({ branchId: branchIds, businessDate: { [Op.between]: [from, to] } });

const listExpenses = async (scope, page) => {
  const { items, nextCursor } = await findPage(
    inPeriod(scope),
    { include: 'membership', order: ['businessDate', 'at', 'id'], descending: true },
    page,
  );
  const lastCloses = await lastClosesAt(scope.branchIds);
  const lastCloseAt = ({ branchId }) => lastCloses.find(close => close.branchId === branchId);
  return { items: items.map(item => presentExpense(item, lastCloseAt(item))), nextCursor };
};

export const sumExpenses = async (scope, where) => {
  // As text, since Sequelize would turn the sum into a float.
  const amount = await inPeriod(scope).sum('amount', { where, dataType: DataTypes.TEXT });
  return { amount: toMoney(amount ?? 0, scope.currency) };
};

export const expensesReport = (staff, query, t) => {
  const scope = periodScope(staff, query);
  const column = (name, value = expense => expense[name]) => ({
    title: t(`finance.field.${name}`),
    value,
  });

  return {
    fileName: t('finance.expensesFile', { from: scope.from, to: scope.to }),
    readPage: page => listExpenses(scope, page),
    readTotals: () => sumExpenses(scope),
    columns: [
      { title: t('reports.column.date'), value: expense => expense.businessDate },
      {
        title: t('reports.column.branchName'),
        value: expense => branchOf(staff, expense.branchId).name,
      },
      column('category', expense => t(`finance.category.${expense.category}`)),
      column('method', expense => t(`terms.method.${expense.method}`)),
      { ...column('amount'), isNumber: true },
      column('note'),
      column('staffName'),
    ],
  };
};
