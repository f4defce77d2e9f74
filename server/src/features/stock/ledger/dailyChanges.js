import { sql } from '../../../db/query.js';

/**
 * A statement that adds `moves` (branch_id, at, delta, cost_price) to daily_stock_changes. It takes one of the
 * day's rows that nobody holds, or else adds one, so it never waits and has no place in the order of locks.
 */
export const addDailyChanges = moves => sql`
  INSERT INTO daily_stock_changes AS running (id, branch_id, day_start, qty, value)
  SELECT coalesce((
    SELECT id FROM daily_stock_changes WHERE branch_id = change.branch_id AND day_start = change.day_start
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED), gen_random_uuid()), change.*
  FROM (
    SELECT branch_id, date_trunc('day', at, 'UTC') AS day_start, sum(delta) AS qty, sum(delta * cost_price) AS value
    FROM (${moves}) moves GROUP BY 1, 2
  ) change
  ON CONFLICT (id) DO UPDATE SET qty = running.qty + excluded.qty, value = running.value + excluded.value`;
