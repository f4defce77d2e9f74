import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { spanOfDates } from '@ambervial/domain/time';
import { join, queryRow, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { branchScope } from './periodScope.js';
import { reportColumns } from './reportColumns.js';

/** Stock at the end of a day is today's stock less every move since. `condition` may narrow by product_id. */
const stockAt = (date, { branches, branchIds }, condition) => {
  const since = branches.map(
    branch => sql`
    SELECT batch_id, sum(delta) AS qty FROM stock_moves
    WHERE branch_id = ${branch.id} AND at >= ${spanOfDates(date, date, branch.timeZone).end} AND ${condition}
    GROUP BY batch_id`,
  );

  return sql`
    SELECT coalesce(sum(qty), 0)::float8 AS qty, coalesce(sum(qty * cost_price), 0) AS value
    FROM (
      SELECT qty, cost_price FROM stock_batches WHERE branch_id = ANY(${branchIds}) AND ${condition}
      UNION ALL
      SELECT -moved.qty, cost_price FROM (${join(since, ' UNION ALL ')}) moved JOIN stock_batches ON id = batch_id
    ) parts`;
};

export const valuationReport = (staff, query, t) => {
  const scope = branchScope(staff, query.branchId);
  const to = query.to ?? scope.today;
  const valued = row => ({ ...row, value: toCost(row.value, scope.currency) });
  const { words, figures } = reportColumns(t);

  const products = sql`
    SELECT p.id, p.id AS product_id, p.name, p.sort_name, p.strength, p.form, p.pack_size, p.sku, held.*
    FROM products p, LATERAL (${stockAt(to, scope, sql`product_id = p.id`)}) held
    WHERE p.tenant_id = ${staff.tenantId} AND held.qty > 0`;

  return {
    fileName: t('reports.file.stock-valuation', { to }),
    readTotals: async () => valued(await queryRow(stockAt(to, scope, sql`true`))),
    readPage: page => queryPage(products, { by: ['sort_name', 'id'], toItem: valued }, page),
    columns: [words('product', productLabel), words('sku'), ...figures('qty', 'value')],
  };
};
