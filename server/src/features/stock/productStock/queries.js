import { prepared, queryRows, sql } from '../../../db/query.js';
import { todayAt } from '../ledger/sellable.js';

/**
 * A Map from each product's id to its stock at a branch, with the gravest reason why some of it cannot be sold.
 * It is prepared, since every search and scan runs it.
 */
export const stockWithReasonOf = async (branch, productIds) => {
  const today = todayAt(branch);
  const rows = await queryRows(
    prepared(sql`
      SELECT p.id, stock.*, CASE WHEN on_hand > sellable THEN (
        SELECT CASE
          WHEN bool_or(recalled) THEN 'recalled'
          WHEN bool_or(expiry < ${today}) THEN 'expired'
          WHEN bool_or(quarantined_qty > 0) THEN 'quarantined'
          ELSE 'reserved' END
        FROM batch_states(${today}) WHERE branch_id = ${branch.id} AND product_id = p.id AND has_units
      ) END AS unsellable_reason
      FROM unnest(${productIds}::uuid[]) p(id), stock_of(${branch.id}, p.id, ${today}) stock`),
  );
  return new Map(rows.map(stock => [stock.id, stock]));
};

/** Selects the ids of the products that a branch can sell. */
export const selectSellableIds = branch => sql`
  SELECT product_id FROM stock_levels level
  WHERE branch_id = ${branch.id} AND (SELECT sellable FROM stock_of(level.branch_id, level.product_id, ${todayAt(branch)})) > 0`;
