import { createFormat } from '@ambervial/domain/format';
import { dateIn, daysBetween } from '@ambervial/domain/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { useWorkspace } from './useWorkspace';

const RECENT_DAYS = ['common.todayAt', 'common.yesterdayAt'];

// Shared by every row and tile, since Intl formatters are slow to make.
const formatFor = weakMapMemoize((i18n, language, timeZone, currency) => {
  const format = createFormat({ language, timeZone, currency });
  const recent = instant => {
    const key = RECENT_DAYS[daysBetween(dateIn(instant, timeZone), dateIn(Date.now(), timeZone))];
    return key ? i18n.t(key, { time: format.time(instant) }) : format.dateTime(instant);
  };
  return { ...format, recent, timeZone };
});

/** Formats in the reader's language, and in the zone and currency of the open workspace. */
export const useFormat = () => {
  const { i18n } = useTranslation();
  const { profile, tenant, branch } = useWorkspace();
  return formatFor(
    i18n,
    i18n.resolvedLanguage,
    (branch ?? profile)?.timeZone ?? deviceTimeZone(),
    tenant?.currency,
  );
};
