import { numberReadings } from '../numbers/numberReadings.js';
import { cellExcerpt } from './cellText.js';
import { candidateColumns } from './guessColumns.js';

/** How far down a title and notes may push the header. */
export const HEADER_ROWS = 30;
export const MOST_COLUMNS = 200;

export const isNumber = cell => numberReadings(cellExcerpt(cell)).length > 0;

export const findIn = (headers, wanted) =>
  headers.find(header => header.toLowerCase() === cellExcerpt(wanted).toLowerCase());

const describeRow = (cells, vocabulary, chosen) => {
  const texts = [...new Set(cells.slice(0, MOST_COLUMNS).map(cellExcerpt).filter(Boolean))];
  const guessed = Object.keys(candidateColumns(texts, vocabulary));
  const fields = new Set([
    ...guessed,
    ...Object.keys(chosen).filter(field => findIn(texts, chosen[field])),
  ]);
  return {
    known: fields.size,
    filled: texts.length,
    hasNumber: texts.some(isNumber),
    // Any row may hold a header's word, such as "Rx", but not in the place of a number.
    namesNumbers: guessed.length > 0 && vocabulary.numbers.some(field => fields.has(field)),
  };
};

/** The header as `{index, known}`: the row that names the most fields, or else the fullest. A file may have none. */
export const findHeader = (rows, vocabulary, { columns = {}, hasHeader } = {}) => {
  if (hasHeader === false) {
    return undefined;
  }
  const top = rows
    .slice(0, HEADER_ROWS)
    .map((cells, index) => ({ index, ...describeRow(cells, vocabulary, columns) }))
    // A lone word such as "Stock" is a title.
    .filter(row => row.filled > 1);
  const isFull = row => top.every(other => row.filled * 2 > other.filled);
  const followsData = row =>
    top.some(other => other.index < row.index && other.hasNumber && other.filled >= row.filled);

  const [best] = top
    .filter(
      row =>
        row.namesNumbers ||
        (!row.hasNumber && (row.known > 1 || (isFull(row) && !followsData(row)))),
    )
    .sort((one, other) => other.known - one.known || other.filled - one.filled);
  return best ?? (hasHeader ? top.find(isFull) : undefined);
};
