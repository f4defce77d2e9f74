import { DateTime } from 'luxon';

// Few medicines keep longer than five years.
const MOST_YEARS = 6;

const dateOf = text => DateTime.fromISO(text, { zone: 'utc' });

/** For an expiry too far off to be likely: the `years` until then, and the date `meant` if the year's last digits were swapped. */
export const doubtExpiry = (expiry, today) => {
  const yearsTo = date => date.diff(dateOf(today), 'years').years;
  const typed = dateOf(expiry);
  if (yearsTo(typed) <= MOST_YEARS) {
    return undefined;
  }
  const swapped = typed.set({ year: Number(String(typed.year).replace(/(\d)(\d)$/, '$2$1')) });
  const isLikely = yearsTo(swapped) >= 0 && yearsTo(swapped) <= MOST_YEARS;
  return { years: Math.round(yearsTo(typed)), meant: isLikely ? swapped.toISODate() : undefined };
};
