import { queryRows, sql } from '../../../db/query.js';
import { cancelStaleOrders } from './cancelOpenOrders.js';
import { mailCustomer } from './mailCustomer.js';
import { reworkOrders } from './reworkOrders.js';

export default [
  { name: 'mail-order-news', run: mailCustomer },
  { name: 'cancel-stale-orders', cron: '*/5 * * * *', run: cancelStaleOrders },
  {
    name: 'rework-uncovered-orders',
    cron: '*/5 * * * *',
    run: async () => {
      const branches = await queryRows(
        sql`SELECT id, time_zone FROM branches WHERE id IN (SELECT branch_id FROM reservations)`,
      );
      for (const branch of branches) {
        await reworkOrders(branch);
      }
    },
  },
  {
    name: 'forget-unsent-orders',
    cron: '41 3 * * *',
    run: () =>
      queryRows(
        sql`DELETE FROM orders WHERE submitted_at IS NULL AND status_at < now() - interval '30 days'`,
      ),
  },
];
