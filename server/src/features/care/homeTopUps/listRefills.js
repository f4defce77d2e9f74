import { queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';
import { listedBranches } from '../../pharmacy/directory/listedBranches.js';

// A draft, an order that was called off and a rejected line may all hold a slip of the finger.
const stands = sql`(o.status NOT IN ('draft', 'rejected', 'cancelled') AND l.review_status <> 'rejected')`;

/**
 * How to order each medicine again whose confirmed product is still sold: as many packs as last time, from
 * the person's own pharmacy if that sells it, or else from the branch that they last asked.
 */
export const listRefills = async person =>
  wholeList(
    await queryRows(sql`
    WITH last_lines AS MATERIALIZED (
      SELECT DISTINCT ON (l.product_id) l.product_id, o.branch_id,
        CASE WHEN NOT ${stands} THEN NULL WHEN l.substitute_product_id = l.product_id THEN l.substitute_qty ELSE l.qty END AS qty
      FROM orders o JOIN order_lines l ON l.order_id = o.id
      WHERE o.profile_id = ${person.id} ORDER BY l.product_id, ${stands} DESC, coalesce(o.submitted_at, o.created_at) DESC)
    SELECT DISTINCT ON (m.id) m.id AS medicine_id, m.product_id, listed.id AS branch_id, coalesce(last.qty, 1) AS qty
    FROM medicines m
    JOIN products p ON p.id = m.product_id AND NOT p.archived
    JOIN (${listedBranches}) listed ON listed.tenant_id = p.tenant_id
    LEFT JOIN last_lines last ON last.product_id = p.id
    WHERE m.profile_id = ${person.id} AND listed.id IN (${person.homeBranchId}::uuid, last.branch_id)
    ORDER BY m.id, listed.id = ${person.homeBranchId} DESC`),
  );
