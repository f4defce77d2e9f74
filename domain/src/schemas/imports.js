import { z } from 'zod';
import { flag, formatQuery, id, optional, pageQuery, text } from './fields.js';
import { productSchema } from './products.js';
import { columnsSchema, inJson, optionalFields, sheetSchema } from './sheets.js';
import { lotSchema, unitCount } from './stock.js';

/** What a row of an imported file may hold. */
export const IMPORT_FIELDS = {
  ...productSchema.pick({ name: true, genericName: true, strength: true }).shape,
  strengthUnit: text(30),
  ...productSchema.shape,
  ...lotSchema.shape,
  qty: unitCount,
  looseQty: unitCount,
  reorderLevel: unitCount,
};

export const LOT_DETAILS = ['batchNo', 'expiry', 'costPrice'];

/** `columns` names the header that holds each field, and `defaults` what a new product or lot gets where the file is silent. */
export const importChoicesSchema = z.object({
  columns: columnsSchema(Object.keys(IMPORT_FIELDS)),
  defaults: optionalFields(
    ['form', 'category', 'taxRate', 'packSize', 'orderMultiple', 'tracking', ...LOT_DETAILS],
    field => IMPORT_FIELDS[field],
  )
    .extend({ rxRequired: optional(flag) })
    .strict(),
});

/** With `review`, the import stops at `planned` and saves nothing until it is confirmed. */
export const newImportSchema = sheetSchema.extend({
  id,
  branchId: optional(id),
  review: optional(flag),
  columns: inJson(importChoicesSchema.shape.columns),
  defaults: inJson(importChoicesSchema.shape.defaults),
});

export const importRowQuerySchema = pageQuery.extend({
  kind: optional(z.enum(['added', 'changed', 'noted', 'skipped', 'kept'])),
});

export const refusalQuerySchema = pageQuery.extend(formatQuery('csv').shape);
