import { comparableLot } from '../stock/isSameLot.js';
import { lacksSeparators } from './gs1.js';

// What may stand around a lot on a medicine pack: dates, and then a serial number, a national code or a count.
const DATES = '(1[1-7]\\d{6})*';
const OTHERS = '((2[14]|3[07]|71|9\\d).+)?';
const BEFORE_LOT = new RegExp(`^(\\][A-Z]\\d)?01\\d{14}${DATES}${OTHERS}10$`);
const AFTER_LOT = new RegExp(`^${DATES}${OTHERS}$`);

const holdsLot = (code, lot) =>
  [...code].some(
    (_, at) =>
      code.startsWith(lot, at) &&
      BEFORE_LOT.test(code.slice(0, at)) &&
      AFTER_LOT.test(code.slice(at + lot.length)),
  );

/**
 * Many scanners drop GS1's separator, and nothing then says where a lot ends and a serial number starts.
 * This gives the longest of a product's `lots` that such a code can hold, if any.
 */
export const knownLotIn = (code, lots) =>
  lots
    .filter(lot => lacksSeparators(code) && holdsLot(comparableLot(code), comparableLot(lot)))
    .sort((one, other) => other.length - one.length)[0];
