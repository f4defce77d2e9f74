import { ageOn } from '@ambervial/domain/ageOn';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';

const monthsBetween = (from, to) =>
  Math.max(Math.floor(DateTime.fromISO(to).diff(DateTime.fromISO(from), 'months').months), 0);

/** Gives the words that tell a patient from a namesake: "77 · born 3 Mar 1949 · +1 207 555 0163". */
export const usePatientLine = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const ageOf = dob => {
    const age = ageOn(today, dob);
    return age < 2
      ? t('patients.months', { count: monthsBetween(dob, today) })
      : t('patients.age', { age });
  };

  return ({ dob, sex, phone }) =>
    [
      dob && ageOf(dob),
      dob && t('patients.born', { date: format.date(dob), context: sex }),
      phone?.replaceAll(' ', '\u00a0'),
    ]
      .filter(Boolean)
      .join(' · ');
};
