import { createFormat } from '@ambervial/domain/format';
import { missedAt } from '@ambervial/domain/medicines/schedule';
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

/** Puts a reminder into words, which never name a medicine. */
export const notificationFor = ({ id, at, kind, scheduledAt, medicineIds, record }) => {
  const { profileId, language, medicines } = record;
  const t = i18n.getFixedT(language);
  const format = createFormat({ language, timeZone: medicines[0].timeZone });

  return {
    id,
    at,
    title: t(`medicines.reminder.${kind}.title`, { count: medicineIds.length }),
    body: t(`medicines.reminder.${kind}.body`, {
      count: medicineIds.length,
      time: format.time(scheduledAt),
    }),
    data: { profileId, scheduledAt, medicineIds },
    ...(kind === 'dose' && {
      actions: labelsIn(language).actions,
      showForMs: Date.parse(missedAt(scheduledAt)) - Date.parse(at),
    }),
  };
};
