import {
  doseLogQuerySchema,
  doseLogSchema,
  doseUndoSchema,
  medicineChangesSchema,
  newMedicineSchema,
  stockAdditionSchema,
} from '@ambervial/domain/schemas/medicines';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { chartPdf } from './chartPdf.js';
import { addHomeStock } from './homeStock.js';
import { logDose, undoDose } from './logDose.js';
import { listDoseLogs } from './readDoseLogs.js';
import { findMedicine, listMedicines } from './readMedicines.js';
import { doseLogReply, loggedDoseReply, medicineReply } from './replies.js';
import { createMedicine, deleteMedicine, updateMedicine } from './saveMedicine.js';

export default [
  {
    call: 'GET /medicines',
    summary: 'The caller’s medicines, each with its logs of the last two days',
    access: signedIn,
    reply: pageOf(medicineReply),
    handle: ({ person }) => listMedicines(person),
  },
  {
    call: 'GET /medicines/:id',
    summary: 'One medicine',
    access: signedIn,
    reply: medicineReply,
    handle: ({ person, params }) => findMedicine(person, params.id),
  },
  {
    call: 'POST /medicines',
    summary: 'Adds a medicine',
    access: signedIn,
    creates: true,
    body: newMedicineSchema,
    reply: medicineReply,
    handle: ({ person, body }) => createMedicine(person, body),
  },
  {
    call: 'PATCH /medicines/:id',
    summary: 'Changes, stops or resumes a medicine, from now on',
    access: signedIn,
    body: medicineChangesSchema,
    reply: medicineReply,
    handle: ({ person, params, body }) => updateMedicine(person, params.id, body),
  },
  {
    call: 'DELETE /medicines/:id',
    summary: 'Deletes a medicine and its logs',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => deleteMedicine(person, params.id),
  },
  {
    call: 'POST /medicines/:id/stock-additions',
    summary: 'Adds to what is at home',
    access: signedIn,
    creates: true,
    body: stockAdditionSchema,
    reply: medicineReply,
    handle: ({ person, params, body }) => addHomeStock(person, params.id, body),
  },
  {
    call: 'GET /me/medicine-chart',
    summary: 'The caller’s current medicines by time of day, to print',
    access: signedIn,
    reply: noContent,
    file: 'application/pdf',
    handle: ({ person, ...reader }) => chartPdf(person, reader),
  },
  {
    call: 'GET /dose-logs',
    summary: 'The caller’s dose logs, latest first',
    access: signedIn,
    query: doseLogQuerySchema,
    reply: pageOf(doseLogReply),
    handle: ({ person, query }) => listDoseLogs(person, query),
  },
  {
    call: 'POST /dose-logs',
    summary: 'Logs a dose',
    access: signedIn,
    creates: true,
    body: doseLogSchema,
    reply: loggedDoseReply,
    handle: ({ person, body }) => logDose(person, body),
  },
  {
    call: 'DELETE /dose-logs',
    summary:
      'Undoes a dose’s log, or those of its entries that are named, and returns what it deducted',
    access: signedIn,
    query: doseUndoSchema,
    reply: noContent,
    handle: ({ person, query }) => undoDose(person, query),
  },
];
