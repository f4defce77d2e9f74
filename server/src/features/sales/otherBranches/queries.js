import { queryRows, sql } from '../../../db/query.js';
import { atEachBranch } from '../../pharmacy/branches/queries.js';

/** What each of the branches that has any of a product can sell of it, by name. */
export const sellableAt = (branches, productId) => {
  const selectStock = (branch, today) => sql`
    SELECT (SELECT name FROM branches WHERE id = ${branch.id}) AS branch_name, sellable, sellable_loose
    FROM stock_of(${branch.id}, ${productId}, ${today}) WHERE sellable + sellable_loose > 0`;
  return queryRows(sql`${atEachBranch(branches, selectStock)} ORDER BY branch_name`);
};
