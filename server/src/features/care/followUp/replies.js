import { REASONS } from '@ambervial/domain/followUp/reasons';
import { z } from 'zod';
import { FollowUpOutcome, Patient } from '../../../db/models/index.js';
import { fieldsOf, id, instantText, plainDate } from '../../../http/replies.js';

const pressure = z.object({ systolic: z.number(), diastolic: z.number() });
const aboutMedicine = { name: z.string(), date: plainDate };

const FACTS = {
  urgent_reading: { pressure, takenAt: instantText },
  above_target: { pressure, targets: pressure },
  kidney_flag: {
    egfr: z.number().optional(),
    acr: z.object({ value1: z.number(), unit: z.string() }).optional(),
  },
  late_repeat: aboutMedicine,
  prescription_ending: { ...aboutMedicine, ending: z.string() },
  no_reading: { program: z.string(), date: plainDate, hasReadings: z.boolean() },
};

const detail = z.discriminatedUnion(
  'reason',
  REASONS.map(reason => z.object({ key: z.string(), reason: z.literal(reason), ...FACTS[reason] })),
);

export const followUpReply = z
  .object({
    patientId: id,
    ...fieldsOf(Patient, 'fullName phone'),
    reasons: z.array(z.enum(REASONS)),
    details: z.array(detail),
  })
  .meta({ id: 'FollowUp' });

export const outcomeReply = z
  .object({
    ...fieldsOf(FollowUpOutcome, 'id patientId branchId outcome note at hiddenUntil'),
    staffName: z.string().nullable(),
  })
  .meta({ id: 'FollowUpOutcome' });

export const daysCoveredReply = z
  .object({
    id,
    name: z.string(),
    from: plainDate,
    to: plainDate,
    days: z.int(),
    covered: z.int(),
    supplies: z.array(
      z.object({
        date: plainDate,
        days: z.number(),
        startsOn: plainDate,
        runsOutOn: plainDate,
        counted: z.int(),
      }),
    ),
  })
  .meta({ id: 'DaysCovered' });
