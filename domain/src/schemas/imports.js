import { z } from 'zod';
import { flag, formatQuery, id, optional, pageQuery, text } from './fields.js';
import { productSchema } from './products.js';
import { lotSchema, unitCount } from './stock.js';

/** What a row of an imported file may hold. */
export const IMPORT_FIELDS = {
  ...productSchema.pick({ name: true, genericName: true, strength: true }).shape,
  strengthUnit: text(30),
  ...productSchema.shape,
  ...lotSchema.shape,
  qty: unitCount,
  reorderLevel: unitCount,
};

export const LOT_DETAILS = ['batchNo', 'expiry', 'costPrice'];

const optionalFields = (fields, schemaOf) =>
  z.object(Object.fromEntries(fields.map(field => [field, optional(schemaOf(field))])));

/** `columns` names the header that holds each field, and `defaults` what a new product or lot gets where the file is silent. */
export const importChoicesSchema = z.object({
  columns: optionalFields(Object.keys(IMPORT_FIELDS), () => text()).strict(),
  defaults: optionalFields(
    ['form', 'category', 'taxRate', 'packSize', 'orderMultiple', ...LOT_DETAILS],
    field => IMPORT_FIELDS[field],
  )
    .extend({ rxRequired: optional(flag) })
    .strict(),
});

// A multipart form carries objects as JSON text.
const inJson = schema =>
  z
    .preprocess(json => {
      try {
        return JSON.parse(json);
      } catch {
        return json;
      }
    }, schema)
    .default({});

/** Left out, `hasHeader` is told from the file's first rows. */
export const importPreviewSchema = z.object({ hasHeader: optional(flag) });

/** With `review`, the import stops at `planned` and saves nothing until it is confirmed. */
export const newImportSchema = importPreviewSchema.extend({
  id,
  branchId: optional(id),
  review: optional(flag),
  columns: inJson(importChoicesSchema.shape.columns),
  defaults: inJson(importChoicesSchema.shape.defaults),
});

export const importRowQuerySchema = pageQuery.extend({
  kind: optional(z.enum(['added', 'changed', 'noted', 'skipped'])),
});

export const refusalQuerySchema = pageQuery.extend(formatQuery('csv').shape);
