import { z } from 'zod';
import { Measurement } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';
import { programResultsReply } from '../programs/replies.js';
import { forEachType, readingReply } from '../readings/replies.js';

const urgentReading = z.object(
  fieldsOf(Measurement, 'id type value1 value2 unit takenAt recordedAt'),
);

export const healthSummaryReply = z
  .object({
    latest: forEachType(readingReply.nullable()),
    programs: programResultsReply,
    urgentReadings: z.array(urgentReading),
    urgentReading: urgentReading.nullable(),
  })
  .meta({ id: 'HealthSummary' });
