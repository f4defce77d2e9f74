import { Invite } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';
import { mailInvite } from './mailInvite.js';

// For this long the admin sees that an invite lapsed, and can send it again.
const LAPSED_KEPT_DAYS = 30;

export default [
  { name: 'mail-invite', run: mailInvite },
  {
    name: 'forget-lapsed-invites',
    cron: '41 3 * * *',
    run: () => prune(Invite, { expiresAt: olderThanDays(LAPSED_KEPT_DAYS) }),
  },
];
