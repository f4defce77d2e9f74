import { queryRows, sql } from '../../../db/query.js';
import { invites } from './readInvites.js';

const emailOf = profileId => sql`(SELECT email FROM profiles WHERE id = ${profileId})`;

export default [
  {
    name: 'memberships',
    select: profileId => sql`
      SELECT m.*, t.name AS tenant_name,
        ARRAY(SELECT name FROM former_staff_names WHERE membership_id = m.id ORDER BY used_until) AS former_names
      FROM memberships m JOIN tenants t ON t.id = m.tenant_id
      WHERE m.profile_id = ${profileId}`,
    // For a role that was accepted in the very moment of the request.
    erase: profileId =>
      queryRows(sql`UPDATE memberships SET active = false WHERE profile_id = ${profileId}`),
  },
  {
    name: 'invites',
    select: profileId => sql`${invites} WHERE i.email = ${emailOf(profileId)}`,
    erase: async profileId => {
      await queryRows(sql`DELETE FROM invites WHERE email = ${emailOf(profileId)}`);
      await queryRows(sql`
        UPDATE audit_logs SET details = details || '{"email": "…"}'
        WHERE entity = 'invite' AND details->>'email' = ${emailOf(profileId)}`);
    },
  },
];
