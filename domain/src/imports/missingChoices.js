import { Refusal } from '../errors.js';
import { LOT_DETAILS } from '../schemas/imports.js';
import { PRODUCT_DEFAULTS } from '../schemas/products.js';

/** The fields that a file's new products and lots need, and whose column is missing or among `withGaps`. */
export const fieldsToAskFor = (columns, withGaps = []) =>
  [
    ...(columns.name && columns.price ? ['rxRequired', 'taxRate'] : []),
    ...(columns.qty ? LOT_DETAILS : []),
  ].filter(field => !columns[field] || withGaps.includes(columns[field]));

/** The import assumes none of these, least of all that a medicine needs no prescription. */
export const refuseMissingChoices = ({ columns, defaults }) => {
  if (!(columns.name || columns.sku || columns.barcode)) {
    throw new Refusal('imports.needs.name');
  }
  const missing = fieldsToAskFor(columns).find(
    field => (defaults[field] ?? PRODUCT_DEFAULTS[field]) === undefined,
  );
  if (missing) {
    throw new Refusal(`imports.needs.${missing}`);
  }
};
