import { createFormat } from '@ambervial/domain/format';
import { planReminders } from '@ambervial/domain/medicines/planReminders';
import { isoOf, missedAt } from '@ambervial/domain/medicines/schedule';
import i18n from '../i18n';

export const SNOOZE_MINUTES = 10;

export const labelsIn = language => {
  const t = i18n.getFixedT(language);
  return {
    name: t('medicines.reminder.channel'),
    actions: [
      { id: 'take', title: t('medicines.take') },
      { id: 'snooze', title: t('medicines.reminder.snooze', { minutes: SNOOZE_MINUTES }) },
    ],
  };
};

/**
 * One account's reminders, in words that never name a medicine. They are planned from when the medicines were
 * last known, so they run out rather than follow for ever a schedule that may have changed elsewhere.
 */
export const notificationsFor = (
  { profileId, language, medicines, knownAt, snoozes, onOrder },
  limit,
) => {
  const t = i18n.getFixedT(language);
  const format = createFormat({ language, timeZone: medicines[0].timeZone });
  const { actions } = labelsIn(language);

  return planReminders(medicines, knownAt, { snoozes, onOrder, limit })
    .filter(({ kind, scheduledAt }) => kind !== 'dose' || missedAt(scheduledAt) > isoOf(Date.now()))
    .map(({ kind, at, scheduledAt = at, medicineIds = [] }) => ({
      // Whatever differs makes another id, so an unchanged reminder is left alone.
      id: [profileId, language, kind, at, ...medicineIds].join('_'),
      at,
      title: t(`medicines.reminder.${kind}.title`, { count: medicineIds.length }),
      body: t(`medicines.reminder.${kind}.body`, {
        count: medicineIds.length,
        time: format.time(scheduledAt),
      }),
      data: { profileId, scheduledAt, medicineIds },
      ...(kind === 'dose' && {
        actions,
        showForMs: Date.parse(missedAt(scheduledAt)) - Date.parse(at),
      }),
    }));
};
