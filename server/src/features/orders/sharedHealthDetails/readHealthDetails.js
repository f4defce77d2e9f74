import { found } from '@ambervial/domain/errors';
import { Order, SharedHealthDetails } from '../../../db/models/index.js';
import { recordView } from './recordView.js';

/** A pharmacist's look is recorded for the patient before anything is given out. */
export const readHealthDetails = async ({ person, staff }, orderId) => {
  const copy = found(
    await SharedHealthDetails.findByPk(orderId, {
      include: { model: Order.visibleTo({ person, staff }), as: 'order', required: true },
    }),
  );
  if (staff) {
    await recordView(staff, copy);
  }
  return copy;
};
