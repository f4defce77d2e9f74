import { DailyStockChange } from '../../server/src/db/models/index.js';
import { queryRows, sql } from '../../server/src/db/query.js';

/** Makes the daily totals agree with moves that were written or backdated without the ledger. */
export const recountStockChanges = async () => {
  await DailyStockChange.destroy({ where: {} });
  await queryRows(sql`
    INSERT INTO daily_stock_changes (id, branch_id, day_start, qty, value)
    SELECT gen_random_uuid(), m.branch_id, date_trunc('day', m.at, 'UTC'), sum(m.delta), sum(m.delta * b.cost_price)
    FROM stock_moves m JOIN stock_batches b ON b.id = m.batch_id GROUP BY 2, 3`);
};
