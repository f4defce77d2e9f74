import { Op } from 'sequelize';
import { ProductImport } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';
import { runImport } from './runImport.js';

const RESULT_DAYS = 90;
const PLAN_DAYS = 1;

export default [
  { name: 'import-products', run: runImport, workers: 3 },
  {
    name: 'forget-old-imports',
    cron: '43 3 * * *',
    run: () =>
      prune(
        ProductImport,
        {
          [Op.or]: [
            { at: olderThanDays(RESULT_DAYS) },
            { status: 'planned', at: olderThanDays(PLAN_DAYS) },
          ],
        },
        { batchSize: 1 },
      ),
  },
];
