import { optional, pageQuery, text } from './fields.js';

export const pharmacyQuerySchema = pageQuery.extend({ q: optional(text()) });
