import { branchOf } from '@ambervial/domain/branchReach';
import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { branchScope } from '../../finance/dayClose/periodScope.js';
import { reportColumns } from './reportColumns.js';

/** Without `from`, it starts with what has already expired and is still on the shelf. */
export const expiringReport = (staff, query, t) => {
  const { branchIds, today, currency } = branchScope(staff, query.branchId);
  const to = query.to ?? addDays(today, EXPIRING_DAYS);
  const isAtRisk = sql`b.has_units AND b.expiry <= ${to} ${when(query.from, sql`AND b.expiry >= ${query.from}`)}`;
  const { words, figures } = reportColumns(t);

  const batches = branchIds.map(
    branchId => sql`
    SELECT b.id, b.branch_id, b.product_id, p.name, p.strength, p.form, p.pack_size, p.sku,
      b.batch_no, b.expiry, b.qty, b.cost_price, b.qty * b.cost_price AS value
    FROM stock_batches b JOIN products p ON p.id = b.product_id WHERE b.branch_id = ${branchId} AND ${isAtRisk}`,
  );
  const toItem = batch => ({
    ...batch,
    branchName: branchOf(staff, batch.branchId).name,
    value: toCost(batch.value, currency),
  });

  return {
    fileName: t('reports.file.expiring-batches', { to }),
    readPage: page => queryPage(batches, { by: ['expiry', 'id'], toItem }, page),
    readTotals: async () => {
      const totals = await queryRow(sql`
        SELECT count(*)::int AS batch_count, coalesce(sum(qty), 0)::float8 AS qty, coalesce(sum(qty * cost_price), 0) AS value
        FROM stock_batches b WHERE b.branch_id = ANY(${branchIds}) AND ${isAtRisk}`);
      return { ...totals, value: toCost(totals.value, currency) };
    },
    columns: [
      words('expiry'),
      words('product', productLabel),
      words('sku'),
      words('batchNo'),
      words('branchName'),
      ...figures('qty', 'costPrice', 'value'),
    ],
  };
};
