import { Order } from '../../../db/models/index.js';
import { olderThanDays, prune } from '../../../jobs/prune.js';

const UNSENT_KEPT_DAYS = 30;

const forgetUnsentOrders = () =>
  prune(Order, { submittedAt: null, statusAt: olderThanDays(UNSENT_KEPT_DAYS) }, { batchSize: 20 });

export default [{ name: 'forget-unsent-orders', cron: '41 3 * * *', run: forgetUnsentOrders }];
