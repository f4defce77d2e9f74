import { z } from 'zod';
import { DoseLog, Medicine } from '../../../db/models/index.js';
import { fieldsOf, id, instant, instantText, plainDate } from '../../../http/replies.js';

/** What a medicine is and when it is taken. It reads the same from a row and from stored JSON. */
export const medicineUseReply = z.object({
  ...fieldsOf(Medicine, 'name strength dose unit'),
  unitsPerDose: z.number(),
  ...fieldsOf(Medicine, 'schedule times weekdays everyDays startDate endDate'),
});

export const doseLogReply = z
  .object({
    ...fieldsOf(
      DoseLog,
      'id medicineId scheduledAt status loggedAt planned name strength dose unit',
    ),
    units: z.number(),
    deducted: z.number(),
    entries: z.array(z.object({ id, status: z.string(), loggedAt: instantText })),
  })
  .meta({ id: 'DoseLog' });

const logAsSent = doseLogReply
  .omit({ deducted: true, entries: true })
  .partial({ planned: true, name: true, strength: true, dose: true, unit: true, units: true })
  .extend({ scheduledAt: instantText, loggedAt: instantText.nullish() });

/** A repeat that arrives after an undo has no log to show, so it is answered with what it sent. */
export const loggedDoseReply = z.union([doseLogReply, logAsSent]);

const dosesByDate = z.record(plainDate, z.array(instantText));

export const medicineReply = z
  .object({
    ...fieldsOf(Medicine, 'id profileId productId'),
    ...medicineUseReply.shape,
    stockCount: z.number(),
    ...fieldsOf(Medicine, 'refillThreshold active timeZone scheduleFrom uncheckedFrom createdAt'),
    carriedDoses: dosesByDate,
    unaskedDoses: dosesByDate,
    logs: z.array(
      doseLogReply.omit({ id: true, medicineId: true }).extend({ scheduledAt: instantText }),
    ),
    lastDoseAt: instant.nullable(),
  })
  .meta({ id: 'Medicine' });
