import { PROFIT_ACCOUNTS } from '@ambervial/domain/books/accounts';
import { profitOf, profitSteps } from '@ambervial/domain/books/profit';
import { sumExpenses } from '../../finance/expenses/readExpenses.js';
import { periodScope } from '../../finance/periods/periodScope.js';
import { reportColumns } from '../tables/reportColumns.js';
import { readAccountCodes } from './accountCodes.js';
import { sumAccounts } from './queries.js';

export const profitReport = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const [changes, stockBought, codes] = await Promise.all([
    sumAccounts(scope, PROFIT_ACCOUNTS),
    sumExpenses(scope, { category: 'stock' }),
    readAccountCodes(staff),
  ]);
  const profit = profitOf(changes, scope.currency);
  const { words, figures } = reportColumns(t);

  return {
    fileName: t('reports.file.profit', { from: scope.from, to: scope.to }),
    readTotals: () => ({ ...profit.totals, stockBought: stockBought.amount }),
    readPage: () => ({ items: profit.items, nextCursor: null }),
    exported: () => ({ items: profitSteps(profit, t) }),
    columns: [
      words('code', step => codes[step.account]),
      words('account', step => step.name),
      ...figures('amount'),
    ],
  };
};
