import { hash } from 'node:crypto';
import { found, Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { createOnce } from '../../../db/createOnce.js';
import { Order, PrescriptionPhoto } from '../../../db/models/index.js';
import { withOrder } from '../core/lockOrder.js';
import { cleanPhoto } from './cleanPhoto.js';
import { findPhoto } from './readPhotos.js';

export const addPhoto = async (person, orderId, { id, bytes }) => {
  found(await Order.count({ where: { id: orderId, profileId: person.id } }));
  // Slow, so it holds no connection or lock.
  const photo = await cleanPhoto(bytes);

  return createOnce({
    id,
    sameAs: [orderId, hash('sha256', bytes)],
    find: () => findPhoto(id),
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
        return findPhoto(id);
      }),
  });
};

export const removePhoto = async (person, id) => {
  const { orderId } = await findPhoto(id);
  await withOrder({ person }, orderId, 'edit', () => PrescriptionPhoto.destroy({ where: { id } }));
};
