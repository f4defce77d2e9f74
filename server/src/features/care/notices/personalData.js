import { sql } from '../../../db/query.js';
import { noticeRows } from './readNotices.js';

export default [
  {
    name: 'notices',
    select: profileId => sql`${noticeRows} WHERE n.profile_id = ${profileId} ORDER BY n.at`,
  },
];
