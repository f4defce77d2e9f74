import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** Gives a function that says when a shift ran. */
export const useShiftHours = () => {
  const { t } = useTranslation();
  const format = useFormat();

  return ({ startedAt, endedAt }) =>
    endedAt
      ? format.timeSpan(startedAt, endedAt)
      : t('shifts.started', { time: format.dateTime(startedAt) });
};
