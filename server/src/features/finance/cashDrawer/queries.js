import { queryRow, queryRows, sql } from '../../../db/query.js';

const firstOpenDateOf = branchId => sql`(
  SELECT min(till_date) FROM money_flows
  WHERE branch_id = ${branchId} AND till_date > coalesce(closed_through, '-infinity'))`;

export const readFirstOpenDates = branchIds =>
  queryRows(sql`
    SELECT b.id AS branch_id, ${firstOpenDateOf(sql`b.id`)} AS first_open_date
    FROM branches b LEFT JOIN tills t ON t.branch_id = b.id WHERE b.id = ANY(${branchIds})`);

/**
 * A till's days run from `openedOn` to `lastDay`, which is today unless a change of zone has turned the date back.
 * Money that no close has counted begins on `firstOpenDate`, if there is any, and all of it is there by `openDate`.
 */
export const readTillDays = (branch, today) =>
  queryRow(sql`
    SELECT last_day, closed_through, greatest(last_day, closed_through + 1) AS open_date,
      least(created_on, (SELECT min(till_date) FROM money_flows WHERE branch_id = ${branch.id}), last_day) AS opened_on,
      ${firstOpenDateOf(branch.id)} AS first_open_date,
      coalesce(opening_float, 0) AS first_float
    FROM branches b LEFT JOIN tills t ON t.branch_id = b.id,
      (SELECT greatest(${today}::date, max(date)) AS last_day FROM money_flows WHERE branch_id = ${branch.id}) reached,
      LATERAL (SELECT (b.created_at AT TIME ZONE coalesce(
        (SELECT time_zone FROM former_time_zones WHERE branch_id = b.id AND used_until > b.created_at ORDER BY used_until LIMIT 1),
        b.time_zone))::date AS created_on) created
    WHERE b.id = ${branch.id}`);

/** What was taken, refunded and spent by each method, on the days that one close would count. */
export const sumTillFlows = (branch, firstDate, date) =>
  queryRows(sql`
    SELECT method, sum(taken) AS taken, sum(refunded) AS refunded, sum(spent) AS spent,
      sum(paid_to_suppliers) AS paid_to_suppliers, sum(repaid) AS repaid, sum(put_in) AS put_in, sum(taken_out) AS taken_out
    FROM money_flows WHERE branch_id = ${branch.id} AND till_date BETWEEN ${firstDate} AND ${date} GROUP BY method`);
