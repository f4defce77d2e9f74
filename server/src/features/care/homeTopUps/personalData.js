import { sql } from '../../../db/query.js';

export default [
  {
    name: 'supplies',
    select: profileId => sql`SELECT * FROM supplies WHERE profile_id = ${profileId}`,
  },
];
