import { Op } from 'sequelize';
import { Notice } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';

const SPENT_KEPT_DAYS = 90;

// A recall's notices stay, since they are the pharmacy's record of who was told.
const forgetSpentNotices = () => {
  const longAgo = olderThanDays(SPENT_KEPT_DAYS);
  return prune(Notice, {
    recallId: null,
    [Op.or]: [{ dismissedAt: longAgo }, { outdated: true, at: longAgo }],
  });
};

export default [{ name: 'forget-spent-notices', cron: '49 3 * * *', run: forgetSpentNotices }];
