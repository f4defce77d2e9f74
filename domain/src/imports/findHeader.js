import { numberReadings } from '../numbers/numberReadings.js';
import { cellExcerpt } from './cellText.js';
import { candidateColumns } from './guessColumns.js';

/** How far down a title and notes may push the header. */
export const HEADER_ROWS = 30;
export const MOST_COLUMNS = 200;

// A product's row may hold a header's word, such as "Rx", but not in the place of a number.
const NUMBER_FIELDS = ['price', 'qty', 'costPrice'];

export const isNumber = cell => numberReadings(cellExcerpt(cell)).length > 0;

export const findIn = (headers, wanted) =>
  headers.find(header => header.toLowerCase() === cellExcerpt(wanted).toLowerCase());

const describeRow = (cells, chosen) => {
  const texts = [...new Set(cells.slice(0, MOST_COLUMNS).map(cellExcerpt).filter(Boolean))];
  const guessed = Object.keys(candidateColumns(texts));
  const fields = new Set([
    ...guessed,
    ...Object.keys(chosen).filter(field => findIn(texts, chosen[field])),
  ]);
  return {
    known: fields.size,
    filled: texts.length,
    hasNumber: texts.some(isNumber),
    namesNumbers: guessed.length > 0 && NUMBER_FIELDS.some(field => fields.has(field)),
  };
};

/** The header as `{index, known}`: the row that names the most fields, or else the fullest. A file may have none. */
export const findHeader = (rows, { columns = {}, hasHeader } = {}) => {
  if (hasHeader === false) {
    return undefined;
  }
  const top = rows
    .slice(0, HEADER_ROWS)
    .map((cells, index) => ({ index, ...describeRow(cells, columns) }))
    // A lone word such as "Stock" is a title.
    .filter(row => row.filled > 1);
  const isFull = row => top.every(other => row.filled * 2 > other.filled);
  const followsProducts = row =>
    top.some(other => other.index < row.index && other.hasNumber && other.filled >= row.filled);

  const [best] = top
    .filter(
      row =>
        row.namesNumbers ||
        (!row.hasNumber && (row.known > 1 || (isFull(row) && !followsProducts(row)))),
    )
    .sort((one, other) => other.known - one.known || other.filled - one.filled);
  return best ?? (hasHeader ? top.find(isFull) : undefined);
};
