import { branchOf } from '@ambervial/domain/branchReach';
import { splitTakings } from '@ambervial/domain/finance/takings';
import { toMoney } from '@ambervial/domain/money';
import { inZone } from '@ambervial/domain/time';
import { periodScope } from '../../finance/periods/periodScope.js';
import { sumSales } from '../../finance/takings/takings.js';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { pageOfSalesAndRefunds } from './queries.js';
import { reportColumns } from './reportColumns.js';

export const salesReport = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const zoneAt = await readZoneHistory(scope.branches);
  // In place, since spreading a million rows leaves a gigabyte of garbage in the old heap.
  const toItem = entry =>
    Object.assign(entry, splitTakings(entry, scope.currency), {
      discount: toMoney(entry.discount, scope.currency),
      branchName: branchOf(staff, entry.branchId).name,
      time: inZone(entry.at, zoneAt(entry.branchId, entry.at)).toFormat('HH:mm'),
    });
  const { words, figures } = reportColumns(t);
  // Looked up once, since an export may have a million rows.
  const [kinds, methods] = ['reports.kind', 'terms.method'].map(key =>
    t(key, { returnObjects: true }),
  );

  return {
    fileName: t('reports.file.sales', { from: scope.from, to: scope.to }),
    readTotals: () => sumSales(scope),
    readPage: page => pageOfSalesAndRefunds(scope, toItem, page),
    columns: [
      words('date'),
      words('time'),
      words('branchName'),
      words('kind', entry => kinds[entry.kind]),
      words('receiptNo'),
      words('methods', entry => entry.methods.map(method => methods[method]).join(' + ')),
      ...figures('discount', 'total', 'tax', 'revenue', 'cost', 'margin'),
    ],
  };
};
