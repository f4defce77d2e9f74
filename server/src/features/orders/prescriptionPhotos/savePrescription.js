import { hash } from 'node:crypto';
import { found, Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { createOnce } from '../../../db/createOnce.js';
import { Order, PrescriptionPhoto } from '../../../db/models/index.js';
import { withOrder } from '../customerOrders/findOrder.js';
import { cleanPhoto } from './cleanPhoto.js';
import { findPage } from './readPrescriptions.js';

export const addPrescription = async (person, orderId, { id, bytes }) => {
  found(await Order.count({ where: { id: orderId, profileId: person.id } }));
  // Slow, so it holds no connection or lock.
  const photo = await cleanPhoto(bytes);

  return createOnce({
    id,
    sameAs: [orderId, hash('sha256', bytes)],
    find: () => findPage(id),
    create: () =>
      withOrder({ person }, orderId, 'edit', async () => {
        const limit = LIMITS.prescriptionImages;
        if ((await PrescriptionPhoto.count({ where: { orderId } })) >= limit) {
          throw new Refusal('orders.refusal.tooManyPages', { limit }, { field: 'image' });
        }
        await PrescriptionPhoto.create(
          { ...photo, id, orderId, profileId: person.id },
          { returning: false },
        );
        return findPage(id);
      }),
  });
};

export const removePrescription = async (person, id) => {
  const { orderId } = await findPage(id);
  await withOrder({ person }, orderId, 'edit', () => PrescriptionPhoto.destroy({ where: { id } }));
};
