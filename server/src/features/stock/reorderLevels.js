import { queryRows, sql } from '../../db/query.js';
import { rowsAsTable } from '../../db/rowsAsTable.js';
import { lockStock } from './lockStock.js';

/** Saves `{productId, reorderLevel}` rows, one for each product, in the caller's transaction. */
export const setReorderLevels = async (branch, levels) => {
  // The ledger writes the same rows, and takes this lock first.
  await lockStock(
    branch,
    levels.map(level => level.productId),
  );
  await queryRows(sql`
    INSERT INTO stock_levels (branch_id, product_id, reorder_level)
    SELECT ${branch.id}, product_id, reorder_level FROM ${rowsAsTable('given', levels, { productId: 'uuid', reorderLevel: 'int' })}
    ORDER BY product_id
    ON CONFLICT (branch_id, product_id) DO UPDATE SET reorder_level = excluded.reorder_level`);
};
