import { run, sql } from '../../../db/query.js';

// Whether the claim line `l` can still be collected. Money that came first may have settled a sale that is yet to be
// claimed or answered, unless the pharmacy sends that insurer no claims.
const IS_UNSETTLED = sql`(
  (EXISTS (SELECT FROM balance_entries WHERE document_id = l.sale_id AND party_id = l.insurer_id AND open_amount > 0)
    OR l.paid IS NULL AND l.amount > 0 AND EXISTS (SELECT FROM claims WHERE insurer_id = l.insurer_id))
  AND EXISTS (SELECT FROM insurers i JOIN tenants t ON t.id = i.tenant_id WHERE i.id = l.insurer_id AND t.closed_at IS NULL))`;

/** Copies the name and member number for those of some locked sales that an insurer has yet to settle. */
export const keepMembers = saleIds =>
  run(sql`
    INSERT INTO erased_members AS kept (sale_id, insurer_id, full_name, member_no)
    SELECT l.sale_id, l.insurer_id, p.full_name, coalesce(c.member_no,
      (SELECT min(payment_ref) FROM payments WHERE sale_id = l.sale_id AND insurer_id = l.insurer_id))
    FROM claim_lines l
    JOIN sales s ON s.id = l.sale_id
    LEFT JOIN patients p ON p.id = s.patient_id
    LEFT JOIN covers c ON c.patient_id = s.patient_id AND c.insurer_id = l.insurer_id
    WHERE l.sale_id = ANY(${saleIds}::uuid[]) AND ${IS_UNSETTLED}
    -- A sale can lose both a record and the account that ordered it.
    ON CONFLICT (sale_id, insurer_id) DO UPDATE
    SET full_name = coalesce(excluded.full_name, kept.full_name), member_no = coalesce(excluded.member_no, kept.member_no)`);

/** Deletes them where that has happened, with any reason that was typed for the answer meanwhile. */
export const forgetSettledMembers = () =>
  run(sql`
    WITH settled AS (
      DELETE FROM erased_members kept USING claim_lines l
      WHERE l.sale_id = kept.sale_id AND l.insurer_id = kept.insurer_id AND NOT ${IS_UNSETTLED}
      RETURNING l.sale_id, l.insurer_id)
    UPDATE claim_lines SET reason = NULL WHERE (sale_id, insurer_id) IN (TABLE settled) AND reason IS NOT NULL`);
