import { StockAlert } from '../../../db/models/index.js';
import { findListedBranches } from '../../pharmacy/directory/listedBranches.js';
import { tellBackInStock } from './tellBackInStock.js';

export default [
  {
    // Stock also comes back without a move, when an order lets go of its reservation.
    name: 'announce-freed-stock',
    cron: '*/5 * * * *',
    run: async () => {
      const alerts = await StockAlert.findAll({ attributes: ['branchId'], group: ['branchId'] });
      for (const branch of await findListedBranches({ id: alerts.map(alert => alert.branchId) })) {
        await tellBackInStock(branch);
      }
    },
  },
];
