import { found, Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { createOnce } from '../../../db/createOnce.js';
import { inLastDays } from '../../../db/inLastDays.js';
import { Order, PrescriptionPhoto } from '../../../db/models/index.js';
import { cleanPhoto } from '../../../documents/cleanPhoto.js';
import { checkQuota } from '../../identity/quotas/checkQuota.js';
import { withOrder } from '../core/lockOrder.js';
import { findPhoto } from './readPhotos.js';

const LONGEST_SIDE = 2400;

/** Stores an upload as a page of the row that `owner` names. `whileLocked(work)` runs the work under that row's lock. */
export const storePhoto = async ({ id, file }, owner, whileLocked) => {
  // Slow, so it holds no connection or lock.
  const photo = await cleanPhoto(file, LONGEST_SIDE);

  return createOnce({
    id,
    sameAs: [owner.orderId ?? owner.prescriptionId, file.sha256],
    find: () => findPhoto(id),
    create: () =>
      whileLocked(async () => {
        const limit = LIMITS.prescriptionImages;
        if ((await PrescriptionPhoto.count({ where: owner })) >= limit) {
          throw new Refusal('orders.refusal.tooManyPages', { limit }, { field: 'image' });
        }
        await PrescriptionPhoto.create({ ...photo, ...owner, id }, { returning: false });
        return findPhoto(id);
      }),
  });
};

export const addPhoto = async (person, orderId, upload) => {
  found(await Order.count({ where: { id: orderId, profileId: person.id } }));
  return storePhoto(upload, { orderId, profileId: person.id }, work =>
    withOrder({ person }, orderId, 'edit', async () => {
      const photo = await work();
      await checkQuota(person.id, {
        message: 'quotas.orderPhotos',
        limit: LIMITS.orderPhotosPerMonth,
        count: () =>
          PrescriptionPhoto.ofPerson(person).count({ where: { createdAt: inLastDays(30) } }),
        field: 'image',
      });
      return photo;
    }),
  );
};

export const removePhoto = async (person, id) => {
  const { orderId } = await findPhoto(id);
  await withOrder({ person }, orderId, 'edit', () => PrescriptionPhoto.destroy({ where: { id } }));
};
