import { suppliedProductIds } from '@ambervial/domain/orders/suppliedLines';
import { Op } from 'sequelize';
import { HeldLot, StockMove } from '../../../db/models/index.js';
import { markRecalled } from '../../stock/ledger/recalledLots.js';

const BY_EXPIRY = { include: 'batch', order: [['batch', 'expiry'], 'batchId'] };

const lotOf = ({ id, productId, batchNo, expiry, costPrice }) => ({
  batchId: id,
  productId,
  batchNo,
  expiry,
  costPrice,
});

/** The batches that an order holds, with the `qty` on its pick list and the `packedQty` in its bag. */
export const heldBatches = async orderId => {
  const lots = await HeldLot.findAll({ where: { orderId }, ...BY_EXPIRY });
  return markRecalled(
    lots.map(({ batch, qty, packedQty }) => ({ ...lotOf(batch), qty, packedQty: packedQty ?? 0 })),
  );
};

/** What left with a delivery, as `takeStock` gave it. */
export const dispatchedAllocations = async order => {
  const moves = await StockMove.findAll({
    where: {
      refId: order.id,
      reason: 'sale',
      // Moves are indexed by these.
      branchId: order.branchId,
      productId: suppliedProductIds(order),
      at: { [Op.gte]: order.createdAt },
    },
    ...BY_EXPIRY,
  });
  return markRecalled(moves.map(({ batch, delta }) => ({ ...lotOf(batch), qty: -delta })));
};
