import { pageQuery, searchQuery } from '@ambervial/domain/schemas/fields';
import {
  newPatientSchema,
  patientChangesSchema,
  patientMergeSchema,
  patientTwinQuerySchema,
} from '@ambervial/domain/schemas/patients';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { withBalance } from '../accounts/readAccount.js';
import { findPatientTwins } from './findPatientTwins.js';
import { mergePatients } from './mergePatients.js';
import { readHistory } from './readHistory.js';
import { readPatient } from './readPatient.js';
import { listedPatient, patientReply, visitReply } from './replies.js';
import { createPatient, updatePatient } from './savePatient.js';
import { searchPatients } from './searchPatients.js';

export default [
  {
    call: 'GET /patients',
    summary: 'The pharmacy’s patients, or those with a name, phone number or birth date',
    access: canRead('patientLookup', 'credit'),
    query: searchQuery,
    reply: pageOf(listedPatient),
    handle: ({ staff, query }) => searchPatients(staff, query),
  },
  {
    call: 'GET /patients/:id',
    summary: 'Opens a record, which is audited. Cashiers and finance officers get nothing clinical',
    access: canRead('patientLookup', 'credit'),
    reply: patientReply,
    handle: async ({ staff, params }) => withBalance(staff, await readPatient(staff, params.id)),
  },
  {
    call: 'GET /patients/:id/history',
    summary: 'What a patient was handed at any branch, newest first',
    access: canRead('patients'),
    query: pageQuery,
    reply: pageOf(visitReply),
    handle: ({ staff, params, query }) => readHistory(staff, params.id, query),
  },
  {
    call: 'GET /patient-twins',
    summary: 'The records that may be of one person',
    access: canRead('patientLookup'),
    query: patientTwinQuerySchema,
    reply: pageOf(listedPatient),
    handle: ({ staff, query }) => findPatientTwins(staff, query),
  },
  {
    call: 'POST /patients',
    summary: 'Adds a patient. Only a pharmacist may send allergies or notes',
    access: canWrite('patientLookup'),
    creates: true,
    body: newPatientSchema,
    reply: patientReply,
    handle: async ({ staff, body }) => withBalance(staff, await createPatient(staff, body)),
  },
  {
    call: 'PATCH /patients/:id',
    summary:
      'Changes a patient’s details, allergies or notes. Admins and finance officers change only the credit limit',
    access: canWrite('patients', 'credit'),
    body: patientChangesSchema,
    reply: patientReply,
    handle: async ({ staff, params, body }) =>
      withBalance(staff, await updatePatient(staff, params.id, body)),
  },
  {
    call: 'POST /patients/:id/merges',
    summary: 'Moves all of a duplicate to this record, to which its id then leads',
    access: canWrite('patients'),
    body: patientMergeSchema,
    reply: patientReply,
    load: 'bulk',
    handle: async call =>
      withBalance(call.staff, await mergePatients(call, call.params.id, call.body)),
  },
];
