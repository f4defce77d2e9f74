import { queryRows, sql } from '../../../db/query.js';
import { mailInvite } from './mailInvite.js';

export default [
  { name: 'mail-invite', run: mailInvite },
  {
    // Until then the admin sees that the invite lapsed, and can send it again.
    name: 'forget-lapsed-invites',
    cron: '41 3 * * *',
    run: () => queryRows(sql`DELETE FROM invites WHERE expires_at < now() - interval '30 days'`),
  },
];
