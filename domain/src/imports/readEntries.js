import { Refusal } from '../errors.js';
import { cellExcerpt } from './cellText.js';
import { refuseMissingChoices } from './missingChoices.js';
import { problemOf } from './problemOf.js';
import { folded, isSameBatch, productKey } from './productKeys.js';
import { rowReader } from './rowReader.js';

const MOST_LOTS = 200;

const refuseContradiction = ({ lines: [line], ...earlier }, { details, lot }) => {
  const field = Object.keys(details).find(
    name => name in earlier.details && folded(details[name]) !== folded(earlier.details[name]),
  );
  if (field) {
    throw new Refusal('imports.differsFromLine', { line }, { field });
  }
  const twin = lot ? earlier.lots.find(other => isSameBatch(lot, other)) : { line };
  if (twin) {
    throw new Refusal(lot ? 'imports.repeatsLot' : 'imports.repeatsLine', { line: twin.line });
  }
  if (earlier.lots.length === MOST_LOTS) {
    throw new Refusal('imports.tooManyLots', { limit: MOST_LOTS });
  }
};

/**
 * Reads a table as one entry per product, `{lines, name, details, lots}`, since each of its lots has a row.
 * A row that cannot be taken becomes `{lines, name, problem}`.
 */
export const readEntries = (table, { defaults, currency }) => {
  const { headers, columns, rows } = table;
  refuseMissingChoices({ columns, defaults });
  const readRow = rowReader(table, { defaults, currency });
  const nameIndex = headers.indexOf(columns.name ?? columns.sku ?? columns.barcode);
  const entries = new Map();

  for (const { line, cells } of rows) {
    const name = cellExcerpt(cells[nameIndex]);
    try {
      const { details, lot } = readRow(cells);
      if (!(details.name ?? details.sku ?? details.barcode)) {
        throw new Refusal('imports.neededForProduct', {}, { field: 'name' });
      }
      const key = productKey(details);
      const entry = entries.get(key) ?? { name, lines: [], details: {}, lots: [] };
      if (entries.has(key)) {
        refuseContradiction(entry, { details, lot });
      }
      Object.assign(entry.details, details);
      entry.lines.push(line);
      entry.lots.push(...(lot ? [{ ...lot, line }] : []));
      entries.set(key, entry);
    } catch (error) {
      entries.set(line, { name, lines: [line], problem: problemOf(error) });
    }
  }
  return [...entries.values()];
};
