import { AlertOverride } from '../../../db/models/index.js';

export default [
  {
    name: 'overriddenAlerts',
    read: patientId =>
      AlertOverride.findAll({
        attributes: { exclude: ['key'] },
        where: { patientId },
        order: ['at'],
      }),
  },
];
