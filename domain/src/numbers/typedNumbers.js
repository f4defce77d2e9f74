import { withAtLeastPlaces } from '../money.js';
import { numberReadings } from './numberReadings.js';

const DECIMAL_MARKS = { en: '.', fr: ',' };
const PLAIN = /^-?\d+(\.\d+)?$/;
const DIGITS_AND_MARKS = /^-?[\d\s.,]{1,40}$/;

/** Both values of a number whose one mark may stand for thousands or for decimals, as in "1,200". */
export const twoReadingsOf = text => {
  const values = DIGITS_AND_MARKS.test(text) ? numberReadings(text).map(({ value }) => value) : [];
  const [thousands, decimals] = text.includes(',') ? values : values.toReversed();
  return decimals && decimals !== thousands ? { thousands, decimals } : undefined;
};

/**
 * Turns a typed number into a plain one, such as "1200.5". Of two readings it takes the one that the app would print
 * that way in this language, where it pads decimals to `places`. What it cannot settle is left for the schema to refuse.
 */
export const toPlainNumber = (typed, { language, places }) => {
  const text = typed.trim();
  const readings = twoReadingsOf(text);
  if (!readings) {
    return (DIGITS_AND_MARKS.test(text) && numberReadings(text)[0]?.value) || typed;
  }
  // A schema takes a point for decimals, as JSON does, and questions a comma.
  const unsettled = text.replace('.', ',');
  if (text.includes(DECIMAL_MARKS[language])) {
    return !text.endsWith('0') || places === 3 ? readings.decimals : unsettled;
  }
  return text.includes(',') ? readings.thousands : unsettled;
};

const withPlaces = (text, places) =>
  places === undefined || !PLAIN.test(text) ? text : withAtLeastPlaces(text, places);

/** A plain number as someone would type it in this language. An amount has at least its currency's `places`. */
export const toTypedNumber = (plain, language, places) =>
  withPlaces(String(plain ?? ''), places).replace('.', DECIMAL_MARKS[language]);
