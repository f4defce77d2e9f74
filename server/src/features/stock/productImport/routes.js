import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  importRowQuerySchema,
  newImportSchema,
  refusalQuerySchema,
} from '@ambervial/domain/schemas/imports';
import { sheetSchema } from '@ambervial/domain/schemas/sheets';
import { sheetUpload } from '../../../documents/sheets/sheetRoutes.js';
import { canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { describeImport, findImport, listImports, listRefusals, listRows } from './readImports.js';
import { readProductFile } from './readProductFile.js';
import { importPreview, importRefusal, importRow, productImport } from './replies.js';
import { confirmImport, startImport } from './startImport.js';
import { startUndo } from './undo/startUndo.js';

const access = canWrite('inventory');

export default [
  {
    call: 'POST /product-imports/preview',
    summary: 'A file’s headers, first rows and guessed columns; nothing is saved',
    access,
    upload: sheetUpload,
    body: sheetSchema,
    reply: importPreview,
    handle: ({ staff, file, body }) =>
      readProductFile('preview', {
        upload: file,
        choices: body,
        pricesIncludeTax: staff.tenant.pricesIncludeTax,
      }),
  },
  {
    call: 'POST /product-imports',
    summary: 'Starts importing products and opening stock from a CSV or XLSX file',
    access,
    upload: sheetUpload,
    creates: true,
    body: newImportSchema,
    reply: productImport,
    handle: async ({ staff, body, file, t }) =>
      describeImport(await startImport(staff, body, file), t),
  },
  {
    call: 'POST /product-imports/:id/confirm',
    summary: 'Saves an import that was planned for review',
    access,
    reply: productImport,
    load: 'bulk',
    handle: async ({ staff, params, t }) =>
      describeImport(await confirmImport(staff, params.id), t),
  },
  {
    call: 'POST /product-imports/:id/undo',
    summary: 'Starts undoing an import, apart from what was changed or used since',
    access,
    reply: productImport,
    handle: async ({ staff, params, t }) => describeImport(await startUndo(staff, params.id), t),
  },
  {
    call: 'GET /product-imports',
    summary: 'Recent imports, newest first',
    access,
    query: pageQuery,
    reply: pageOf(productImport),
    handle: ({ staff, query, t }) => listImports(staff, query, t),
  },
  {
    call: 'GET /product-imports/:id',
    summary: 'An import’s progress and counts',
    access,
    reply: productImport,
    handle: async ({ staff, params, t }) => describeImport(await findImport(staff, params.id), t),
  },
  {
    call: 'GET /product-imports/:id/rows',
    summary: 'What an import adds, changes, notes and skips, and what its Undo kept, line by line',
    access,
    query: importRowQuerySchema,
    reply: pageOf(importRow),
    handle: ({ staff, params, query, t }) => listRows(staff, params.id, query, t),
  },
  {
    call: 'GET /product-imports/:id/refusals',
    summary: 'The rows that an import refused, each with its line and reason',
    access,
    query: refusalQuerySchema,
    reply: pageOf(importRefusal),
    file: 'text/csv',
    handle: ({ staff, params, query, ...reader }) => listRefusals(staff, params.id, query, reader),
  },
];
