import { found } from '@ambervial/domain/errors';
import { queryRow, sql } from '../../../db/query.js';
import { publish } from '../../../realtime/publish.js';
import { visibleTo } from '../customerOrders/findOrder.js';

/** A pharmacist's look is recorded for the patient before anything is given out. */
export const readSnapshot = async ({ person, staff }, orderId) => {
  const { content, sharedAt, profileId, status } = found(
    await queryRow(sql`
      SELECT s.*, o.status FROM snapshots s JOIN orders o ON o.id = s.order_id
      WHERE o.id = ${orderId} AND ${visibleTo({ person, staff })}`),
  );
  if (staff) {
    await queryRow(sql`
      INSERT INTO snapshot_views (order_id, membership_id, profile_id) VALUES (${orderId}, ${staff.id}, ${profileId})
      ON CONFLICT (order_id, membership_id) DO UPDATE SET at = now()`);
    await publish({ type: 'order.updated', orderId, status }, { profileIds: [profileId] });
  }
  return { content, sharedAt };
};
