import { found } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { queryRow, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { branchIdsOf } from '../../http/identify.js';

const stocktakesAt = branchIds => sql`
  SELECT s.id, s.branch_id, s.number, s.status, s.version, s.opened_at, s.closed_at,
    (SELECT staff_name FROM memberships WHERE id = coalesce(s.closed_by, s.opened_by)) AS by_name
  FROM stocktakes s WHERE s.branch_id = ANY(${branchIds}::uuid[])`;

export const listStocktakes = (staff, { branchId, ...page }) =>
  queryPage(stocktakesAt(branchIdsOf(staff, branchId)), { by: ['number'], descending: true }, page);

export const findStocktake = async (staff, id) =>
  found(await queryRow(sql`${stocktakesAt(branchIdsOf(staff))} AND s.id = ${id}`));

/** A stocktake with what its counts add up to. */
export const summarizeStocktake = async (staff, id) => {
  const stocktake = await findStocktake(staff, id);
  const totals = await queryRow(sql`
    SELECT count(DISTINCT product_id)::int AS counted, count(DISTINCT product_id) FILTER (WHERE variance <> 0)::int AS differences,
      coalesce(sum(greatest(variance, 0)), 0)::int AS over_qty, coalesce(sum(greatest(-variance, 0)), 0)::int AS short_qty,
      coalesce(sum(variance * cost_price), 0) AS variance_value
    FROM (SELECT *, counted_qty - expected_qty AS variance FROM stocktake_lines WHERE stocktake_id = ${id}) lines`);
  return {
    ...stocktake,
    ...totals,
    varianceValue: toMoney(totals.varianceValue, staff.tenant.currency),
  };
};
