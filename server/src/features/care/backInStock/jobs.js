import { queryRows, sql } from '../../../db/query.js';
import { listedBranches } from '../../pharmacy/directory/listedBranches.js';
import { announceStock } from './announceStock.js';

export default [
  {
    // Stock also comes back without a move, when an order lets go of its reservation.
    name: 'announce-freed-stock',
    cron: '*/5 * * * *',
    run: async () => {
      const branches = await queryRows(
        sql`${listedBranches} AND b.id IN (SELECT branch_id FROM stock_alerts)`,
      );
      for (const branch of branches) {
        await announceStock(branch);
      }
    },
  },
];
