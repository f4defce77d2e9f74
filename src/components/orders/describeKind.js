import { isDispensing } from '@ambervial/domain/orders/orderSteps';

/** "Pickup", "Delivery" or "Dispensed". */
export const describeKind = (order, t) =>
  t(isDispensing(order) ? 'orderQueue.dispensed' : `orders.fulfilment.${order.fulfilment}`);
