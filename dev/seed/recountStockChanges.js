import { DailyMoveValue, DailyStockChange } from '../../server/src/db/models/index.js';
import { queryRows, sql } from '../../server/src/db/query.js';

/** Makes the daily totals agree with moves that were written or backdated without the ledger. */
export const recountStockChanges = async () => {
  await DailyStockChange.destroy({ where: {} });
  await queryRows(sql`
    INSERT INTO daily_stock_changes (id, branch_id, day_start, qty, loose_qty, value)
    SELECT gen_random_uuid(), branch_id, date_trunc('day', at, 'UTC'), sum(delta), sum(loose_delta), sum(value)
    FROM stock_moves GROUP BY 2, 3`);

  await DailyMoveValue.destroy({ where: {} });
  await queryRows(sql`
    INSERT INTO daily_move_values (id, branch_id, date, reason, value)
    SELECT gen_random_uuid(), branch_id, (at AT TIME ZONE time_zone)::date, reason, sum(value)
    FROM stock_moves JOIN branches ON branches.id = branch_id GROUP BY 2, 3, 4`);
};
