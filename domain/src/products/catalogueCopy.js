import { toGtin } from '../barcodes/gtin.js';
import { barcodeIn } from './barcodeIn.js';
import { barcodesOf } from './barcodesOf.js';
import { findByName, searchTextOf } from './findByName.js';

/** All that a till keeps of a product. */
export const TILL_FIELDS = [
  ...['id', 'stamp', 'name', 'genericName', 'form', 'strength', 'category'],
  ...['barcode', 'otherBarcodes', 'price', 'loosePrice', 'taxRate', 'packSize'],
  ...['sellLoose', 'tracking', 'rxRequired', 'controlled'],
];

const gtinsOf = product => barcodesOf(product).map(toGtin);

/** A till's copy of the products on sale. Its `checksum` is the server's while it holds the same ones. */
export const emptyCatalogueCopy = () => {
  const entries = new Map();
  const byGtin = new Map();
  let checksum = 0;

  const toggleStamp = ({ stamp }) => {
    // eslint-disable-next-line no-bitwise
    checksum ^= stamp;
  };

  const remove = product => {
    entries.delete(product.id);
    toggleStamp(product);
    // A code may have gone to another product, whose change came first.
    for (const gtin of gtinsOf(product).filter(held => byGtin.get(held) === product)) {
      byGtin.delete(gtin);
    }
  };

  const add = product => {
    entries.set(product.id, { product, text: searchTextOf(product) });
    toggleStamp(product);
    gtinsOf(product).forEach(gtin => byGtin.set(gtin, product));
  };

  return {
    apply: changed => {
      for (const product of changed) {
        if (entries.has(product.id)) {
          remove(entries.get(product.id).product);
        }
        if (!product.archived) {
          add(product);
        }
      }
    },
    checksum: () => checksum,
    isEmpty: () => entries.size === 0,
    products: () => Array.from(entries.values(), entry => entry.product),
    withBarcode: code => byGtin.get(toGtin(barcodeIn(code))),
    search: search => findByName(entries.values(), search),
  };
};
