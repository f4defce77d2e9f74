import { quarantinedOf } from '@ambervial/domain/stock/batchParts';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { HeldLot } from '../../../db/models/index.js';
import { publishOrder } from '../core/publishOrder.js';
import { hasExpired } from './orderBatches.js';

/** Once a lot's recall is lifted, no cancelled order asks for it to be kept off the shelf, unless it is still unfit. */
export const clearUnpacking = async recall => {
  const lots = await HeldLot.findAll({
    include: [
      { association: 'batch', where: { productId: recall.productId } },
      { association: 'order', where: { status: 'cancelled' }, include: 'branch' },
    ],
  });
  const isFitAgain = ({ batch, order }) =>
    isSameLot(batch, recall) && isNothing(quarantinedOf(batch)) && !hasExpired(batch, order.branch);

  for (const lot of lots.filter(isFitAgain)) {
    await lot.destroy();
    await publishOrder(lot.order);
  }
};
