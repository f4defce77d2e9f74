import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { z } from 'zod';
import { Measurement, MeasurementDay } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const readingReply = z
  .object(
    fieldsOf(
      Measurement,
      'id profileId type value1 value2 unit takenAt recordedAt source externalId viewed',
    ),
  )
  .meta({ id: 'Measurement' });

export const dayReply = z
  .object(fieldsOf(MeasurementDay, 'type date count sum1 sum2 low high'))
  .meta({ id: 'MeasurementDay' });

export const forEachType = schema => z.record(z.enum(MEASUREMENT_TYPES), schema);

export const trendsReply = forEachType(
  z.object({ days: z.array(dayReply), recent: z.array(readingReply) }),
);

const refusedItem = z.object({
  index: z.int(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  urgent: z.boolean().optional(),
});

export const syncReply = z.object({
  saved: z.int(),
  refused: z.array(refusedItem),
  added: z.int(),
  updated: z.int(),
  removed: z.int(),
});
