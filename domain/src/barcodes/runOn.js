import { comparableLot } from '../stock/isSameLot.js';

// What follows the lot on a medicine pack: a serial number, a date or a national code.
const NEXT_ELEMENT = /^(21.|1[157]\d\d(0[1-9]|1[0-2])[0-3]\d|71[0-6]\d{6})/;
const LONGEST_LOT = 20;

/** Whether `text` can be the `lot` with the next part of its code attached, as a scanner that drops separators types it. */
export const isRunOnOf = (text, lot) =>
  comparableLot(text).startsWith(comparableLot(lot)) && NEXT_ELEMENT.test(text.slice(lot.length));

/** Whether the end of a code without separators may hold more than a lot. */
export const mayHaveRunOn = text =>
  text.length > LONGEST_LOT || [...text].some((_, at) => isRunOnOf(text, text.slice(0, at + 1)));
