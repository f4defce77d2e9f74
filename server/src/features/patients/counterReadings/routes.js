import {
  counterReadingChangesSchema,
  counterReadingQuerySchema,
  newCounterReadingSchema,
} from '@ambervial/domain/schemas/patientReadings';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { exportCounterReadings, listCounterReadings } from './readCounterReadings.js';
import { counterReadingReply, listedCounterReading } from './replies.js';
import {
  addCounterReading,
  correctCounterReading,
  removeCounterReading,
} from './saveCounterReading.js';

export default [
  {
    call: 'GET /patients/:id/counter-readings',
    summary: 'The readings taken of a patient at the caller’s branches, newest first',
    access: canRead('followUp'),
    query: counterReadingQuerySchema,
    reply: pageOf(listedCounterReading),
    file: 'text/csv',
    handle: ({ staff, params, query, ...reader }) =>
      query.format === 'csv'
        ? exportCounterReadings(staff, params.id, query, reader)
        : listCounterReadings(staff, params.id, query),
  },
  {
    call: 'POST /patients/:id/counter-readings',
    summary: 'Records a pressure, weight or glucose. A linked person gets it in Health',
    access: canWrite('followUp'),
    creates: true,
    body: newCounterReadingSchema,
    reply: counterReadingReply,
    handle: ({ staff, params, body }) => addCounterReading(staff, params.id, body),
  },
  {
    call: 'PATCH /counter-readings/:id',
    summary: 'Corrects a reading, or moves it to the right patient',
    access: canWrite('followUp'),
    body: counterReadingChangesSchema,
    reply: counterReadingReply,
    handle: ({ staff, params, body }) => correctCounterReading(staff, params.id, body),
  },
  {
    call: 'DELETE /counter-readings/:id',
    summary: 'Removes a reading from the record, and from a linked person’s Health',
    access: canWrite('followUp'),
    reply: noContent,
    handle: ({ staff, params }) => removeCounterReading(staff, params.id),
  },
];
