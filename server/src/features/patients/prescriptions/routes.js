import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  prescriberQuerySchema,
  prescriptionCancellationSchema,
  prescriptionCorrectionSchema,
  prescriptionSchema,
} from '@ambervial/domain/schemas/prescriptions';
import { wholeList } from '../../../db/wholeList.js';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { cancelPrescription, correctPrescription } from './changePrescription.js';
import { createPrescription } from './filePrescription.js';
import { searchPrescribers } from './queries.js';
import { listPrescriptions } from './readPrescriptions.js';
import { prescriberReply, prescriptionReply } from './replies.js';

export default [
  {
    call: 'GET /patients/:id/prescriptions',
    summary: 'A patient’s prescriptions, with what is left and owed of each item',
    access: canRead('patients'),
    query: pageQuery,
    reply: pageOf(prescriptionReply),
    handle: ({ staff, params, query }) => listPrescriptions(staff, params.id, query),
  },
  {
    call: 'POST /patients/:id/prescriptions',
    summary: 'Puts a prescription on file. `twinId` names one that may be the same paper',
    access: canWrite('patients'),
    creates: true,
    body: prescriptionSchema,
    reply: prescriptionReply,
    handle: ({ staff, params, body }) => createPrescription(staff, params.id, body),
  },
  {
    call: 'POST /filed-prescriptions/:id/corrections',
    summary: 'Takes a prescription as it should have been entered, with a reason',
    access: canWrite('patients'),
    creates: true,
    body: prescriptionCorrectionSchema,
    reply: prescriptionReply,
    handle: ({ staff, params, body }) => correctPrescription(staff, params.id, body),
  },
  {
    call: 'POST /filed-prescriptions/:id/cancel',
    summary: 'Cancels a prescription, and the orders that wait with its medicines',
    access: canWrite('patients'),
    body: prescriptionCancellationSchema,
    reply: prescriptionReply,
    handle: ({ staff, params, body }) => cancelPrescription(staff, params.id, body),
  },
  {
    call: 'GET /prescribers',
    summary: 'The prescribers on file whose names fit, the last used first',
    access: canRead('patients'),
    query: prescriberQuerySchema,
    reply: pageOf(prescriberReply),
    handle: async ({ staff, query }) => wholeList(await searchPrescribers(staff, query.q)),
  },
];
