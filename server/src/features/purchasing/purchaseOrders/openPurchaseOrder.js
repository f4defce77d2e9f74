import { openDelivery } from '../deliveries/openDelivery.js';
import { findPurchaseOrder } from './readPurchaseOrders.js';

/** An order with its latest delivery, whose costs may call for new prices. */
export const openPurchaseOrder = async (staff, id) => {
  const order = await findPurchaseOrder(staff, id);
  const latest = order.deliveries.at(-1);

  return { order, ...(latest && (await openDelivery(staff, latest.id))) };
};
