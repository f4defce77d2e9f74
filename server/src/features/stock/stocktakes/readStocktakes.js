import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { followCounts, questionsOf } from './followCounts.js';
import { readTotals } from './queries.js';

const stocktakesAt = branchIds => sql`
  SELECT s.id, s.branch_id, s.number, s.status, s.version, s.opened_at, s.closed_at,
    (SELECT staff_name FROM memberships WHERE id = coalesce(s.closed_by, s.opened_by)) AS by_name
  FROM stocktakes s WHERE s.branch_id = ANY(${branchIds}::uuid[])`;

export const listStocktakes = (staff, { branchId, ...page }) =>
  queryPage(stocktakesAt(branchIdsOf(staff, branchId)), { by: ['number'], descending: true }, page);

export const findStocktake = async (staff, id) =>
  found(await queryRow(sql`${stocktakesAt(branchIdsOf(staff))} AND s.id = ${id}`));

/** A stocktake with what posting it changes, and the number of its questions. */
export const summarizeStocktake = async (staff, id) => {
  const stocktake = await findStocktake(staff, id);
  const current = await followCounts(staff, stocktake);
  const totals = await readTotals(current);
  return {
    ...stocktake,
    ...totals,
    questions: questionsOf(current).length,
    varianceValue: toMoney(totals.varianceValue, staff.tenant.currency),
  };
};
