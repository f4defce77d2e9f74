import { Patient } from '../../../db/models/index.js';
import { describeRecord } from './describeRecord.js';

export default [
  {
    name: 'patientRecords',
    read: async profileId => {
      const records = await Patient.findAll({ where: { profileId }, order: ['createdAt'] });
      return Promise.all(records.map(record => describeRecord(record, { isForAdmin: false })));
    },
  },
];
