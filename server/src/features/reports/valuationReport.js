import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn, spanOfDates, startOfDate } from '@ambervial/domain/time';
import { join, queryRow, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { branchScope } from './periodScope.js';
import { reportColumns } from './reportColumns.js';

const movesWhere = (condition, delta = sql`delta`) => sql`
  SELECT sum(${delta}) AS qty, sum(${delta}) * (SELECT cost_price FROM stock_batches WHERE id = batch_id) AS value
  FROM stock_moves WHERE ${condition} GROUP BY batch_id`;

/** What a branch held of product `p` is what it holds now, less every move since. */
const productStock = (branch, end) => {
  const here = sql`branch_id = ${branch.id} AND product_id = p.id`;
  return sql`
    SELECT qty, qty * cost_price AS value FROM stock_batches WHERE ${here}
    UNION ALL ${movesWhere(sql`${here} AND at >= ${end}`, sql`-delta`)}`;
};

/** All that a branch held is the sum of its earlier days, and of the last day's moves. */
const wholeStock = (branch, end) => {
  const midnight = startOfDate(dateIn(end, 'UTC'), 'UTC');
  return sql`
    SELECT qty, value FROM daily_stock_changes WHERE branch_id = ${branch.id} AND day_start < ${midnight}
    UNION ALL ${movesWhere(sql`branch_id = ${branch.id} AND at >= ${midnight} AND at < ${end}`)}`;
};

/** Adds up `partsAt` for each branch, as `date` ended there. */
const stockAt = (date, { branches }, partsAt) => {
  const parts = branches.map(branch =>
    partsAt(branch, spanOfDates(date, date, branch.timeZone).end),
  );
  return sql`
    SELECT coalesce(sum(qty), 0)::float8 AS qty, coalesce(sum(value), 0) AS value
    FROM (${join(parts, ' UNION ALL ')}) parts`;
};

/** The cost of what these branches had sent, and nobody had booked in, as `date` ended. */
const inTransitAt = (date, { branches }) => {
  const ends = branches.map(({ id, timeZone }) => ({
    fromBranchId: id,
    dayEnd: spanOfDates(date, date, timeZone).end,
  }));
  return sql`
    SELECT coalesce(sum(l.qty * (SELECT cost_price FROM stock_batches WHERE id = l.batch_id)), 0)
    FROM transfers t JOIN ${rowsAsTable('sender', ends, { fromBranchId: 'uuid', dayEnd: 'timestamptz' })} USING (from_branch_id)
    JOIN transfer_lines l ON l.transfer_id = t.id
    WHERE t.tenant_id = ${branches[0].tenantId} AND t.sent_at < day_end AND coalesce(t.closed_at, 'infinity') >= day_end`;
};

export const valuationReport = (staff, query, t) => {
  const scope = branchScope(staff, query.branchId);
  const to = query.to ?? scope.today;
  const valued = row => ({ ...row, value: toCost(row.value, scope.currency) });
  const { words, figures } = reportColumns(t);

  const products = sql`
    SELECT p.id, p.id AS product_id, p.name, p.sort_name, p.strength, p.form, p.pack_size, p.sku, held.*
    FROM products p, LATERAL (${stockAt(to, scope, productStock)}) held
    WHERE p.tenant_id = ${staff.tenantId} AND held.qty > 0`;

  return {
    fileName: t('reports.file.stock-valuation', { to }),
    readTotals: async () => {
      const totals = await queryRow(sql`
        SELECT *, (${inTransitAt(to, scope)}) AS in_transit FROM (${stockAt(to, scope, wholeStock)}) held`);
      return { ...valued(totals), inTransit: toCost(totals.inTransit, scope.currency) };
    },
    readPage: page => queryPage(products, { by: ['sort_name', 'id'], toItem: valued }, page),
    columns: [words('product', productLabel), words('sku'), ...figures('qty', 'value')],
  };
};
