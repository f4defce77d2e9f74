import { DoseLog, Medicine } from '../../../db/models/index.js';

export default [
  { name: 'medicines', read: profileId => Medicine.findAll({ where: { profileId } }) },
  {
    name: 'doseLogs',
    read: profileId =>
      DoseLog.findAll({ attributes: { exclude: ['profileId'] }, where: { profileId } }),
  },
];
