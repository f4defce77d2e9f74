import { withOrder } from './findOrder.js';
import { takeStep } from './takeStep.js';

export const cancelOrder = ({ person, staff }, id, { reason }) => {
  const step = staff ? 'cancelByPharmacy' : 'cancel';
  return withOrder({ person, staff }, id, step, order => takeStep(order, step, { staff, reason }));
};
