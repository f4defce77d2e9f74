import { prepared, queryRows, sql, unseen } from '../../../db/query.js';

/** Notes a look at each consent that has had none `since`, and gives whose they are. An order has one place only. */
export const upsertLooks = ({ membershipId, consentIds, place, since, at }) =>
  queryRows(
    prepared(sql`
    INSERT INTO looks (profile_id, membership_id, subject, place, order_id, enrollment_id, at)
    SELECT c.profile_id, ${membershipId}::uuid, c.subject, seen.place, c.order_id, c.enrollment_id, ${at}::timestamptz
    FROM consents c,
      LATERAL (SELECT CASE WHEN c.order_id IS NULL THEN ${place}::text ELSE 'order' END AS place) seen
      LEFT JOIN LATERAL (
        SELECT at FROM looks l
        WHERE coalesce(l.order_id, l.enrollment_id) = coalesce(c.order_id, c.enrollment_id)
          AND (l.membership_id, l.subject, l.place) = (${membershipId}::uuid, c.subject, seen.place)
        LIMIT 1) latest ON true
    WHERE c.id = ANY(${unseen(consentIds, 'uuid[]')}::uuid[])
      AND (latest.at > greatest(c.shared_at, ${since}::timestamptz)) IS NOT TRUE
    ORDER BY c.id
    ON CONFLICT (coalesce(order_id, enrollment_id), membership_id, subject, place) DO UPDATE SET at = excluded.at
    RETURNING profile_id`),
  );
