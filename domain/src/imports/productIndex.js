import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { barcodeKey, NAME_FIELDS, nameKey, productKey, skuKey } from './productKeys.js';

/** A spreadsheet that opens an export turns the sku 00123 into 123. */
export const mayHaveLostZeros = sku => /^[1-9]\d*$/.test(sku);

/** Finds the product that a row stands for. A file without a strength or form column is matched on what it has. */
export const productIndex = (products, columns) => {
  const nameFields = NAME_FIELDS.filter(field => field === 'name' || columns[field]);
  const byKey = new Map();
  const under = key => [...(byKey.get(key) ?? [])];

  const add = product => {
    for (const key of [skuKey(product), barcodeKey(product), nameKey(product, nameFields)].filter(
      Boolean,
    )) {
      byKey.set(key, (byKey.get(key) ?? new Set()).add(product));
    }
  };
  const withZeros = details =>
    mayHaveLostZeros(details.sku)
      ? under(nameKey(details, nameFields)).find(
          ({ sku }) => sku?.replace(/^0+/, '') === details.sku,
        )
      : undefined;

  const find = details => {
    const [product = withZeros(details), another] = under(productKey(details, nameFields));
    if (another) {
      throw new Refusal('imports.severalProducts');
    }
    if (product?.archived) {
      throw new Refusal('imports.archivedProduct');
    }
    const holder = under(barcodeKey(details)).find(other => other !== product);
    if (holder) {
      throw new Refusal(
        'products.codeTaken',
        { code: details.barcode, name: productLabel(holder) },
        { field: 'barcode' },
      );
    }
    return product;
  };

  products.forEach(add);
  return { add, find };
};
