import { Refusal } from '../errors.js';
import { exactMoney } from '../money.js';
import { IMPORT_FIELDS, LOT_DETAILS } from '../schemas/imports.js';
import { bareWord, cellText } from '../sheets/cellText.js';
import { checkedBy, valuesReader } from '../sheets/readRows.js';
import { columnReader } from './columnReader.js';

const TOTAL = /^(sub|sous|grand)?tota(l|ls|ux|lgeneral)$/;

const checked = (field, value) => checkedBy(IMPORT_FIELDS[field], value);

const fieldReader = (field, cells, currency) => {
  const read = columnReader(field, cells, currency);
  return cell => {
    const value = checked(field, read(cell));
    return field === 'price' ? exactMoney(value, currency) : value;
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
  const readValues = valuesReader(table, (field, cells) => fieldReader(field, cells, currency));

  return cells => {
    if (TOTAL.test(bareWord(cells.find(cellText)))) {
      throw new Refusal('imports.totalRow');
    }
    const values = readValues(cells);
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
