import { WRITE_KEPT_MS } from '@ambervial/domain/writes';
import { Op } from 'sequelize';
import { Write } from '../../../db/models/index.js';
import { prune } from '../../../jobs/prune.js';

export default [
  {
    name: 'forget-old-writes',
    cron: '47 3 * * *',
    run: () => prune(Write, { startedAt: { [Op.lt]: Date.now() - WRITE_KEPT_MS } }),
  },
];
