import { queryRow, queryRows, sql } from '../../../../db/query.js';
import { MOVE_STANDS, WAS_STOCKED } from '../queries.js';

/** What an import moved in or out of these products' batches, and what has happened to each batch since. */
export const readMovedBatches = ({ id, branchId, at }, productIds) =>
  queryRows(sql`
    SELECT b.id, qty_moved, loose_qty_moved, was_corrected,
      was_moved OR EXISTS (
        SELECT FROM stocktakes s JOIN stocktake_lines l ON l.stocktake_id = s.id
        WHERE s.branch_id = ${branchId} AND (status = 'open' OR status = 'posted' AND closed_at > ${at})
          AND l.product_id = b.product_id AND (upper(l.batch_no), l.expiry) IS NOT DISTINCT FROM (upper(b.batch_no), b.expiry)
          AND (counted_qty > 0 OR counted_loose_qty > 0))
      OR EXISTS (
        -- A balance check names no lot. One that found all the units vouches for each.
        SELECT FROM register_entries e
        WHERE e.branch_id = ${branchId} AND e.product_id = b.product_id AND e.at > arrived_at AND counted_units >= balance) AS was_used
    FROM unnest(${productIds}::uuid[]) wanted (product_id), LATERAL (
      SELECT batch_id, sum(delta) FILTER (WHERE is_own)::int AS qty_moved,
        sum(loose_delta) FILTER (WHERE is_own)::int AS loose_qty_moved, bool_or(NOT is_own) AS was_moved,
        min(at) FILTER (WHERE is_own) AS arrived_at,
        -- A later import corrects a cost by taking the units out of their batch.
        bool_or(NOT is_own AND (kind IN ('cost', 'lot') OR reason = 'receive' AND value < 0)) AS was_corrected
      FROM stock_moves m, LATERAL (SELECT ref_id IS NOT DISTINCT FROM ${id} AS is_own) sorted
      WHERE branch_id = ${branchId} AND m.product_id = wanted.product_id AND at >= ${at} AND ${MOVE_STANDS}
      GROUP BY batch_id HAVING bool_or(is_own)
    ) history JOIN stock_batches b ON b.id = batch_id`);

/** Those of the products, which an import added, that have been stocked, counted, sold, ordered, prescribed or recalled. */
export const findUsedProducts = ({ tenantId, at }, productIds) =>
  queryRows(sql`
    SELECT id FROM unnest(${productIds}::uuid[]) p (id)
    WHERE ${WAS_STOCKED}
      OR (SELECT true FROM daily_product_sales WHERE product_id = p.id LIMIT 1)
      OR (SELECT true FROM prescription_items WHERE product_id = p.id LIMIT 1)
      OR (SELECT true FROM recalls WHERE product_id = p.id AND lifted_at IS NULL LIMIT 1)
    UNION
    SELECT product_id FROM branches b JOIN orders o ON o.branch_id = b.id JOIN order_lines ON order_id = o.id
    WHERE b.tenant_id = ${tenantId} AND submitted_at >= ${at} AND product_id = ANY(${productIds}::uuid[])
    UNION
    SELECT product_id FROM branches b JOIN stocktakes s ON s.branch_id = b.id JOIN stocktake_lines ON stocktake_id = s.id
    WHERE b.tenant_id = ${tenantId} AND status = 'open' AND (counted_qty > 0 OR counted_loose_qty > 0)
      AND product_id = ANY(${productIds}::uuid[])
    UNION
    SELECT product_id FROM branches b JOIN purchase_orders o ON o.branch_id = b.id JOIN purchase_order_lines ON purchase_order_id = o.id
    WHERE b.tenant_id = ${tenantId} AND status IN ('draft', 'submitted', 'partially_received')
      AND product_id = ANY(${productIds}::uuid[])`);

const standingImportsAfter = ({ id, tenantId }) => sql`
  SELECT * FROM product_imports
  WHERE tenant_id = ${tenantId} AND at > (SELECT at FROM product_imports WHERE id = ${id})
    AND review IS DISTINCT FROM 'awaited' AND status <> 'undone' AND created + updated + lots_added > 0`;

/** A row for each of the products in each later import that changed anything and has not been undone. */
export const findLaterListings = (run, productIds) =>
  queryRows(sql`
    SELECT product_id, details, branch_id IS NOT DISTINCT FROM ${run.branchId}::uuid AS is_same_branch
    FROM (${standingImportsAfter(run)}) i JOIN import_rows ON import_id = i.id AND part < parts_saved
    WHERE product_id = ANY(${productIds}::uuid[])`);

/** The latest such import into the same branch that lists any of its products, and whose Undo has not begun. */
export const findImportOnTop = run =>
  queryRow(sql`
    SELECT file_name FROM (${standingImportsAfter(run)}) i
    WHERE branch_id IS NOT DISTINCT FROM ${run.branchId}::uuid AND status <> 'undoing' AND EXISTS (
      SELECT product_id FROM import_rows WHERE import_id = i.id AND part < i.parts_saved AND product_id IS NOT NULL
      INTERSECT
      SELECT product_id FROM import_rows WHERE import_id = ${run.id})
    ORDER BY at DESC LIMIT 1`);
