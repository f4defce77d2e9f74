import { sql } from '../../../db/query.js';

export default [
  {
    name: 'profile',
    select: profileId => sql`
      SELECT id, email, full_name, dob, sex, phone, allergies, language, units, glucose_unit, acr_unit,
        time_zone, home_branch_id, health_connect_on, created_at
      FROM profiles WHERE id = ${profileId}`,
  },
  {
    name: 'devices',
    select: profileId =>
      sql`SELECT device_name, created_at, expires_at FROM sessions WHERE profile_id = ${profileId}`,
  },
  {
    name: 'signInSources',
    select: profileId =>
      sql`SELECT kind, signed_in_at FROM known_sources WHERE profile_id = ${profileId}`,
  },
];
