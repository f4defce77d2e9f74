import { checkReviewed, outcomeOf } from '@ambervial/domain/orders/offer';
import { withSeenOrder } from '../core/lockOrder.js';
import { reserveOrder } from '../core/reserveOrder.js';
import { takeStep } from '../core/takeStep.js';

export const confirmOrder = ({ staff }, id, { version } = {}) =>
  withSeenOrder({ staff }, { id, version }, 'confirm', async order => {
    checkReviewed(order);
    const { lines } = await reserveOrder(order);
    await takeStep(order, 'confirm', { staff, outcome: outcomeOf(lines) });
  });

export const rejectOrder = ({ staff }, id, { version, reason }) =>
  withSeenOrder({ staff }, { id, version }, 'reject', order =>
    takeStep(order, 'reject', { staff, reason }),
  );
