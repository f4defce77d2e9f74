import { bareWord } from './cellText.js';

export const SPREADSHEET_DAY_ZERO = '1899-12-30';
const MONTHS = [
  'jan',
  'fe[bv]',
  'mar',
  'a[pv]r',
  'ma[iy]',
  'jui?n',
  'jui?l',
  'aug|aou',
  'sep',
  'oct',
  'nov',
  'dec',
].map(start => new RegExp(`^(${start})`));

/** The number of a month that is named in English or French, or 0. */
export const monthNamed = part => MONTHS.findIndex(month => month.test(bareWord(part))) + 1;
