import { mode } from 'simple-statistics';
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { cellExcerpt, cellText } from './cellText.js';
import { findHeader, findIn, MOST_COLUMNS } from './findHeader.js';
import { candidateColumns, guessColumns } from './guessColumns.js';

/** A name of its own for every column, also where the file has none or one twice. */
const namedColumns = cells => ({
  width: cells.length,
  headers: cells
    .slice(0, MOST_COLUMNS)
    .map(cellExcerpt)
    .map((header, index, all) =>
      header && all.filter(other => findIn([other], header)).length === 1
        ? header
        : `${header} (${index + 1})`.trim(),
    ),
});

/** Without a header, a row may be as long as most are, or as the columns in use need. */
const numberedColumns = (rows, chosen) => {
  const lengths = rows.map(row => row.cells.length);
  const length = Math.min(
    lengths.reduce((most, next) => Math.max(most, next)),
    MOST_COLUMNS,
  );
  return {
    width: Math.max(mode(lengths), ...Object.values(chosen).map(Number).filter(Boolean)),
    headers: Array.from({ length }, (_, index) => String(index + 1)),
  };
};

const chooseColumns = (table, vocabulary, chosen) => {
  const { headers, headerLine } = table;
  const named = Object.entries(chosen).map(([field, header]) => {
    if (header && !findIn(headers, header)) {
      throw new Refusal(
        headerLine || Number(header) ? 'imports.noSuchColumn' : 'imports.noHeader',
        { header },
      );
    }
    return [field, header && findIn(headers, header)];
  });
  const others = headers.filter(header => !named.some(([, taken]) => taken === header));
  const candidates = candidateColumns(others, vocabulary);
  return { columns: { ...guessColumns(candidates), ...Object.fromEntries(named) }, candidates };
};

/**
 * Finds the table in a sheet: its `headers`, which are numbers if it has no `headerLine`, the `columns` chosen or
 * guessed, each field's `candidates`, and as `{line, cells}` its `rows` and those `above` the header.
 */
export const findTable = (sheet, vocabulary, { columns = {}, hasHeader } = {}) => {
  const header = findHeader(sheet, vocabulary, { columns, hasHeader });
  const headerLine = header ? header.index + 1 : null;
  const filled = sheet
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ cells }) => cells.some(cellText));
  const rows = filled.filter(({ line }) => !header || line > headerLine);
  if (rows.length === 0) {
    throw new Refusal('imports.noRows');
  }
  if (rows.length > LIMITS.importRows) {
    throw new Refusal('imports.tooManyRows', { limit: LIMITS.importRows });
  }

  const table = {
    ...(header ? namedColumns(sheet[header.index]) : numberedColumns(rows, columns)),
    headerLine,
    rows,
    above: filled.filter(({ line }) => header && line < headerLine),
  };
  return { ...table, ...chooseColumns(table, vocabulary, columns) };
};
