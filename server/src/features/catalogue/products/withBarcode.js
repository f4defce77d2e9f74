import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { Op } from 'sequelize';

/** A `where` for the products that have any of the codes, as their main barcode or another. */
export const withBarcode = (...codes) => {
  const gtins = codes.map(toGtin);
  return { [Op.or]: { gtin: gtins, otherGtins: { [Op.overlap]: gtins } } };
};
