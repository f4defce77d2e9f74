import { checkReviewed, outcomeOf } from '@ambervial/domain/orders/offer';
import { withOrder } from './findOrder.js';
import { reserveOrder } from './reserveOrder.js';
import { takeStep } from './takeStep.js';

export const confirmOrder = ({ staff }, id) =>
  withOrder({ staff }, id, 'confirm', async order => {
    checkReviewed(order);
    const { lines } = await reserveOrder(order);
    await takeStep(order, 'confirm', { staff, outcome: outcomeOf(lines) });
  });

export const rejectOrder = ({ staff }, id, { reason }) =>
  withOrder({ staff }, id, 'reject', order => takeStep(order, 'reject', { staff, reason }));
