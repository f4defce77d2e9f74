import { z } from 'zod';
import { id, optional, text } from './fields.js';
import { columnsSchema, inJson, sheetSchema } from './sheets.js';

/** What a column of a file of readings may hold. */
export const READING_FIELDS = [
  'date',
  'time',
  'pressure',
  'systolic',
  'diastolic',
  'pulse',
  'weight',
  'glucose',
  'meal',
  'note',
  'steps',
  'activeMinutes',
  'egfr',
  'acr',
  'stones',
  'glucoseBefore',
  'glucoseAfter',
  'eveningPressure',
  'eveningSystolic',
  'eveningDiastolic',
  'eveningPulse',
  'dayPart',
  'zone',
  'type',
  'value',
  'unit',
  'user',
];

/** The units that a file may mean where it names none. */
export const ASKED_UNITS = {
  bp: ['mmHg', 'cmHg', 'kPa'],
  weight: ['kg', 'lb'],
  glucose: ['mmol/L', 'mg/dL', 'g/L'],
  acr: ['mg/g', 'mg/mmol'],
};

const answersSchema = z.strictObject({
  dateOrder: optional(z.enum(['dayFirst', 'monthFirst', 'yearFirst'])),
  user: optional(text()),
  ...Object.fromEntries(
    Object.entries(ASKED_UNITS).map(([type, units]) => [type, optional(z.enum(units))]),
  ),
});

/** `answers` settle what the file leaves open. */
export const readingFileSchema = sheetSchema.extend({
  columns: inJson(columnsSchema(READING_FIELDS)),
  answers: inJson(answersSchema),
});

export const newReadingImportSchema = readingFileSchema.extend({ id: optional(id) });
