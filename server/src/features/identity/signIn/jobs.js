import { Op } from 'sequelize';
import { Attempt, KnownSource, Session, SignInCode } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';

const KNOWN_FOR_DAYS = 365;

export default [
  {
    name: 'forget-expired-sign-ins',
    cron: '17 * * * *',
    run: async () => {
      await prune(Session.scope('expired'), {}, { batchSize: 50 });
      await prune(SignInCode.scope('expired'));
      await prune(Attempt, { expire: { [Op.lt]: Date.now() } });
      await prune(KnownSource, { signedInAt: olderThanDays(KNOWN_FOR_DAYS) });
    },
  },
];
