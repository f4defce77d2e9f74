import { inTransaction } from '../../../db/connection.js';
import { findOwingBranches } from '../../orders/owings/findOwing.js';
import { tellOwingsInStock } from './owingNotices.js';

export default [
  {
    // Neither a customer's return nor an order that lets go of its stock is announced.
    name: 'announce-owed-stock',
    cron: '*/5 * * * *',
    run: async () => {
      for (const branch of await findOwingBranches()) {
        await inTransaction(() => tellOwingsInStock(branch));
      }
    },
  },
];
