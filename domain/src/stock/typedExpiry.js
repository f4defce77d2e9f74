import { DateTime } from 'luxon';

const MONTHS = 12;

/** An ISO date as a pack would print it, in a way that `readExpiry` reads back. Other text stays as it is. */
export const typedExpiry = (text, language) => {
  const date = DateTime.fromFormat(text, 'yyyy-MM-dd', { zone: 'utc', locale: 'en-US' });
  if (!date.isValid) {
    return text;
  }
  if (date.day === date.daysInMonth) {
    return date.toFormat('MM/yyyy');
  }
  if (date.day > MONTHS) {
    return date.toFormat('dd/MM/yyyy');
  }
  const month = date.toLocaleString({ month: 'short' }, { locale: language });
  return `${date.day} ${month.toUpperCase()} ${date.year}`;
};
