import { PrescriptionPhoto } from '../../../db/models/index.js';

const toBase64Lines = bytes => bytes.toString('base64').replace(/.{76}/g, '$&\n');

export default [
  {
    name: 'prescriptions',
    read: async profileId => {
      const photos = await PrescriptionPhoto.unscoped().findAll({
        attributes: ['id', 'orderId', 'createdAt', 'image'],
        where: { profileId },
        raw: true,
      });
      return photos.map(({ image, ...photo }) => ({ ...photo, jpegBase64: toBase64Lines(image) }));
    },
  },
];
