import { toGtin } from '../barcodes/gtin.js';
import { barcodesOf } from '../products/barcodesOf.js';
import { hasLots, isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { bareWord } from '../sheets/cellText.js';

const LOT_FIELDS = ['batchNo', 'expiry'];
const TELLING_LETTERS = 4;

// A mark between digits stays, since 2.5 mg is not 25 mg.
const nameKey = name => `name ${bareWord(name.replace(/(\d)[.,/](?=\d)/g, '$1point'))}`;
const barcodeKey = code => `barcode ${toGtin(code)}`;
const skuKey = sku => `sku ${sku.toUpperCase()}`;
const idKey = id => `id ${id}`;

/** Suppliers write a product with or without its form and pack size. */
const namesOf = product => {
  const label = productLabel(product);
  const withForm = `${label} ${product.form ?? ''}`;
  return [label, withForm, `${withForm} ${product.packSize}`, `${withForm} x ${product.packSize}`];
};

const indexOf = products => {
  const byKey = new Map();
  for (const product of products) {
    const keys = [
      idKey(product.id),
      ...barcodesOf(product).map(barcodeKey),
      ...(product.sku ? [skuKey(product.sku)] : []),
      ...namesOf(product).map(nameKey),
    ];
    new Set(keys).forEach(key => byKey.set(key, byKey.has(key) ? null : product));
  }
  return (keyOf, text) => text && byKey.get(keyOf(text));
};

const startOf = name => bareWord(name).slice(0, TELLING_LETTERS);

const productFor = ({ barcode, sku, name, chosenProductId }, onlyOne) => {
  // The supplier's own code may happen to be ours for something else.
  const bySku = onlyOne(skuKey, sku);
  const isBelievable = bySku && (!name || startOf(name) === startOf(bySku.name));
  return (
    onlyOne(barcodeKey, barcode) ??
    onlyOne(barcodeKey, sku) ??
    onlyOne(nameKey, name) ??
    onlyOne(idKey, chosenProductId) ??
    (isBelievable ? bySku : null)
  );
};

/**
 * Gives each row the one `product` that its barcode, name, `chosenProductId` or code means, or null.
 * Goods without lots ignore those cells.
 */
export const matchInvoiceRows = (rows, products) => {
  const onlyOne = indexOf(products.filter(product => !isService(product)));
  return rows.map(row => {
    const product = productFor(row, onlyOne);
    const withoutLot = product &&
      !hasLots(product) && {
        batchNo: null,
        expiry: null,
        problems: row.problems.filter(({ field }) => !LOT_FIELDS.includes(field)),
      };
    return { ...row, ...withoutLot, product, productId: product?.id ?? null };
  });
};
