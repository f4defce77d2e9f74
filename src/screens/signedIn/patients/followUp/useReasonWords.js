import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';

export const REASON_LOOKS = {
  urgent_reading: { icon: 'alert-circle', tone: 'danger' },
  above_target: { icon: 'heart-pulse', tone: 'caution' },
  kidney_flag: { icon: 'water-alert', tone: 'caution' },
  late_repeat: { icon: 'pill', tone: 'caution' },
  prescription_ending: { icon: 'calendar-clock', tone: 'info' },
  no_reading: { icon: 'clock-outline', tone: 'info' },
};

/** Gives one of a row's `details` as a sentence. */
export const useReasonWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (name, values) => t(`followUp.why.${name}`, values);
  const pressureOf = ({ systolic, diastolic }) =>
    `${format.number(systolic, 0)}/${format.number(diastolic, 0)}`;

  const sentences = {
    urgent_reading: ({ pressure, takenAt }) =>
      say('urgent', { pressure: pressureOf(pressure), time: format.dateTime(takenAt) }),
    above_target: ({ pressure, targets }) =>
      say('above', { pressure: pressureOf(pressure), target: pressureOf(targets) }),
    kidney_flag: ({ egfr, acr }) =>
      [
        egfr && say('egfr', { value: format.number(egfr, 0) }),
        acr && say('acr', { value: format.number(acr.value1), unit: acr.unit }),
      ]
        .filter(Boolean)
        .join(' '),
    late_repeat: ({ name, date }) => say('late', { name, date: format.date(date) }),
    prescription_ending: ({ name, date, ending }) => say(ending, { name, date: format.date(date) }),
    no_reading: ({ program, date, hasReadings }) =>
      say(hasReadings ? 'silent' : 'neverRead', {
        program: t(`terms.program.${program}`),
        date: format.date(date),
      }),
  };
  return detail => sentences[detail.reason](detail);
};
