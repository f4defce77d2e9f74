import { queryRows, run, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** What each claim's lines come to. `waiting`, `paid`, `writtenOff` and `rebilled` add up to its `total`. */
export const sumClaims = ids =>
  queryRows(sql`
    SELECT claim.id, sums.* FROM unnest(${ids}::uuid[]) claim(id), LATERAL (
      SELECT count(*)::int AS sale_count, sum(amount) AS total,
        sum(amount) FILTER (WHERE paid IS NULL) AS waiting,
        sum(least(paid, amount)) FILTER (WHERE paid IS NOT NULL) AS paid,
        sum(amount - paid) FILTER (WHERE rest = 'write_off' AND amount > paid) AS written_off,
        sum(amount - paid) FILTER (WHERE rest = 'rebill' AND amount > paid) AS rebilled
      FROM claim_lines WHERE claim_id = claim.id
    ) sums`);

/** A claim's lines, oldest first. The member number is that on the record, so correcting it there corrects the claim. */
export const readClaimLines = claimId =>
  queryRows(sql`
    SELECT l.*, s.receipt_no, s.patient_id, coalesce(p.full_name, kept.full_name) AS patient_name, pay.payment_ref,
      coalesce(c.member_no, pay.payment_ref, kept.member_no) AS member_no, p.id IS NULL AND kept.sale_id IS NOT NULL AS is_erased
    FROM claim_lines l
    JOIN sales s ON s.id = l.sale_id
    CROSS JOIN LATERAL (
      SELECT min(payment_ref) AS payment_ref FROM payments WHERE sale_id = l.sale_id AND insurer_id = l.insurer_id
    ) pay
    LEFT JOIN patients p ON p.id = s.patient_id
    LEFT JOIN covers c ON c.patient_id = s.patient_id AND c.insurer_id = l.insurer_id
    LEFT JOIN erased_members kept ON kept.sale_id = l.sale_id AND kept.insurer_id = l.insurer_id
    WHERE l.claim_id = ${claimId} ORDER BY s.at, s.id`);

const QUANTITY_AND_TOTAL = sql`'productId', product_id, 'qty', qty, 'looseQty', loose_qty, 'total', line.total::text`;

/** For a claim's files: each sale's prescription, its insured `items`, and what of those was `returned`. */
export const readClaimedGoods = claimId =>
  queryRows(sql`
    SELECT s.id AS sale_id, s.prescription_ref,
      (SELECT string_agg(DISTINCT rx.prescriber, ', ')
        FROM order_lines o JOIN prescription_items i ON i.id = o.prescription_item_id
        JOIN filed_prescriptions rx ON rx.id = i.prescription_id WHERE o.order_id = s.order_id) AS prescriber,
      ARRAY(SELECT json_build_object(${QUANTITY_AND_TOTAL}, 'name', name)
        FROM sale_lines line WHERE sale_id = s.id AND insured > 0 ORDER BY position) AS items,
      ARRAY(SELECT json_build_object(${QUANTITY_AND_TOTAL})
        FROM refunds r JOIN refund_lines line ON refund_id = r.id WHERE r.sale_id = s.id
          AND product_id IN (SELECT product_id FROM sale_lines WHERE sale_id = s.id AND insured > 0)) AS returned
    FROM claim_lines l JOIN sales s ON s.id = l.sale_id WHERE l.claim_id = ${claimId}`);

const ANSWER_TYPES = {
  saleId: 'uuid',
  insurerId: 'uuid',
  claimId: 'uuid',
  paid: 'numeric',
  rest: 'text',
  restId: 'uuid',
  rebillId: 'uuid',
  reason: 'text',
};

export const storeAnswers = lines =>
  run(sql`
    UPDATE claim_lines l SET claim_id = a.claim_id, paid = a.paid, rest = a.rest, rest_id = a.rest_id,
      rebill_id = a.rebill_id, reason = a.reason, version = l.version + 1
    FROM ${rowsAsTable('a', lines, ANSWER_TYPES)}
    WHERE l.sale_id = a.sale_id AND l.insurer_id = a.insurer_id`);

/** The ids of the sales that an insurer has agreed to pay, and that no payment has settled. */
export const findAgreedSaleIds = async insurerId => {
  const rows = await queryRows(sql`
    SELECT l.sale_id FROM balance_entries e
    JOIN claim_lines l ON l.sale_id = e.document_id AND l.insurer_id = e.party_id
    WHERE e.party_id = ${insurerId} AND e.open_amount > 0 AND l.paid IS NOT NULL`);
  return rows.map(row => row.saleId);
};
