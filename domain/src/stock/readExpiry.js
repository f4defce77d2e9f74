import { DateTime, Info } from 'luxon';
import { monthNamed } from '../sheets/calendar.js';

const DAY_FORMATS = ['yyyy-M-d', 'd-M-yyyy', 'M-d-yyyy', 'd-MMM-yyyy'];
const MONTH_FORMATS = ['yyyy-M', 'M-yy', 'MMM-yy'];

const inEnglish = word => Info.months('short', { locale: 'en-US' })[monthNamed(word) - 1] ?? word;

/** Every date that an expiry typed from a pack could mean. A month means its last day. */
export const readExpiry = typed => {
  const parts = typed
    .trim()
    .replace(/[\s./-]+/g, '-')
    .replace(/[^\d-]+/g, inEnglish);
  const read = format => DateTime.fromFormat(parts, format, { zone: 'utc', locale: 'en-US' });
  const dates = [
    ...DAY_FORMATS.map(read),
    ...MONTH_FORMATS.map(format => read(format).endOf('month')),
  ].filter(date => date.year >= 2000 && date.year < 2200);

  return [...new Set(dates.map(date => date.toISODate()))];
};
