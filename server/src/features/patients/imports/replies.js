import { z } from 'zod';
import { Patient, PatientImport } from '../../../db/models/index.js';
import { rowProblem, sheetPreview, sheetQuestion } from '../../../documents/sheets/sheetRoutes.js';
import { fieldsOf } from '../../../http/replies.js';

const counts = fieldsOf(PatientImport, 'added completed duplicates refused');
const refusals = z.array(rowProblem.extend({ line: z.int() }));

export const patientImport = z
  .object({ ...fieldsOf(PatientImport, 'id fileName at'), ...counts })
  .meta({ id: 'PatientImport' });

export const newPatientImport = patientImport.extend({ refusals });

export const patientImportPreview = sheetPreview.extend({
  ...counts,
  refusals,
  problem: rowProblem.optional(),
  questions: z.array(sheetQuestion),
  unread: z.array(z.string()),
  skippedSheets: z.array(z.string()),
  examples: z.array(
    z.object({ line: z.int(), ...fieldsOf(Patient, 'fullName dob sex phone address allergies') }),
  ),
});

export const undoneImport = z.object({ undone: z.int(), kept: z.int() });
