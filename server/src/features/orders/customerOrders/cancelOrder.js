import { withSeenOrder } from './findOrder.js';
import { takeStep } from './takeStep.js';

export const cancelOrder = ({ person, staff }, id, { version, reason }) => {
  const step = staff ? 'cancelByPharmacy' : 'cancel';
  return withSeenOrder({ person, staff }, { id, version }, step, order =>
    takeStep(order, step, { staff, reason }),
  );
};
