import { Recall, Sale } from '../../../server/src/db/models/index.js';
import { markReached } from '../../../server/src/features/care/recalls/callWalkIns.js';

const BUYERS = ['Joseph Mwangi', 'Nguyễn Thị Lan', 'Omar Siddiqui'];

/** Three walk-ins bought the recalled lot, and one of them has been phoned. */
export default async ({ staff: { pharmacist }, recordNamed }) => {
  const { id, productId, batchNo } = await Recall.ofTenant(pharmacist).findOne({
    where: { liftedAt: null },
  });
  const sales = await Sale.ofBranches(pharmacist).findAll({
    where: { customerId: null, orderId: null },
    include: {
      association: 'allocations',
      required: true,
      include: { association: 'batch', where: { productId, batchNo } },
    },
  });
  for (const [index, name] of BUYERS.entries()) {
    await sales[index]?.update({ patientId: recordNamed(name).id });
  }
  await markReached(pharmacist, { id, patientId: recordNamed(BUYERS[0]).id }, { reached: true });
};
