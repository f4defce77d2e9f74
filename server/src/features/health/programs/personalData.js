import { sql } from '../../../db/query.js';

export default [
  {
    name: 'enrollments',
    select: profileId => sql`
      SELECT id, program, targets, status, started_at FROM enrollments
      WHERE profile_id = ${profileId} ORDER BY started_at`,
  },
];
