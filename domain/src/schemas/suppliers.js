import { z } from 'zod';
import { id, optional, text } from './fields.js';

export const supplierSchema = z.object({
  name: text(120),
  contact: optional(text(500)),
  terms: optional(text(500)),
});

export const newSupplierSchema = supplierSchema.extend({ id });
