import { Repricing } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';

export default [
  {
    name: 'forget-old-price-previews',
    cron: '45 3 * * *',
    run: () => prune(Repricing, { status: 'previewed', at: olderThanDays(1) }, { batchSize: 1 }),
  },
];
