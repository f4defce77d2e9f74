import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { lockStock } from './lockStock.js';

/** Saves `{productId, reorderLevel}` rows, one for each product, in the caller's transaction. */
export const setReorderLevels = async (branch, levels) => {
  await lockStock(
    branch,
    levels.map(level => level.productId),
  );
  await queryRows(sql`
    UPDATE stock_levels l SET reorder_level = given.reorder_level
    FROM ${rowsAsTable('given', levels, { productId: 'uuid', reorderLevel: 'int' })}
    WHERE l.branch_id = ${branch.id} AND l.product_id = given.product_id`);
};
