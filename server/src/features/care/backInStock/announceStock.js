import { queryRows, sql, when } from '../../../db/query.js';
import { listedBranches } from '../../pharmacy/directory/listedBranches.js';
import { joinStock } from '../../stock/ledger/sellable.js';
import { publishNotices } from '../notices/publishNotices.js';

/** Tells the people who wait for products that can be sold again. Ending the wait in the same statement makes it once. */
export const announceStock = async (branch, productIds) =>
  publishNotices(
    await queryRows(sql`
      WITH ended AS (
        DELETE FROM stock_alerts
        WHERE branch_id = ${branch.id} AND EXISTS (${listedBranches} AND b.id = ${branch.id}) AND product_id IN (
          SELECT p.id FROM products p ${joinStock(branch)}
          WHERE NOT p.archived AND stock.sellable > 0 AND p.id = ANY(ARRAY(
            SELECT product_id FROM stock_alerts WHERE branch_id = ${branch.id}
            ${when(productIds, sql`AND product_id = ANY(${productIds}::uuid[])`)})))
        RETURNING profile_id, branch_id, product_id
      )
      INSERT INTO notices (kind, profile_id, branch_id, product_id)
      SELECT 'back_in_stock', * FROM ended RETURNING profile_id`),
  );
