import { Refusal } from '../errors.js';
import { LOT_DETAILS } from '../schemas/imports.js';
import { PRODUCT_DEFAULTS } from '../schemas/products.js';

const stockFields = (columns, { tracking }) => {
  if (columns.batchNo || columns.expiry) {
    return LOT_DETAILS;
  }
  return ['tracking', ...(tracking === 'count' ? ['costPrice'] : LOT_DETAILS)];
};

/** The fields that a file's new products and lots need, and whose column is missing or among `withGaps`. */
export const fieldsToAskFor = (columns, defaults, withGaps = []) =>
  [
    ...(columns.name && columns.price ? ['rxRequired', 'taxRate'] : []),
    ...(columns.qty || columns.looseQty ? stockFields(columns, defaults) : []),
  ].filter(field => !columns[field] || withGaps.includes(columns[field]));

const NAMING_FIELDS = ['name', 'strength', 'strengthUnit', 'form'];

const refuseMissingColumns = (columns, [one, other]) => {
  // Null says that no column holds the price.
  if (other && columns.price === undefined) {
    throw new Refusal('imports.needs.onePrice', { one, other });
  }
  if (!(columns.name || columns.sku || columns.barcode)) {
    throw new Refusal(columns.price ? 'imports.needs.name' : 'imports.needs.nameAndPrice');
  }
  if (Object.keys(columns).every(field => !columns[field] || NAMING_FIELDS.includes(field))) {
    throw new Refusal('imports.needs.price');
  }
};

/** The import assumes none of these, least of all that a medicine needs no prescription. */
export const refuseMissingChoices = ({ columns, priceColumns, defaults }) => {
  refuseMissingColumns(columns, priceColumns);
  // Where each row says how its stock is kept, only some rows need a lot.
  const mayLack = field => columns.tracking && ['batchNo', 'expiry'].includes(field);
  const missing = fieldsToAskFor(columns, defaults).find(
    field => (defaults[field] ?? PRODUCT_DEFAULTS[field]) === undefined && !mayLack(field),
  );
  if (missing) {
    throw new Refusal(`imports.needs.${missing}`);
  }
};
