import { Refusal } from '../errors.js';
import { cellExcerpt, cellText } from '../sheets/cellText.js';
import { isNumber } from '../sheets/findHeader.js';
import { readRows } from '../sheets/readRows.js';
import { contradiction, joinRows, refuseMisfit } from './joinRows.js';
import { refuseMissingChoices } from './missingChoices.js';
import { codeKeysOf, hasCode, nameKey } from './productKeys.js';
import { rowReader } from './rowReader.js';

/** Sorts rows into `groups`, one for each product, so that no two groups have the same code. */
const productGroups = () => {
  const groups = new Set();
  const byKey = new Map();
  const codedByName = new Map();

  const join = (row, group, keys) => {
    refuseMisfit(row, group);
    group.push(row);
    groups.add(group);
    keys.forEach(key => byKey.set(key, group));
  };

  const addByCode = row => {
    const keys = codeKeysOf(row.details);
    const [group = [], another] = new Set(keys.map(key => byKey.get(key)).filter(Boolean));
    if (another) {
      throw new Refusal('imports.codeOnLine', { line: another[0].line, name: another[0].name });
    }
    join(row, group, keys);
    const name = nameKey(row.details);
    codedByName.set(name, (codedByName.get(name) ?? new Set()).add(group));
  };

  // People fill in a product's code on one of its rows only.
  const addByName = row => {
    const key = nameKey(row.details);
    const [coded, another] = codedByName.get(key) ?? [];
    if (another) {
      throw new Refusal('imports.severalProducts');
    }
    const fits = coded?.every(other => !contradiction(row, other));
    join(row, byKey.get(key) ?? (fits ? coded : []), [key]);
  };

  return { groups, addByCode, addByName };
};

/** A line above the header is a title, unless it has a price or a quantity where the products have theirs. */
const entryAbove = ({ headers, columns }, { line, cells }, name) =>
  name && [columns.price, columns.qty].some(header => isNumber(cells[headers.indexOf(header)]))
    ? { lines: [line], name, problem: { code: 'imports.aboveHeader' } }
    : { lines: [line], name: cellExcerpt(cells.map(cellText).join(' ')), isSkipped: true };

/**
 * Reads a table as one entry per product, `{lines, name, details, lots, notes}`. Every other filled line but the
 * header becomes `{lines, name, problem}` or `{lines, name, isSkipped}`.
 */
export const readEntries = (table, { defaults, currency }) => {
  const { headers, columns, priceColumns } = table;
  if (!table.headerLine && !Object.values(columns).some(Boolean)) {
    throw new Refusal('imports.noHeader');
  }
  refuseMissingChoices({ columns, priceColumns, defaults });
  const readRow = rowReader(table, { defaults, currency });
  const nameIn = cells =>
    [columns.name, columns.sku, columns.barcode].reduce(
      (name, header) => name || cellExcerpt(cells[headers.indexOf(header)]),
      '',
    );

  const { taken: rows, refused: unread } = readRows(table.rows, row => ({
    ...row,
    name: nameIn(row.cells),
    ...readRow(row.cells),
  }));
  const { groups, addByCode, addByName } = productGroups();
  const coded = rows.filter(row => hasCode(row.details));
  const uncoded = rows.filter(row => !hasCode(row.details));
  const refused = [
    ...unread,
    ...readRows(coded, addByCode).refused,
    ...readRows(uncoded, addByName).refused,
  ].map(({ line, cells, problem }) => ({ lines: [line], name: nameIn(cells), problem }));

  return [
    ...table.above.map(row => entryAbove(table, row, nameIn(row.cells))),
    ...[...groups].map(joinRows),
    ...refused,
  ].sort((one, other) => one.lines[0] - other.lines[0]);
};
