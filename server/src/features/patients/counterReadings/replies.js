import { z } from 'zod';
import { CounterReading } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

/** All that a pharmacist learns of a reading from home. Its note stays the person's own. */
export const readingFigures = z.object(
  fieldsOf(CounterReading, 'type value1 value2 unit pulse meal takenAt'),
);

export const counterReadingReply = readingFigures
  .extend(fieldsOf(CounterReading, 'id patientId branchId'))
  .meta({ id: 'CounterReading' });

export const listedCounterReading = counterReadingReply.extend({ staffName: z.string() });
