import { queryRow, sql } from '../../../db/query.js';
import { clockAt } from '../../pharmacy/branches/zoneHistory.js';
import { todayAt } from '../../stock/ledger/sellable.js';

/**
 * A till's days run from `openedOn` to `lastDay`, which is today unless a change of zone has turned the date back.
 * Money that no close has counted begins on `firstOpenDate`, if there is any, and all of it is there by `openDate`.
 */
export const readTillDays = branch =>
  queryRow(sql`
    WITH flows AS NOT MATERIALIZED (SELECT date, till_date FROM money_flows WHERE branch_id = ${branch.id})
    SELECT last_day, closed_through, greatest(last_day, closed_through + 1) AS open_date,
      least(${clockAt(branch, 'b.created_at')}::date, (SELECT min(till_date) FROM flows), last_day) AS opened_on,
      (SELECT min(till_date) FROM flows WHERE till_date > coalesce(closed_through, '-infinity')) AS first_open_date,
      coalesce(opening_float, 0) AS first_float
    FROM branches b LEFT JOIN tills t ON t.branch_id = b.id,
      (SELECT greatest(${todayAt(branch)}::date, max(date)) AS last_day FROM flows) reached
    WHERE b.id = ${branch.id}`);
