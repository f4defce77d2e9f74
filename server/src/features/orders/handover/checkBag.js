import { Conflict, NotFound } from '@ambervial/domain/errors';
import { canTake } from '@ambervial/domain/orders/orderSteps';
import { Order } from '../../../db/models/index.js';
import { refuseNewAlerts } from '../../patients/safety/recheckOrder.js';
import { readOrder } from '../tracking/readOrder.js';

/** Gives the till an order, or says why it may not leave, before any money is taken. */
export const checkBag = async (staff, { orderId, number }) => {
  const row = await Order.visibleTo({ staff }).findOne({
    attributes: ['id'],
    where: orderId ? { id: orderId } : { tenantId: staff.tenantId, number },
  });
  if (!row) {
    throw new NotFound('checks.refusal.unknownBag');
  }
  const order = await readOrder({ staff }, row.id);
  if (!canTake(order, 'handOver')) {
    throw new Conflict('checks.refusal.bagNotWaiting');
  }
  if (order.needsRepack) {
    throw new Conflict('orders.refusal.repackFirst');
  }
  await refuseNewAlerts(staff, order);
  return order;
};
