import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  newReadingImportSchema,
  readingFileSchema,
} from '@ambervial/domain/schemas/readingImports';
import { sheetUpload } from '../../../documents/sheets/sheetRoutes.js';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { importReadings, previewImport, undoImport } from './importReadings.js';
import { describeImport, listImports } from './readImports.js';
import { readingImport, readingImportPreview } from './replies.js';

export default [
  {
    call: 'POST /measurement-imports/preview',
    summary: 'What a file of readings would add, and what it leaves open; nothing is saved',
    access: signedIn,
    upload: sheetUpload,
    body: readingFileSchema,
    reply: readingImportPreview,
    load: 'bulk',
    handle: async ({ person, body, file, t }) =>
      describeImport(await previewImport(person, body, file), t),
  },
  {
    call: 'POST /measurement-imports',
    summary: 'Adds the new readings of a CSV or XLSX file',
    access: signedIn,
    upload: sheetUpload,
    creates: true,
    body: newReadingImportSchema,
    reply: readingImport,
    load: 'bulk',
    handle: async ({ person, body, file, t }) =>
      describeImport((await importReadings(person, body, file)).get(), t),
  },
  {
    call: 'GET /measurement-imports',
    summary: 'The caller’s imports that added readings, newest first',
    access: signedIn,
    query: pageQuery,
    reply: pageOf(readingImport),
    handle: ({ person, query, t }) => listImports(person, query, t),
  },
  {
    call: 'DELETE /measurement-imports/:id',
    summary: 'Undoes an import: deletes the readings that it added',
    access: signedIn,
    reply: noContent,
    load: 'bulk',
    handle: ({ person, params }) => undoImport(person, params.id),
  },
];
