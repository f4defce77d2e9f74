import { createFormat } from '@ambervial/domain/format';
import { dateIn, daysBetween } from '@ambervial/domain/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import i18n from '../i18n';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { useWorkspace } from './useWorkspace';

const RECENT_DAYS = ['common.todayAt', 'common.yesterdayAt'];

// Shared by every row and tile, since Intl formatters are slow to make.
const formatFor = weakMapMemoize((language, timeZone, currency) => {
  const format = createFormat({ language, timeZone, currency });
  const recentOn = (date, time) => {
    const key = RECENT_DAYS[daysBetween(date, dateIn(Date.now(), timeZone))];
    return key ? i18n.t(key, { time }) : `${format.date(date)}, ${time}`;
  };
  const recent = instant => recentOn(dateIn(instant, timeZone), format.time(instant));
  // What is not "Today" or "Yesterday" starts with a figure, which has no case.
  const recentInSentence = instant => recent(instant).replace(/^./, first => first.toLowerCase());
  return { ...format, recent, recentInSentence, recentOn, timeZone };
});

/** Formats in the reader's language, and in the zone and currency of the open workspace. */
export const useFormat = () => {
  const { profile, tenant, branch } = useWorkspace();
  const language = profile?.language ?? i18n.resolvedLanguage;
  return formatFor(language, (branch ?? profile)?.timeZone ?? deviceTimeZone(), tenant?.currency);
};
