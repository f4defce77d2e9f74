import { sql } from '../../../db/query.js';

export default [
  {
    name: 'stockAlerts',
    select: profileId => sql`
      SELECT a.product_id, p.name, p.strength, b.name AS branch_name, a.created_at
      FROM stock_alerts a JOIN products p ON p.id = a.product_id JOIN branches b ON b.id = a.branch_id
      WHERE a.profile_id = ${profileId} ORDER BY a.created_at`,
  },
];
