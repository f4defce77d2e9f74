import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { cellExcerpt, cellText } from './cellText.js';
import { guessColumns } from './guessColumns.js';

/** How far down a title and notes may push the header. */
export const HEADER_ROWS = 30;
const MOST_COLUMNS = 200;

const findIn = (headers, wanted) =>
  headers.find(header => header.toLowerCase() === cellExcerpt(wanted).toLowerCase());

/** The row that names the most fields, or else the fullest, as `{index, known}`. */
export const findHeader = (rows, chosen = {}) =>
  rows
    .slice(0, HEADER_ROWS)
    .map((cells, index) => {
      const texts = [...new Set(cells.slice(0, MOST_COLUMNS).map(cellExcerpt).filter(Boolean))];
      const named = Object.values({ ...guessColumns(texts), ...chosen }).filter(header =>
        findIn(texts, header),
      );
      return { index, known: named.length, filled: texts.length };
    })
    // A lone word such as "Stock" is a title.
    .filter(row => row.filled > 1)
    .sort((one, other) => other.known - one.known || other.filled - one.filled)[0];

/** A name of its own for every column, also where the file has none or one twice. */
const headersOf = cells =>
  cells
    .slice(0, MOST_COLUMNS)
    .map(cellExcerpt)
    .map((header, index, all) =>
      header && all.filter(other => findIn([other], header)).length === 1
        ? header
        : `${header} (${index + 1})`.trim(),
    );

const columnsFor = (headers, chosen) => {
  const named = Object.entries(chosen).map(([field, header]) => {
    if (header && !findIn(headers, header)) {
      throw new Refusal('imports.noSuchColumn', { header });
    }
    return [field, findIn(headers, header)];
  });
  const others = headers.filter(header => !named.some(([, taken]) => taken === header));
  return { ...guessColumns(others), ...Object.fromEntries(named) };
};

/** Finds the table in a sheet: its `headers`, the `columns` chosen or guessed, and its `rows` as `{line, cells}`. */
export const findTable = (sheet, chosen = {}) => {
  const header = findHeader(sheet, chosen);
  const rows = sheet
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ cells }, index) => index > header?.index && cells.some(cellText));
  if (rows.length === 0) {
    throw new Refusal('imports.noRows');
  }
  if (rows.length > LIMITS.importRows) {
    throw new Refusal('imports.tooManyRows', { limit: LIMITS.importRows });
  }
  const headers = headersOf(sheet[header.index]);
  return { headers, width: sheet[header.index].length, columns: columnsFor(headers, chosen), rows };
};
