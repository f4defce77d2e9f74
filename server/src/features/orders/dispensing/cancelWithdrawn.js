import { canTake, ORDER_STEPS } from '@ambervial/domain/orders/orderSteps';
import { Op } from 'sequelize';
import { OrderLine } from '../../../db/models/index.js';
import { lockOrder } from '../core/lockOrder.js';
import { takeStep } from '../core/takeStep.js';

/** Cancels the waiting orders that have drawn on these items. A line that is still to be reviewed has drawn nothing. */
export const cancelWithdrawn = async ({ staff, itemIds }) => {
  const lines = await OrderLine.findAll({
    attributes: ['orderId'],
    where: { prescriptionItemId: itemIds, reviewStatus: { [Op.notIn]: ['pending', 'rejected'] } },
    include: { association: 'order', attributes: [], where: { status: ORDER_STEPS.withdraw.from } },
    order: ['orderId'],
  });
  for (const id of new Set(lines.map(line => line.orderId))) {
    const order = await lockOrder(id);
    if (canTake(order, 'withdraw')) {
      await takeStep(order, 'withdraw', { staff });
    }
  }
};
