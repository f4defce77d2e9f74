import { Refusal } from '../errors.js';
import { describeIssue } from '../schemas/describeIssue.js';
import { cellExcerpt, cellText } from './cellText.js';
import { problemOf } from './problemOf.js';

const unworded = describeIssue((...codeAndValues) => JSON.stringify(codeAndValues));

/** Parses a value, or refuses it as a form would. */
export const checkedBy = (schema, value) => {
  const { data, error } = schema.safeParse(value, { error: unworded });
  if (error) {
    throw new Refusal(...JSON.parse(error.issues[0].message));
  }
  return data;
};

const fieldReader = ({ headers, rows }, field, header, readerOf) => {
  const index = headers.indexOf(header);
  const read = readerOf(
    field,
    rows.map(row => row.cells[index]),
  );
  // Values repeat down a column.
  const known = new Map();

  return ({ [index]: cell }) => {
    const key = JSON.stringify(cell);
    try {
      if (!known.has(key)) {
        known.set(key, cellText(cell) ? [[field, read(cell)]] : []);
      }
      return known.get(key);
    } catch (error) {
      const { code, values } = problemOf(error);
      throw new Refusal(code, values, { field, details: { cell: cellExcerpt(cell) } });
    }
  };
};

/**
 * Makes the function that reads a row's cells as `{field: value}`, without the empty ones, or refuses them with the
 * field and cell at fault. `readerOf(field, columnCells)` gives the function that reads one of that column's cells.
 */
export const valuesReader = (table, readerOf) => {
  const readers = Object.entries(table.columns)
    .filter(([, header]) => header)
    .map(([field, header]) => fieldReader(table, field, header, readerOf));
  const allOverhang = table.rows.every(row => row.cells.length > table.width);

  return cells => {
    if (cells.slice(table.width).some(cell => cellText(cell) || !allOverhang)) {
      throw new Refusal('imports.extraCells');
    }
    return Object.fromEntries(readers.flatMap(read => read(cells)));
  };
};

/** What `read` makes of each row, as `taken`, and the rows that it `refused`, each with its `problem`. */
export const readRows = (rows, read) => {
  const refused = [];
  const taken = rows.flatMap(row => {
    try {
      return [read(row)];
    } catch (error) {
      refused.push({ ...row, problem: problemOf(error) });
      return [];
    }
  });
  return { taken, refused };
};
