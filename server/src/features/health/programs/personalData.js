import { Enrollment } from '../../../db/models/index.js';

export default [
  {
    name: 'enrollments',
    read: profileId =>
      Enrollment.findAll({
        attributes: { exclude: ['profileId'] },
        where: { profileId },
        order: ['startedAt'],
      }),
  },
];
