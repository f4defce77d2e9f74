import { queryRows, sql } from '../../server/src/db/query.js';
import { addDailyChanges } from '../../server/src/features/stock/ledger/dailyChanges.js';

/** Makes the daily totals agree with moves that were written or backdated without the ledger. */
export const recountStockChanges = async () => {
  await queryRows(sql`DELETE FROM daily_stock_changes`);
  await queryRows(
    addDailyChanges(
      sql`SELECT m.*, b.cost_price FROM stock_moves m JOIN stock_batches b ON b.id = m.batch_id`,
    ),
  );
};
