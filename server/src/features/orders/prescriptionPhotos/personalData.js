import { sql } from '../../../db/query.js';

export default [
  {
    name: 'prescriptions',
    select: profileId => sql`
      SELECT id, order_id, created_at, encode(image, 'base64') AS jpeg_base64
      FROM prescriptions WHERE profile_id = ${profileId}`,
  },
];
