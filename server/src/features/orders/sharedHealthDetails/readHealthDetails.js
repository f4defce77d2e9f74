import { found } from '@ambervial/domain/errors';
import { HealthDetailsView, Order, SharedHealthDetails } from '../../../db/models/index.js';
import { publishOrder } from '../core/publishOrder.js';

/** A pharmacist's look is recorded for the patient before anything is given out. */
export const readHealthDetails = async ({ person, staff }, orderId) => {
  const { content, sharedAt, profileId, order } = found(
    await SharedHealthDetails.findByPk(orderId, {
      include: { model: Order.visibleTo({ person, staff }), as: 'order', required: true },
    }),
  );
  if (staff) {
    await HealthDetailsView.upsert({ orderId, membershipId: staff.id, profileId, at: new Date() });
    await publishOrder({ id: orderId, status: order.status, profileId });
  }
  return { content, sharedAt };
};
