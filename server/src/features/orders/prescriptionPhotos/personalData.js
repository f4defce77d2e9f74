import { exportPhotos } from './exportPhotos.js';

export default [
  { name: 'prescriptions', read: profileId => exportPhotos('orderId', { where: { profileId } }) },
];
