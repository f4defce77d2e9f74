import { DAY_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { ProductImport } from '../../../db/models/index.js';
import { runImport } from './runImport.js';

const RESULT_DAYS = 90;
const PLAN_DAYS = 1;

const olderThan = days => ({ at: { [Op.lt]: new Date(Date.now() - days * DAY_MS) } });

export default [
  { name: 'import-products', run: runImport },
  {
    name: 'forget-old-imports',
    cron: '43 3 * * *',
    run: () =>
      ProductImport.destroy({
        where: {
          [Op.or]: [olderThan(RESULT_DAYS), { status: 'planned', ...olderThan(PLAN_DAYS) }],
        },
      }),
  },
];
