import { cancelStaleOrders } from './cancelOpenOrders.js';

export default [{ name: 'cancel-stale-orders', cron: '*/5 * * * *', run: cancelStaleOrders }];
