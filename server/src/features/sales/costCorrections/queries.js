import { addDays, spanOfDates } from '@ambervial/domain/time';
import { queryRow, sql } from '../../../db/query.js';
import { atEachBranch } from '../../pharmacy/branches/queries.js';
import { clockAt } from '../receipts/queries.js';

/** Selects the `cost` that corrections added to goods which had already left a branch, on the `date` of each. */
export const selectCostCorrections = ({ branches, from, to }) => {
  const { start, end } = spanOfDates(addDays(from, -1), addDays(to, 1), 'UTC');
  const selectAt = branch => sql`
    SELECT id, branch_id, product_id, at, date, -value AS cost
    FROM stock_moves move, LATERAL (SELECT ${clockAt(branch, sql`move.at`)}::date AS date) day
    WHERE reason = 'recost' AND branch_id = ${branch.id} AND at >= ${start} AND at < ${end}
      AND date BETWEEN ${from} AND ${to}`;
  return atEachBranch(branches, selectAt);
};

export const sumCostCorrections = scope =>
  queryRow(
    sql`SELECT coalesce(sum(cost), 0) AS cost FROM (${selectCostCorrections(scope)}) corrections`,
  );
