import { withSeenOrder } from '../core/lockOrder.js';
import { takeStep } from '../core/takeStep.js';

export const cancelOrder = ({ person, staff }, id, { version, reason }) => {
  const step = staff ? 'cancelByPharmacy' : 'cancel';
  return withSeenOrder({ person, staff }, { id, version }, step, order =>
    takeStep(order, step, { staff, reason }),
  );
};
