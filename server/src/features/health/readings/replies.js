import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { GROUPS } from '@ambervial/domain/health/readingGroups';
import { z } from 'zod';
import { Measurement, MeasurementDay } from '../../../db/models/index.js';
import { fieldsOf, plainDate } from '../../../http/replies.js';

export const readingReply = z
  .object(
    fieldsOf(
      Measurement,
      'id profileId type value1 value2 unit takenAt recordedAt source externalId viewed pulse meal note importId untimed pharmacyName',
    ),
  )
  .meta({ id: 'Measurement' });

const groupTotals = z.object({ count: z.int(), sum1: z.number(), sum2: z.number().optional() });

export const dayReply = z
  .object({
    ...fieldsOf(MeasurementDay, 'type date count sum1 sum2 low high'),
    groups: z.record(z.string(), groupTotals),
  })
  .meta({ id: 'MeasurementDay' });

export const forEachType = schema => z.record(z.enum(MEASUREMENT_TYPES), schema);

export const trendsReply = forEachType(
  z.object({ days: z.array(dayReply), recent: z.array(readingReply) }),
);

const figure = z.object(fieldsOf(Measurement, 'type unit value1 value2'));

export const longTrendReply = z.object({
  period: z.object({ from: plainDate, to: plainDate }),
  trend: z
    .object({
      step: z.enum(['day', 'week', 'month']),
      count: z.int(),
      points: z.array(figure.extend({ date: plainDate, count: z.int() })),
      average: figure,
      lowest: figure,
      highest: figure,
      groups: z.array(z.object({ name: z.enum(GROUPS), count: z.int(), average: figure })),
    })
    .nullable(),
});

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
