// A cell is text. From a workbook it may also be a boolean, a plain number, a date `{shown, held, isDate}`, or a
// formatted number `{shown, value, rounded, isPercent}`. `held` is the date, the time or both, whatever is shown.
// `rounded` has only the decimals shown, and 5% has the value 5.

const SHOWN_LENGTH = 100;

/** A cell as one tidy line of text, without the apostrophe that keeps a spreadsheet from running it. */
export const cellText = cell =>
  String(cell?.shown ?? cell ?? '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+\-@])/, '');

/** Enough of a cell to recognise it in a preview or a message. */
export const cellExcerpt = cell =>
  cellText(cell)
    .slice(0, SHOWN_LENGTH)
    .replace(/[ \p{Surrogate}]+$/u, '');

/** Letters and digits alone, for comparing words whatever their case, accents and punctuation. */
export const bareWord = cell =>
  cellText(cell)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
