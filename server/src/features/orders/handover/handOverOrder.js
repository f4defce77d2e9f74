import { checkReviewed } from '@ambervial/domain/orders/offer';
import { packedLotsOf } from '../core/bag.js';
import { withOrder } from '../core/lockOrder.js';
import { completeOrder } from './completeOrder.js';

/** Completes a ready pickup of this branch, inside the transaction of the sale that pays for it. */
export const handOverOrder = (staff, branch, orderId) =>
  withOrder({ staff: { ...staff, branches: [branch] } }, orderId, 'handOver', async order => {
    checkReviewed(order);
    const held = await packedLotsOf(orderId);
    return { order, held, lines: await completeOrder(staff, order, 'handOver') };
  });
