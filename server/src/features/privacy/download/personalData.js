import { Patient } from '../../../db/models/index.js';
import { describeRecord } from './describeRecord.js';

export default [
  {
    name: 'patientRecords',
    read: async profileId => {
      const records = await Patient.findAll({ where: { profileId }, order: ['createdAt'] });
      const described = [];
      for (const record of records) {
        described.push(await describeRecord(record, { isForAdmin: false }));
      }
      return described;
    },
  },
];
