import { makeSale } from '../../sales/till/makeSale.js';
import { reworkOrder } from '../packing/reworkOrders.js';
import { handOverOrder } from './handOverOrder.js';

/** The till sells a cart and a ready order with one call. It is served here, since sales knows nothing of orders. */
export const sellCartOrOrder = async (staff, request) => {
  const { orderId } = request;
  if (!orderId) {
    return makeSale(staff, request);
  }
  await reworkOrder(staff, orderId);
  return makeSale(staff, request, branch => handOverOrder(staff, branch, orderId));
};
