import { z } from 'zod';
import { Enrollment, Measurement } from '../../../db/models/index.js';
import { fieldsOf, instantText, plainDate } from '../../../http/replies.js';
import { dayReply, readingReply } from '../readings/replies.js';

export const enrollmentReply = z
  .object({
    ...fieldsOf(Enrollment, 'id profileId program status startedAt'),
    targets: z.object({ systolic: z.int(), diastolic: z.int(), weeklyMinutes: z.int() }).partial(),
    sharedWithPharmacy: z.boolean(),
    medicinesShared: z.boolean(),
  })
  .meta({ id: 'Enrollment' });

const programResult = enrollmentReply.pick({ program: true, targets: true }).extend({
  offered: z.boolean(),
  enrollment: enrollmentReply.pick({ id: true, status: true, startedAt: true }).nullable(),
  status: z.string(),
});

const listedReadings = z.array(
  z.object(fieldsOf(Measurement, 'id type value1 value2 unit takenAt')),
);
const pressure = z.object({ systolic: z.number(), diastolic: z.number() });

export const programResultsReply = z.object({
  bp: programResult.extend({
    count: z.int(),
    total: pressure.optional(),
    average: pressure.nullable(),
    readings: listedReadings,
    days: z.array(dayReply),
  }),
  kidney: programResult.extend({
    slopePerYear: z.number().nullable(),
    covariance: z.number().optional(),
    variance: z.number().optional(),
    change: z.object({ amount: z.number(), days: z.number() }).optional(),
    isEarlyEstimate: z.boolean().optional(),
    flags: z.object({ fall: z.boolean(), acr: z.boolean() }),
    acr: readingReply.nullable(),
    count: z.int(),
    readings: listedReadings,
    points: z.array(z.object({ takenAt: instantText, value1: z.number() })),
  }),
  workout: programResult.extend({
    minutes: z.number(),
    pace: z.number(),
    weekday: z.int(),
    week: z.object({ from: plainDate, to: plainDate }),
    days: z.array(dayReply),
  }),
});

const latestResult = z
  .object({ ...fieldsOf(Measurement, 'value1 value2 unit'), takenAt: instantText })
  .nullable();

export const latestResultsReply = z.object({
  bp: latestResult,
  egfr: latestResult,
  acr: latestResult,
});
