import { sql } from '../../../db/query.js';

export default [
  {
    name: 'snapshots',
    select: profileId => sql`SELECT * FROM snapshots WHERE profile_id = ${profileId}`,
  },
  {
    name: 'snapshotViews',
    select: profileId => sql`
      SELECT v.order_id, m.staff_name, v.at FROM snapshot_views v JOIN memberships m ON m.id = v.membership_id
      WHERE v.profile_id = ${profileId}`,
  },
];
