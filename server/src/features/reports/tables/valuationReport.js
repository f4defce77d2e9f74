import { toCost } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn, startOfDate } from '@ambervial/domain/time';
import { join, queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { branchScope } from '../../finance/dayClose/periodScope.js';
import { endOfDayAt } from '../../pharmacy/branches/zoneHistory.js';
import { reportColumns } from './reportColumns.js';

const movesWhere = (condition, delta = sql`delta`) => sql`
  SELECT sum(${delta}) AS qty, sum(${delta}) * (SELECT cost_price FROM stock_batches WHERE id = batch_id) AS value
  FROM stock_moves WHERE ${condition} GROUP BY batch_id`;

/** What a branch held of product `p` is what it holds now, less every move since. */
const productStock = ({ id, end }) => {
  const here = sql`branch_id = ${id} AND product_id = p.id`;
  return sql`
    SELECT qty, qty * cost_price AS value FROM stock_batches WHERE ${here}
    UNION ALL ${movesWhere(sql`${here} AND at >= ${end}`, sql`-delta`)}`;
};

/** All that a branch held is the sum of its earlier days, and of the last day's moves. */
const wholeStock = ({ id, end }) => {
  const midnight = startOfDate(dateIn(end, 'UTC'), 'UTC');
  return sql`
    SELECT qty, value FROM daily_stock_changes WHERE branch_id = ${id} AND day_start < ${midnight}
    UNION ALL ${movesWhere(sql`branch_id = ${id} AND at >= ${midnight} AND at < ${end}`)}`;
};

/** Adds up `partsAt` for each branch, as the day ended there. */
const stockAt = (branches, partsAt) => sql`
  SELECT coalesce(sum(qty), 0)::float8 AS qty, coalesce(sum(value), 0) AS value
  FROM (${join(branches.map(partsAt), ' UNION ALL ')}) parts`;

/** What a branch had sent, and nobody had booked in, as the day ended. */
const sentFrom = ({ id, tenantId, end }) => sql`
  SELECT b.product_id, t.to_branch_id, sum(l.qty) AS qty, sum(l.qty * b.cost_price) AS value
  FROM transfers t JOIN transfer_lines l ON l.transfer_id = t.id JOIN stock_batches b ON b.id = l.batch_id
  WHERE t.tenant_id = ${tenantId} AND t.from_branch_id = ${id} AND t.sent_at < ${end} AND (t.closed_at IS NULL OR t.closed_at >= ${end})
  GROUP BY 1, 2`;

const PRODUCT_COLUMNS = sql`p.id, p.name, p.sort_name, p.strength, p.form, p.pack_size, p.sku`;

const productsAt = branches => sql`
  SELECT ${PRODUCT_COLUMNS}, p.id AS product_id, held.*
  FROM products p, LATERAL (${stockAt(branches, productStock)}) held
  WHERE p.tenant_id = ${branches[0].tenantId} AND held.qty > 0`;

const productsSentFrom = branch => sql`
  SELECT ${PRODUCT_COLUMNS}, sent.*, (SELECT name FROM branches WHERE id = to_branch_id) AS destination
  FROM (${sentFrom(branch)}) sent JOIN products p ON p.id = sent.product_id`;

export const valuationReport = async (staff, query, t) => {
  const scope = branchScope(staff, query.branchId);
  const to = query.to ?? scope.today;
  const branches = await Promise.all(
    scope.branches
      .toSorted((one, other) => one.name.localeCompare(other.name))
      .map(async branch => ({ ...branch, end: await endOfDayAt(branch, to) })),
  );
  const valued = row => ({ ...row, value: toCost(row.value, scope.currency) });
  const by = ['sort_name', 'id'];
  const { words, figures } = reportColumns(t);

  const exportOf = branch => {
    const toItem = row => valued({ ...row, branchName: branch.name });
    return [
      page => queryPage(productsAt([branch]), { by, toItem }, page),
      page => queryPage(productsSentFrom(branch), { by: [...by, 'to_branch_id'], toItem }, page),
    ];
  };

  return {
    fileName: t('reports.file.stock-valuation', { to }),
    readTotals: async () => {
      const totals = await queryRow(sql`
        SELECT held.*, sent.value AS in_transit
        FROM (${stockAt(branches, wholeStock)}) held, (${stockAt(branches, sentFrom)}) sent`);
      return { ...valued(totals), inTransit: toCost(totals.inTransit, scope.currency) };
    },
    readPage: page => queryPage(productsAt(branches), { by, toItem: valued }, page),
    exported: branches.flatMap(exportOf),
    columns: [
      words('product', productLabel),
      words('sku'),
      ...figures('qty', 'value'),
      words('branchName'),
      words('destination'),
    ],
  };
};
