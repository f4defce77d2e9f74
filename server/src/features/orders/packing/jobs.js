import { Branch, Reservation } from '../../../db/models/index.js';
import { reworkOrders } from './reworkOrders.js';

const reworkEveryBranch = async () => {
  const reserving = await Reservation.findAll({ attributes: ['branchId'], group: ['branchId'] });
  const branches = await Branch.findAll({
    where: { id: reserving.map(({ branchId }) => branchId) },
  });
  for (const branch of branches) {
    await reworkOrders(branch);
  }
};

export default [{ name: 'rework-uncovered-orders', cron: '*/5 * * * *', run: reworkEveryBranch }];
