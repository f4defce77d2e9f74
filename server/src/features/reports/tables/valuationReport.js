import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { branchScope } from '../../finance/periods/periodScope.js';
import { withDayEnds } from '../../pharmacy/branches/zoneHistory.js';
import { pageOfStockHeld, pageOfStockInTransit, valuationTotals } from './queries.js';
import { reportColumns } from './reportColumns.js';

export const valuationReport = async (staff, query, t) => {
  const scope = branchScope(staff, query.branchId);
  const to = query.to ?? scope.today;
  const branches = await withDayEnds(
    scope.branches.toSorted((one, other) => one.name.localeCompare(other.name)),
    to,
  );
  const valued = row => ({ ...row, value: toCost(row.value, scope.currency) });
  const { words, figures } = reportColumns(t);

  const exportOf = branch => {
    const toItem = row => valued({ ...row, branchName: branch.name });
    return [
      page => pageOfStockHeld([branch], toItem, page),
      page => pageOfStockInTransit(branch, toItem, page),
    ];
  };

  return {
    fileName: t('reports.file.stock-valuation', { to }),
    readTotals: async () => {
      const totals = await valuationTotals(branches);
      return { ...valued(totals), inTransit: toCost(totals.inTransit, scope.currency) };
    },
    readPage: page => pageOfStockHeld(branches, valued, page),
    exported: branches.flatMap(exportOf),
    columns: [
      words('product', productLabel),
      words('sku'),
      ...figures('qty', 'value'),
      words('branchName'),
      words('destination'),
      ...figures('looseQty'),
    ],
  };
};
