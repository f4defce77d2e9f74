import { dateIn } from '@ambervial/domain/time';
import { Prescription } from '../../../db/models/index.js';
import { withItems } from './readPrescriptions.js';
import { prescriptionReply } from './replies.js';

const exported = prescriptionReply.omit({ photos: true, twinId: true }).array();

export default [
  {
    name: 'prescriptions',
    read: async patientId => {
      const rows = await Prescription.findAll({ where: { patientId }, order: ['issuedOn'] });
      return exported.parse(await withItems(rows, dateIn(Date.now(), 'UTC')));
    },
  },
];
