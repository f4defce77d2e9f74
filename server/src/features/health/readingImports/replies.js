import { z } from 'zod';
import { Measurement, MeasurementImport } from '../../../db/models/index.js';
import { rowProblem, sheetPreview, sheetQuestion } from '../../../documents/sheets/sheetRoutes.js';
import { fieldsOf, instantText } from '../../../http/replies.js';

const outcome = {
  ...fieldsOf(MeasurementImport, 'saved duplicates refused skippedSheets'),
  refusals: z.array(rowProblem.extend({ line: z.int() })),
};

export const readingImport = z
  .object({ ...fieldsOf(MeasurementImport, 'id fileName at'), ...outcome })
  .meta({ id: 'MeasurementImport' });

const reading = z.object({
  ...fieldsOf(Measurement, 'type value1 value2 unit untimed'),
  takenAt: instantText,
});

export const readingImportPreview = sheetPreview.extend({
  ...outcome,
  problem: rowProblem.optional(),
  questions: z.array(sheetQuestion),
  types: z.array(z.object({ type: z.string(), count: z.int(), first: reading, last: reading })),
});
