import { z } from 'zod';
import { Measurement } from '../../../db/models/index.js';
import { fieldsOf, instantText } from '../../../http/replies.js';

const latestResult = z
  .object({ ...fieldsOf(Measurement, 'value1 value2 unit'), takenAt: instantText })
  .nullable();

export const latestResultsReply = z.object({
  bp: latestResult,
  egfr: latestResult,
  acr: latestResult,
});
