import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { isWithinReach } from './reach.js';

export const invites = sql`
  SELECT i.id, i.tenant_id, i.branch_id, i.role, i.email, i.expires_at, i.expires_at <= now() AS expired,
    i.mail_refused, t.name AS tenant_name, b.name AS branch_name, m.staff_name AS inviter_name
  FROM invites i
  JOIN tenants t ON t.id = i.tenant_id
  JOIN memberships m ON m.id = i.inviter_id
  LEFT JOIN branches b ON b.id = i.branch_id`;

export const listInvites = (staff, page) =>
  queryPage(
    sql`${invites} WHERE ${isWithinReach(staff, 'i')}`,
    { by: ['expires_at', 'id'], descending: true },
    page,
  );

export const invitesTo = person =>
  queryRows(
    sql`${invites} WHERE i.email = ${person.email} AND i.expires_at > now() ORDER BY i.expires_at`,
  );

export const readInvite = async id => (await queryRows(sql`${invites} WHERE i.id = ${id}`))[0];
