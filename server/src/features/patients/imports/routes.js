import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  newPatientImportSchema,
  patientFileSchema,
} from '@ambervial/domain/schemas/patientImports';
import { sheetUpload } from '../../../documents/sheets/sheetRoutes.js';
import { canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { importPatients, previewImport } from './importPatients.js';
import { listImports, undoImport } from './pastImports.js';
import { newPatientImport, patientImport, patientImportPreview, undoneImport } from './replies.js';

export default [
  {
    call: 'POST /patient-imports/preview',
    summary: 'What a file of patients would add, and what it leaves open; nothing is saved',
    access: canWrite('patients'),
    upload: sheetUpload,
    body: patientFileSchema,
    reply: patientImportPreview,
    load: 'bulk',
    handle: call => previewImport(call, call.body, call.file),
  },
  {
    call: 'POST /patient-imports',
    summary: 'Adds the new patients of a CSV or XLSX file, and completes the records of the others',
    access: canWrite('patients'),
    upload: sheetUpload,
    creates: true,
    body: newPatientImportSchema,
    reply: newPatientImport,
    load: 'bulk',
    handle: call => importPatients(call, call.body, call.file),
  },
  {
    call: 'GET /patient-imports',
    summary: 'The imports that changed records, newest first',
    access: canWrite('patients'),
    query: pageQuery,
    reply: pageOf(patientImport),
    handle: ({ staff, query }) => listImports(staff, query),
  },
  {
    call: 'DELETE /patient-imports/:id',
    summary: 'Undoes an import, apart from the records that were changed or used since',
    access: canWrite('patients'),
    reply: undoneImport,
    load: 'bulk',
    handle: ({ staff, params }) => undoImport(staff, params.id),
  },
];
