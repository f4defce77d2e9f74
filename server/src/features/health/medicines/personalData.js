import { everyRow } from '../../../db/everyRow.js';
import { DoseLog, Medicine } from '../../../db/models/index.js';

export default [
  { name: 'medicines', read: profileId => Medicine.findAll({ where: { profileId } }) },
  {
    name: 'doseLogs',
    read: profileId =>
      everyRow(DoseLog, {
        attributes: { exclude: ['profileId'] },
        where: { profileId },
        order: ['scheduledAt', 'id'],
      }),
  },
];
