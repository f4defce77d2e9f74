import { planReminders } from '@ambervial/domain/medicines/planReminders';
import { isoOf, missedAt } from '@ambervial/domain/medicines/schedule';

/**
 * One account's reminders. They are planned from when the medicines were last known, so they run out
 * rather than follow for ever a schedule that may have changed elsewhere.
 */
export const remindersOf = (record, limit) => {
  const { profileId, language, medicines, knownAt, snoozes, onOrder } = record;

  return planReminders(medicines, knownAt, { snoozes, onOrder, limit })
    .filter(({ kind, scheduledAt }) => kind !== 'dose' || missedAt(scheduledAt) > isoOf(Date.now()))
    .map(({ kind, at, scheduledAt = at, medicineIds = [] }) => ({
      // Whatever differs makes another id, so an unchanged reminder is left alone.
      id: [profileId, language, kind, at, ...medicineIds].join('_'),
      at,
      kind,
      scheduledAt,
      medicineIds,
      record,
    }));
};
