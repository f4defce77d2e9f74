import { splitTakings } from '@ambervial/domain/finance/takings';
import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { periodScope } from '../../finance/dayClose/periodScope.js';
import { sumSales } from '../../finance/dayClose/takings.js';
import { onBusinessDates, timeOf } from '../../sales/till/queries.js';
import { reportColumns } from './reportColumns.js';

const entriesAt = (branch, period) => {
  const inPeriod = sql`e.branch_id = ${branch.id} ${onBusinessDates('e', period)}`;
  const common = sql`
    e.id, e.at, e.business_date AS date, ${timeOf('e', branch)} AS time,
    e.branch_id, ${branch.name}::text AS branch_name`;

  return [
    sql`
      SELECT ${common}, 'sale' AS kind, e.id AS sale_id, receipt_no, discount, total, tax, cost,
        ARRAY(SELECT method FROM payments WHERE sale_id = e.id ORDER BY position) AS methods
      FROM sales e WHERE ${inPeriod}`,
    sql`
      SELECT ${common}, 'refund' AS kind, sale_id, (SELECT receipt_no FROM sales WHERE id = sale_id),
        0 * total AS discount, -total AS total, -tax AS tax, -cost AS cost,
        ARRAY(SELECT method FROM refund_payments WHERE refund_id = e.id ORDER BY position) AS methods
      FROM refunds e WHERE ${inPeriod}`,
  ];
};

export const salesReport = (staff, query, t) => {
  const scope = periodScope(staff, query);
  const entries = scope.branches.flatMap(branch => entriesAt(branch, scope));
  // In place, since spreading a million rows leaves a gigabyte of garbage in the old heap.
  const toItem = entry => Object.assign(entry, splitTakings(entry, scope.currency));
  const { words, figures } = reportColumns(t);
  // Looked up once, since an export may have a million rows.
  const [kinds, methods] = ['reports.kind', 'terms.method'].map(key =>
    t(key, { returnObjects: true }),
  );

  return {
    fileName: t('reports.file.sales', { from: scope.from, to: scope.to }),
    readTotals: () => sumSales(scope),
    readPage: page => queryPage(entries, { by: ['at', 'id'], descending: true, toItem }, page),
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
