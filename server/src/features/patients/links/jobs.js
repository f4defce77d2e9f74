import { Op } from 'sequelize';
import { LinkCode } from '../../../db/models/index.js';

export default [
  {
    name: 'forget-expired-link-codes',
    cron: '23 * * * *',
    run: () => LinkCode.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } }),
  },
];
