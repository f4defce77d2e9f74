import { DateTime } from 'luxon';
import { monthNamed } from '../sheets/calendar.js';

const ORDINAL = /(\d)(st|nd|rd|th|er)\b/gi;
const RUN_TOGETHER = [/^(\d\d)(\d\d)(\d\d|\d{4})$/, /^(\d{4})(\d\d)(\d\d)$/];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

/** Takes three parts as `[year, month, day]`. */
const inOrder = ([first, second, third], order) => {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
};

const datesOf = ([year, month, day]) =>
  (year.length === 2 ? [`20${year}`, `19${year}`] : [year]).map(fullYear =>
    DateTime.fromFormat(`${fullYear} ${monthNamed(month) || month} ${day}`, 'yyyy M d', {
      zone: 'utc',
    }).toISODate(),
  );

/** Every birth date that a typed text can mean, day first before month first: "3/4/49" gives two, and "3 avril 1949" one. */
export const birthDatesOf = (text, today, orders = DATE_ORDERS) => {
  const parts = text.replace(ORDINAL, '$1').match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  const splits =
    parts.length === 1 ? RUN_TOGETHER.map(form => parts[0].match(form)?.slice(1)) : [parts];
  const dates = splits
    .filter(split => split?.length === 3)
    .flatMap(split => orders.map(order => inOrder(split, order)))
    .flatMap(datesOf);
  return [...new Set(dates)].filter(date => date && date >= '1900' && date <= today);
};
