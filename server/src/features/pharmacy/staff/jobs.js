import { DAY_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { Invite } from '../../../db/models/index.js';
import { mailInvite } from './mailInvite.js';

// For this long the admin sees that an invite lapsed, and can send it again.
const LAPSED_KEPT_MS = 30 * DAY_MS;

export default [
  { name: 'mail-invite', run: mailInvite },
  {
    name: 'forget-lapsed-invites',
    cron: '41 3 * * *',
    run: () => Invite.destroy({ where: { expiresAt: { [Op.lt]: Date.now() - LAPSED_KEPT_MS } } }),
  },
];
