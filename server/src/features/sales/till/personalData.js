import { queryRow, sql } from '../../../db/query.js';

export default [
  {
    name: 'purchases',
    select: profileId => sql`
      SELECT s.at, t.public_name AS pharmacy, b.name AS branch, s.receipt_no, s.order_id, t.currency, s.discount, s.tax, s.total,
        (SELECT json_agg(json_build_object('name', name, 'qty', qty, 'total', total::text) ORDER BY position)
          FROM sale_lines WHERE sale_id = s.id) AS items,
        (SELECT json_agg(json_build_object('method', method, 'amount', amount::text, 'paymentRef', payment_ref) ORDER BY position)
          FROM payments WHERE sale_id = s.id) AS payments,
        (SELECT json_agg(json_build_object('at', at, 'reason', reason, 'total', total::text, 'payments', ARRAY(
            SELECT json_build_object('method', method, 'amount', amount::text) FROM refund_payments WHERE refund_id = r.id ORDER BY position)) ORDER BY at)
          FROM refunds r WHERE sale_id = s.id) AS refunds
      FROM sales s JOIN branches b ON b.id = s.branch_id JOIN tenants t ON t.id = b.tenant_id
      WHERE s.customer_id = ${profileId} ORDER BY s.at`,
    // The sales stay, without the typed text: a policy number or a phone number names the customer too.
    erase: profileId =>
      queryRow(sql`
        WITH own AS (
          UPDATE sales SET payment_ref = NULL, prescription_ref = NULL WHERE customer_id = ${profileId} RETURNING id
        ),
        paid AS (UPDATE payments SET payment_ref = NULL WHERE sale_id IN (SELECT id FROM own))
        UPDATE refunds SET reason = '' WHERE sale_id IN (SELECT id FROM own)`),
  },
];
