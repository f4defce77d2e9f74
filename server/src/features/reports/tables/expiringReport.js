import { branchOf } from '@ambervial/domain/branchReach';
import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { branchScope } from '../../finance/periods/periodScope.js';
import { expiringTotals, pageOfExpiring } from './queries.js';
import { reportColumns } from './reportColumns.js';

/** Without `from`, it starts with what has already expired and is still on the shelf. */
export const expiringReport = (staff, query, t) => {
  const { branches, branchIds, today, currency } = branchScope(staff, query.branchId);
  const to = query.to ?? addDays(today, EXPIRING_DAYS);
  const scope = { branches, branchIds, from: query.from, to };
  const { words, figures } = reportColumns(t);

  const toItem = batch => ({
    ...batch,
    branchName: branchOf(staff, batch.branchId).name,
    value: toCost(batch.value, currency),
  });

  return {
    fileName: t('reports.file.expiring-batches', { to }),
    readPage: page => pageOfExpiring(scope, toItem, page),
    readTotals: async () => {
      const totals = await expiringTotals(scope);
      return { ...totals, value: toCost(totals.value, currency) };
    },
    columns: [
      words('expiry'),
      words('product', productLabel),
      words('sku'),
      words('batchNo'),
      words('branchName'),
      ...figures('qty', 'costPrice', 'value', 'looseQty'),
    ],
  };
};
