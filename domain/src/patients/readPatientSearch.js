import { birthDatesOf } from './birthDates.js';

const PHONE = /^[+(]*\d[\d\s().-]{2,}$/;
const MOST_PHONE_PARTS = 8;

/** Each run of words at either end of a search, the longest first, with the rest as the `name`. */
const endsOf = words =>
  words
    .slice(0, MOST_PHONE_PARTS)
    .flatMap((_, last) => [
      [words.slice(0, last + 1), words.slice(last + 1)],
      [words.slice(-last - 1), words.slice(0, -last - 1)],
    ])
    .reverse()
    .map(([end, rest]) => ({ end: end.join(' '), name: rest.join(' ') }));

/**
 * Reads a search as a `name`, with perhaps a birth date or a phone number before or after it.
 * "030349" could be either, so it gives both `dates` and a `phone`.
 */
export const readPatientSearch = (q, today) => {
  // A number copied from a list of contacts comes with invisible marks and dashes of its own.
  const typed = q
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-');
  const readings = endsOf(typed.trim().split(/\s+/))
    .filter(({ end, name }) => /\d/.test(end) && !/\d/.test(name))
    .map(({ end, name }) => ({
      name,
      dates: birthDatesOf(end, today),
      phone: PHONE.test(end) ? end : undefined,
    }));
  return (
    readings.find(({ dates, phone }) => dates.length > 0 || phone) ?? { name: typed, dates: [] }
  );
};
