import { z } from 'zod';
import { flag, optional, text } from './fields.js';

export const optionalFields = (fields, schemaOf) =>
  z.object(Object.fromEntries(fields.map(field => [field, optional(schemaOf(field))])));

/** The header that holds each field. Null says that none does, and a field that is left out is guessed. */
export const columnsSchema = fields => optionalFields(fields, () => text()).strict();

// A multipart form carries objects as JSON text.
export const inJson = schema =>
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
export const sheetSchema = z.object({ hasHeader: optional(flag) });
