import { Refusal } from '../errors.js';
import { exactMoney } from '../money.js';
import { describeIssue } from '../schemas/describeIssue.js';
import { IMPORT_FIELDS, LOT_DETAILS } from '../schemas/imports.js';
import { bareWord, cellExcerpt, cellText } from './cellText.js';
import { columnReader } from './columnReader.js';
import { problemOf } from './problemOf.js';

const TOTAL = /^(sub|sous|grand)?tota(l|ls|ux|lgeneral)$/;

const unworded = describeIssue((...codeAndValues) => JSON.stringify(codeAndValues));

const checked = (field, value) => {
  const { data, error } = IMPORT_FIELDS[field].safeParse(value, { error: unworded });
  if (error) {
    throw new Refusal(...JSON.parse(error.issues[0].message));
  }
  return data;
};

const fieldReader = ({ headers, rows }, field, header, currency) => {
  const index = headers.indexOf(header);
  const read = columnReader(
    field,
    rows.map(row => row.cells[index]),
    currency,
  );
  // Prices, dates and forms repeat down a column.
  const known = new Map();
  const valueOf = cell => {
    const value = checked(field, read(cell));
    return field === 'price' ? exactMoney(value, currency) : value;
  };

  return ({ [index]: cell }) => {
    const key = JSON.stringify(cell);
    try {
      if (!known.has(key)) {
        known.set(key, cellText(cell) ? [[field, valueOf(cell)]] : []);
      }
      return known.get(key);
    } catch (error) {
      const { code, values } = problemOf(error);
      throw new Refusal(code, values, { field, details: { cell: cellExcerpt(cell) } });
    }
  };
};

const lotOf = (given, defaults) => {
  const details = LOT_DETAILS.map(field => [field, given[field] ?? defaults[field]]);
  const [field] = details.find(([, value]) => !value) ?? [];
  if (field) {
    throw new Refusal('imports.neededForStock', {}, { field });
  }
  return {
    ...Object.fromEntries(details),
    qty: given.qty,
    hasMadeUpLot: !given.batchNo,
    hasMadeUpCost: !given.costPrice,
  };
};

/**
 * Makes the function that reads a row's cells as `{details, lot, namesLot}`, or refuses them. Empty cells are left out.
 * A row that `namesLot` has no `lot` if that is sold out.
 */
export const rowReader = (table, { defaults, currency }) => {
  const readers = Object.entries(table.columns)
    .filter(([, header]) => header)
    .map(([field, header]) => fieldReader(table, field, header, currency));
  const allOverhang = table.rows.every(row => row.cells.length > table.width);

  return cells => {
    if (cells.slice(table.width).some(cell => cellText(cell) || !allOverhang)) {
      throw new Refusal('imports.extraCells');
    }
    if (TOTAL.test(bareWord(cells.find(cellText)))) {
      throw new Refusal('imports.totalRow');
    }
    const values = Object.fromEntries(readers.flatMap(read => read(cells)));
    const { qty, batchNo, expiry, costPrice, strengthUnit, ...details } = values;
    if (!(details.name ?? details.sku ?? details.barcode)) {
      throw new Refusal('imports.neededForProduct', {}, { field: 'name' });
    }
    if (strengthUnit && /\d$/.test(details.strength)) {
      details.strength = checked(
        'strength',
        `${details.strength} ${strengthUnit}`.replace(' %', '%'),
      );
    }
    return {
      details,
      lot: qty > 0 ? lotOf(values, defaults) : undefined,
      namesLot: Boolean(batchNo ?? expiry),
    };
  };
};
