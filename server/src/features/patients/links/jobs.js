import { Op } from 'sequelize';
import { LinkCode } from '../../../db/models/index.js';
import { prune } from '../../../jobs/prune.js';

export default [
  {
    name: 'forget-expired-link-codes',
    cron: '23 * * * *',
    run: () => prune(LinkCode, { expiresAt: { [Op.lt]: new Date() } }),
  },
];
