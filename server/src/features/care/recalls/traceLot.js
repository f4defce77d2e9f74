import { isRunOnOf } from '@ambervial/domain/barcodes/runOn';
import { branchIdsOf } from '@ambervial/domain/branchReach';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { isRecalled } from '../../stock/ledger/sellable.js';

export const isOfLot = ({ productId, batchNo }) =>
  sql`b.product_id = ${productId} AND upper(b.batch_no) = upper(${batchNo})`;

export const batchesOfLot = lot =>
  queryRows(sql`SELECT id, qty, quarantined_qty FROM stock_batches b WHERE ${isOfLot(lot)}`);

/** Each app customer who was sold the lot, had it scanned, or has it on the way, with the branch that last supplied it. */
export const holdersOfLot = lot => sql`
  SELECT DISTINCT ON (profile_id) profile_id, branch_id FROM (
    SELECT s.customer_id AS profile_id, s.branch_id, s.at
    FROM stock_batches b JOIN sale_allocations a ON a.batch_id = b.id JOIN sales s ON s.id = a.sale_id WHERE ${isOfLot(lot)}
    UNION ALL
    SELECT s.customer_id, s.branch_id, s.at FROM sale_lines l JOIN sales s ON s.id = l.sale_id
    WHERE l.product_id = ${lot.productId} AND l.scanned_lots <> '{}'
      AND upper(${lot.batchNo}) IN (SELECT upper(unnest(l.scanned_lots)))
    UNION ALL
    SELECT o.profile_id, o.branch_id, m.at
    FROM stock_batches b JOIN stock_moves m ON (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
      JOIN orders o ON o.id = m.ref_id AND o.status = 'out_for_delivery'
    WHERE ${isOfLot(lot)}
  ) supplies WHERE profile_id IS NOT NULL ORDER BY profile_id, at DESC`;

/**
 * Where a lot came from and where it went, at the branches that the caller reaches. `customers` counts those of all.
 * `lookalikes` are lots that are not recalled, and may be this one booked with more of its barcode attached.
 */
export const traceLot = async (staff, lot) => {
  await findOwnProduct(staff, lot.productId);
  const inReach = sql`${isOfLot(lot)} AND b.branch_id = ANY(${branchIdsOf(staff)}::uuid[])`;

  const branches = await queryRows(sql`
    SELECT br.id, br.name, sum(moved.received)::int AS received, sum(moved.sold)::int AS sold,
      sum(moved.transferred)::int AS transferred, sum(moved.adjusted)::int AS adjusted, sum(b.qty)::int AS remaining
    FROM stock_batches b JOIN branches br ON br.id = b.branch_id, LATERAL (
      SELECT coalesce(sum(delta) FILTER (WHERE reason = 'receive'), 0) AS received,
        coalesce(-sum(delta) FILTER (WHERE reason IN ('sale', 'return')), 0) AS sold,
        coalesce(sum(delta) FILTER (WHERE reason = 'transfer'), 0) AS transferred,
        coalesce(sum(delta) FILTER (WHERE reason IN ('adjust', 'expire')), 0) AS adjusted
      FROM stock_moves WHERE branch_id = b.branch_id AND product_id = b.product_id AND batch_id = b.id) moved
    WHERE ${inReach} GROUP BY br.id ORDER BY br.name`);
  const { lots, ...totals } = await queryRow(sql`
    SELECT
      ARRAY(SELECT DISTINCT s.name FROM stock_batches b JOIN suppliers s ON s.id = b.supplier_id WHERE ${inReach} ORDER BY 1) AS suppliers,
      (SELECT coalesce(sum(l.qty), 0)::int FROM stock_batches b JOIN transfer_lines l ON l.batch_id = b.id JOIN transfers t ON t.id = l.transfer_id
       WHERE ${isOfLot(lot)} AND t.status = 'sent' AND ARRAY[t.from_branch_id, t.to_branch_id] && ${branchIdsOf(staff)}::uuid[]) AS in_transit,
      (SELECT count(*)::int FROM (${holdersOfLot(lot)}) holders) AS customers,
      EXISTS (SELECT FROM stock_batches b WHERE ${isOfLot(lot)}) AS ever_stocked,
      ARRAY(SELECT DISTINCT batch_no FROM stock_batches b WHERE product_id = ${lot.productId} AND NOT ${isRecalled} ORDER BY 1) AS lots`);
  return { ...totals, branches, lookalikes: lots.filter(other => isRunOnOf(other, lot.batchNo)) };
};
