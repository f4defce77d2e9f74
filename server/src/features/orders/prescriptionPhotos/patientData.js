import { exportPhotos } from './exportPhotos.js';

export default [
  {
    name: 'prescriptionPhotos',
    read: patientId =>
      exportPhotos('prescriptionId', {
        include: { association: 'prescription', attributes: [], where: { patientId } },
      }),
  },
];
