import { dosageFor } from '@ambervial/domain/medicines/dosage';
import { planReminders } from '@ambervial/domain/medicines/planReminders';
import { isoOf, missedAt } from '@ambervial/domain/medicines/schedule';

/**
 * One account's reminders. They are planned from when the medicines were last known, so they run out
 * rather than follow for ever a schedule that may have changed elsewhere.
 */
export const remindersOf = (record, limit) => {
  const { profileId, language, medicines, knownAt, snoozes, onOrder } = record;
  const namedDoses = (medicineIds, scheduledAt) =>
    medicines
      .filter(({ id }) => record.showsNames && medicineIds.includes(id))
      .map(medicine => ({ medicineId: medicine.id, ...dosageFor(medicine, scheduledAt) }));

  return planReminders(medicines, knownAt, { snoozes, onOrder, limit })
    .filter(({ kind, scheduledAt }) => kind !== 'dose' || missedAt(scheduledAt) > isoOf(Date.now()))
    .map(({ kind, at, scheduledAt = at, medicineIds = [] }) => {
      const named = namedDoses(medicineIds, scheduledAt);
      // Whatever differs makes another id, so an unchanged reminder is left alone.
      const id = [profileId, language, kind, at, ...medicineIds, ...named.flatMap(Object.values)];
      return { id: id.join('_'), at, kind, scheduledAt, medicineIds, named, record };
    });
};
