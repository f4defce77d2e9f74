import { createFormat } from '@ambervial/domain/format';
import { describeDose } from '@ambervial/domain/medicines/describe';
import { missedAt } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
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

/** Puts a reminder into words, which name no medicine but those of its `named` doses. */
export const notificationFor = ({ id, at, kind, scheduledAt, medicineIds, named, record }) => {
  const { profileId, language, medicines } = record;
  const t = i18n.getFixedT(language);
  const format = createFormat({ language, timeZone: medicines[0].timeZone });
  const when = { count: medicineIds.length, time: format.time(scheduledAt) };
  const lines = named.map(dose =>
    t('medicines.reminder.named', {
      name: productLabel(dose),
      amount: describeDose(dose, t, format),
    }),
  );

  return {
    id,
    at,
    title: t(`medicines.reminder.${kind}.title`, when),
    body: [...lines, t(`medicines.reminder.${kind}.body`, when)].join('\n'),
    data: { profileId, scheduledAt, medicineIds, named },
    ...(kind === 'dose' && {
      actions: labelsIn(language).actions,
      showForMs: Date.parse(missedAt(scheduledAt)) - Date.parse(at),
    }),
  };
};
