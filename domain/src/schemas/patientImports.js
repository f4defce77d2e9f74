import { z } from 'zod';
import { PATIENT_VOCABULARY } from '../patientImports/vocabulary.js';
import { DATE_ORDERS } from '../patients/birthDates.js';
import { id, optional } from './fields.js';
import { columnsSchema, inJson, sheetSchema } from './sheets.js';

/** What a column of a patient list may hold. */
export const PATIENT_FIELDS = Object.keys(PATIENT_VOCABULARY.words);

export const patientFileSchema = sheetSchema.extend({
  columns: inJson(columnsSchema(PATIENT_FIELDS)),
  answers: inJson(z.strictObject({ dateOrder: optional(z.enum(DATE_ORDERS)) })),
});

export const newPatientImportSchema = patientFileSchema.extend({ id: optional(id) });
