import { queryRows, sql } from '../../../db/query.js';
import { isOfLot } from './traceLot.js';

/**
 * For each batch, the `qty` that a recall put into quarantine and that is still there.
 * What has left quarantine since counts as the recall's, so that returned or damaged packs stay in.
 */
export const quarantinedBy = recall =>
  queryRows(sql`
    SELECT b.id AS batch_id, held.quarantine_delta + (
      SELECT coalesce(sum(quarantine_delta), 0)::int FROM stock_moves
      WHERE (branch_id, product_id, batch_id) = (b.branch_id, b.product_id, b.id) AND at >= held.at AND quarantine_delta < 0) AS qty
    FROM stock_batches b JOIN stock_moves held ON (held.branch_id, held.product_id, held.batch_id) = (b.branch_id, b.product_id, b.id)
    WHERE ${isOfLot(recall)} AND held.ref_id = ${recall.id}`);

/** The people whom a recall told, with the branch that each was asked to contact. */
export const toldOf = recall =>
  sql`SELECT profile_id, branch_id FROM notices WHERE recall_id = ${recall.id} AND kind = 'recall'`;

/** Gives `people` (profile_id, branch_id) a notice, which takes the place of all earlier ones about the lot. */
export const replaceNotices = ({ id, productId, batchNo }, kind, people) =>
  queryRows(sql`
    WITH earlier AS (
      UPDATE notices SET outdated = true
      WHERE recall_id IN (SELECT id FROM recalls b WHERE ${isOfLot({ productId, batchNo })})
    )
    INSERT INTO notices (kind, recall_id, product_id, profile_id, branch_id)
    SELECT ${kind}, ${id}, ${productId}, * FROM (${people}) people RETURNING profile_id`);
