import { MeasurementImport } from '../../../db/models/index.js';

export default [
  {
    name: 'measurementImports',
    read: profileId =>
      MeasurementImport.findAll({
        attributes: { exclude: ['profileId'] },
        where: { profileId },
        order: ['at'],
        raw: true,
      }),
  },
];
