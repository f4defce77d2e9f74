import { z } from 'zod';
import { DoseLog, Medicine } from '../../../db/models/index.js';
import { fieldsOf, id, instant, instantText, plainDate } from '../../../http/replies.js';

// Health details that 0.2.0 stored have none of these.
const laterRegimenFields = z.object({
  unitsByTime: z.record(z.string(), z.number()),
  steps: z.array(z.object({ days: z.int().nullish(), unitsPerDose: z.number() })),
  ...fieldsOf(Medicine, 'daysOn daysOff'),
  maxPerDay: z.number().nullable(),
});

/** What a medicine is and when it is taken. It reads the same from a row and from stored JSON. */
export const medicineUseReply = z.object({
  ...fieldsOf(Medicine, 'name strength dose unit'),
  unitsPerDose: z.number(),
  ...fieldsOf(Medicine, 'schedule times weekdays everyDays startDate endDate'),
  ...laterRegimenFields.partial().shape,
});

const logEntry = z.object({
  id,
  status: z.string(),
  loggedAt: instantText,
  units: z.number().optional(),
  takenAt: instantText.nullish(),
  skipReason: z.string().nullish(),
});

export const doseLogReply = z
  .object({
    ...fieldsOf(
      DoseLog,
      'id medicineId scheduledAt status loggedAt planned name strength dose unit takenAt skipReason',
    ),
    units: z.number(),
    plannedUnits: z.number().nullable(),
    deducted: z.number(),
    entries: z.array(logEntry),
  })
  .meta({ id: 'DoseLog' });

const logAsSent = doseLogReply
  .omit({ deducted: true, entries: true, plannedUnits: true })
  .partial({
    planned: true,
    name: true,
    strength: true,
    dose: true,
    unit: true,
    units: true,
    skipReason: true,
  })
  .extend({
    scheduledAt: instantText,
    loggedAt: instantText.nullish(),
    takenAt: instantText.nullish(),
  });

/** A repeat that arrives after an undo has no log to show, so it is answered with what it sent. */
export const loggedDoseReply = z.union([doseLogReply, logAsSent]);

const dosesByDate = z.record(plainDate, z.array(instantText));

export const medicineReply = z
  .object({
    ...fieldsOf(Medicine, 'id profileId productId'),
    ...medicineUseReply.shape,
    ...laterRegimenFields.shape,
    stockCount: z.number().nullable(),
    runsOutOn: plainDate.nullable(),
    ...fieldsOf(Medicine, 'refillAtDoses discardOn color labelPharmacy labelConfirmedAt'),
    ...fieldsOf(Medicine, 'refillThreshold active timeZone scheduleFrom uncheckedFrom createdAt'),
    carriedDoses: dosesByDate,
    carriedUnits: z.record(instantText, z.number()),
    unaskedDoses: dosesByDate,
    logs: z.array(
      doseLogReply.omit({ id: true, medicineId: true }).extend({ scheduledAt: instantText }),
    ),
    lastDoseAt: instant.nullable(),
    lastTakenBefore: instant.nullable(),
  })
  .meta({ id: 'Medicine' });
