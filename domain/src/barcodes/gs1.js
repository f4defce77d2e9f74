import { DateTime } from 'luxon';

const SEPARATOR = '\x1d';
// A text field may drop the separator, so scanners are set to type one of these, which no GS1 value holds.
const TYPED_SEPARATORS = /[~|^]/g;
const YEARS_AHEAD = 50;

// Elements that need no separator after them, with their whole length. The rest run to the next one.
const FIXED_LENGTHS = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

const partsOf = code =>
  (code.startsWith('(') ? code.replace(/\s*\((\d{2,4})\)\s*/g, `${SEPARATOR}$1`) : code)
    .replace(TYPED_SEPARATORS, SEPARATOR)
    .split(SEPARATOR);

export const lacksSeparators = code => partsOf(code).length === 1;

/** A GS1 code's values by the first two digits of their identifiers. It also reads the printed form, "(01)…(10)…". */
export const readElements = code => {
  const elements = new Map();
  for (let rest of partsOf(code)) {
    while (rest) {
      const length = FIXED_LENGTHS.find(([start]) => start.test(rest))?.[1] ?? rest.length;
      elements.set(rest.slice(0, 2), rest.slice(2, length));
      rest = rest.slice(length);
    }
  }
  return elements;
};

/** YYMMDD as a plain date within 50 years of today, or null. Day 00 means the month's last. */
export const readGs1Date = (digits, today) => {
  if (!/^\d{6}$/.test(digits)) {
    return null;
  }
  const [shortYear, month, day] = digits.match(/../g).map(Number);
  const latestYear = Number(today.slice(0, 4)) + YEARS_AHEAD;
  const date = DateTime.utc(latestYear - ((latestYear - shortYear) % 100), month, day || 1);
  return (day ? date : date.endOf('month')).toISODate();
};
