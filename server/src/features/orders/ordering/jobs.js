import { DAY_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { Order } from '../../../db/models/index.js';

const UNSENT_KEPT_MS = 30 * DAY_MS;

const forgetUnsentOrders = () =>
  Order.destroy({
    where: { submittedAt: null, statusAt: { [Op.lt]: new Date(Date.now() - UNSENT_KEPT_MS) } },
  });

export default [{ name: 'forget-unsent-orders', cron: '41 3 * * *', run: forgetUnsentOrders }];
