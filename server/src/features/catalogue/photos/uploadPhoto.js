import { LIMITS } from '@ambervial/domain/limits';
import { attemptCounter } from '../../identity/signIn/attempts.js';
import { findOwnProduct } from '../products/findOwnProduct.js';
import { setPhoto } from './savePhoto.js';

const photosAdded = attemptCounter({
  name: 'product-photo',
  limit: LIMITS.productPhotosPerDay,
  minutes: 24 * 60,
  message: 'quotas.productPhotos',
});

/** `setPhoto` within the person's quota. A photo that replaces another takes no more room, and does not count. */
export const uploadPhoto = async (staff, productId, bytes) => {
  const save = () => setPhoto(staff, productId, bytes);
  const { photoId } = await findOwnProduct(staff, productId);
  return photoId ? save() : photosAdded.countIfDone(staff.profileId, save);
};
