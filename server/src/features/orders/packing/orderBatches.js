import { DispatchedLot, HeldLot } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { markRecalled } from '../../stock/ledger/recalledLots.js';

const BY_EXPIRY = {
  include: {
    association: 'batch',
    attributes: ['productId', 'batchNo', 'expiry', 'packSize', 'costPrice'],
  },
  order: [['batch', 'expiry'], 'batchId'],
};

const lotsIn = async (model, orderId) => {
  const rows = await model.findAll({ where: { orderId }, ...BY_EXPIRY, raw: true, nest: true });
  return markRecalled(rows.map(({ batch, ...lot }) => ({ ...batch, ...lot })));
};

export const hasExpired = ({ expiry }, branch) => Boolean(expiry) && expiry < todayAt(branch);

/** The batches that an order holds, with the quantities on its pick list and in its bag. */
export const heldBatches = orderId => lotsIn(HeldLot, orderId);

/** What left with a delivery, as `takeStock` gave it. */
export const dispatchedAllocations = order => lotsIn(DispatchedLot, order.id);
