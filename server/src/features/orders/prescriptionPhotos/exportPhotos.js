import { PrescriptionPhoto } from '../../../db/models/index.js';

const toBase64Lines = bytes => bytes.toString('base64').replace(/.{76}/g, '$&\n');

/** The photos that `options` find, as a download has them. `ownerField` says what each belongs to. */
export const exportPhotos = async (ownerField, options) => {
  const photos = await PrescriptionPhoto.unscoped().findAll({
    ...options,
    attributes: ['id', ownerField, 'createdAt', 'image'],
    raw: true,
  });
  return photos.map(({ image, ...photo }) => ({ ...photo, jpegBase64: toBase64Lines(image) }));
};
