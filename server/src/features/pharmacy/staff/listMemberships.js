import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { isWithinReach } from './reach.js';

export const listMemberships = (staff, { q, ...page }) =>
  queryPage(
    sql`
      SELECT m.*, NOT m.active AS deactivated, b.name AS branch_name, p.email, p.pin_hash IS NOT NULL AS has_pin
      FROM memberships m
      LEFT JOIN branches b ON b.id = m.branch_id
      LEFT JOIN profiles p ON p.id = m.profile_id AND p.deletion_requested_at IS NULL
      WHERE ${isWithinReach(staff, 'm')}
      ${when(q, sql`AND strpos(lower(concat_ws(' ', m.staff_name, p.email)), lower(${q})) > 0`)}`,
    { by: ['deactivated', 'staff_name', 'id'] },
    page,
  );
