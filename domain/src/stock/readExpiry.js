import { DateTime } from 'luxon';

const DAY_FORMATS = ['yyyy-M-d', 'd-M-yyyy', 'M-d-yyyy', 'd-MMM-yyyy'];
const MONTH_FORMATS = ['yyyy-M', 'M-yy', 'MMM-yy'];

/** Every date that an expiry typed from a pack could mean. A month means its last day. */
export const readExpiry = typed => {
  const parts = typed.trim().replace(/[\s./-]+/g, '-');
  const read = format => DateTime.fromFormat(parts, format, { zone: 'utc', locale: 'en-US' });
  const dates = [
    ...DAY_FORMATS.map(read),
    ...MONTH_FORMATS.map(format => read(format).endOf('month')),
  ].filter(date => date.year >= 2000 && date.year < 2200);

  return [...new Set(dates.map(date => date.toISODate()))];
};
