const NUMBER_AND_UNIT = /\d (?=(?:[mµ]?g|mcg|m?l|iu|ui|units\/\w+|%)(?![a-zà-ÿ’']))/;

const MONTHS =
  `January February March April May June July August September October November December
  Jan Feb Mar Apr Jun Jul Aug Sept Sep Oct Nov Dec
  janvier février mars avril mai juin juillet août septembre octobre novembre décembre
  janv févr avr juil déc`.split(/\s+/);
const MONTH = `(?:${MONTHS.join('|')})(?![a-zà-ÿ])\\.?`;
const DATE = `\\d(?:er)? ${MONTH}(?: \\d{4})?|\\b${MONTH} \\d{4}`;

const ONE_PIECE = new RegExp(`${NUMBER_AND_UNIT.source}|${DATE}`, 'gi');

/** A text in which "500 mg" or "2 Mar 2027" cannot be split over two lines. It is for screens only. */
export const keepTogether = text =>
  text.replace(ONE_PIECE, piece => piece.replaceAll(' ', '\u00a0'));
