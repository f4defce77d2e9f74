import { monthNamed, SPREADSHEET_DAY_ZERO } from '../sheets/calendar.js';
import { readExpiry } from '../stock/readExpiry.js';
import { addDays } from '../time.js';

const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;

const dateOf = (year, ...monthAndDay) =>
  readExpiry([year.length === 2 ? `20${year}` : year, ...monthAndDay].join('-'))[0];

/** "28-Jun" is what a spreadsheet makes of 6/28, taking the year for a day. */
export const lacksYear = text => monthNamed(text.match(/^\d\d?[\s./-]+(\p{L}+)\.?$/u)?.[1]) > 0;

/** A date that can be read one way only: year first, a month's name, a month alone, or a spreadsheet's day number. */
const plainReading = parts => {
  const month = parts.map(monthNamed).find(Boolean);
  if (month) {
    const numbers = parts.filter(part => !monthNamed(part));
    const [year = '', ...day] = numbers[0]?.length === 4 ? numbers : numbers.reverse();
    return monthNamed(parts.at(-1)) && year.length < 4 ? undefined : dateOf(year, month, ...day);
  }
  const written = parts.join('-').replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  return /^[45]\d{4}$/.test(written)
    ? addDays(SPREADSHEET_DAY_ZERO, Number(written))
    : readExpiry(written)[0];
};

/** The date that a written expiry is under each convention that can read it: "03/04/2028" has two readings. */
export const dateReadings = text => {
  const parts = text
    .replace(TIME_OF_DAY, '')
    .split(/[\s.,/-]+/)
    .filter(Boolean);
  const [first, second, year] = parts;
  const [dayFirst, monthFirst] = /^\d\d?-\d\d?-\d+$/.test(parts.join('-'))
    ? [dateOf(year, second, first), dateOf(year, first, second)]
    : Array(2).fill(plainReading(parts));

  return Object.entries({ dayFirst, monthFirst }).flatMap(([convention, value]) =>
    value ? [{ convention, value }] : [],
  );
};
