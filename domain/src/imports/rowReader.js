import { Refusal } from '../errors.js';
import { exactMoney } from '../money.js';
import { IMPORT_FIELDS, LOT_DETAILS } from '../schemas/imports.js';
import { bareWord, cellText } from '../sheets/cellText.js';
import { checkedBy, valuesReader } from '../sheets/readRows.js';
import { quantityOf } from '../stock/quantity.js';
import { columnReader } from './columnReader.js';

const TOTAL = /^(sub|sous|grand)?tota(l|ls|ux|lgeneral)$/;
const NONE =
  /^([-–—/]+|n[./]?a\.?|s[./]o\.?|nil|none|never|no expiry|not applicable|aucune?|n[ée]ant|sans( objet)?)$/i;
const MAY_BE_NONE = ['expiry', 'looseQty', 'loosePrice', 'shelf', 'barcode', 'otherBarcodes'];

const saysNone = cell => NONE.test(cellText(cell));

const checked = (field, value) => checkedBy(IMPORT_FIELDS[field], value);

const fieldReader = (field, cells, currency) => {
  const read = columnReader(field, cells, currency);
  return cell => {
    if (MAY_BE_NONE.includes(field) && saysNone(cell)) {
      return null;
    }
    const value = checked(field, read(cell));
    return ['price', 'loosePrice'].includes(field) ? exactMoney(value, currency) : value;
  };
};

const namesLot = ({ batchNo, expiry }) => Boolean(expiry || (batchNo && !saysNone(batchNo)));

const lotOf = (given, defaults) => {
  const neverExpires = given.expiry === null || !(namesLot(given) || defaults.expiry);
  const needed = neverExpires ? ['costPrice'] : LOT_DETAILS;
  const details = needed.map(field => [field, given[field] ?? defaults[field]]);
  const [field] = details.find(([, value]) => !value) ?? [];
  if (field) {
    throw new Refusal('imports.neededForStock', {}, { field });
  }
  return {
    batchNo: null,
    expiry: null,
    ...Object.fromEntries(details),
    ...quantityOf(given),
    hasMadeUpLot: neverExpires || !given.batchNo,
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
    const { qty, looseQty, batchNo, expiry, costPrice, strengthUnit, ...rest } = values;
    const details = Object.fromEntries(Object.entries(rest).filter(([, value]) => value !== null));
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
      lot: qty > 0 || looseQty > 0 ? lotOf(values, defaults) : undefined,
      namesLot: namesLot(values),
    };
  };
};
