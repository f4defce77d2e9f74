import { sumOf, toCost } from '@ambervial/domain/money';
import { periodScope } from '../../finance/periods/periodScope.js';
import { reportColumns } from '../tables/reportColumns.js';
import { sumByTaxRate } from './queries.js';

export const taxReport = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const rates = await sumByTaxRate(scope);
  const money = amount => toCost(amount, scope.currency);
  const taxOn = side => sumOf(rates.filter(rate => rate.side === side).map(rate => rate.tax));
  const items = rates.map(({ net, tax, total, ...rate }) => ({
    ...rate,
    net: money(net),
    tax: money(tax),
    total: money(total),
  }));
  const { words, figures } = reportColumns(t);

  return {
    fileName: t('reports.file.tax', { from: scope.from, to: scope.to }),
    readTotals: () => ({
      onSales: money(taxOn('sales')),
      onPurchases: money(taxOn('purchases')),
      due: money(taxOn('sales').minus(taxOn('purchases'))),
    }),
    readPage: () => ({ items, nextCursor: null }),
    columns: [
      words('kind', rate => t(`books.side.${rate.side}`)),
      ...figures('taxRate', 'net', 'tax', 'total'),
    ],
  };
};
