import { codeKeysOf, lotKey, NAME_FIELDS, nameKey } from './productKeys.js';
import { familyOf } from './sameMedicine.js';

// Bounds the work for a file in which thousands of rows have one name.
const MOST_UNDER_KEY = 200;

/** Looks products up by code, name and lot. A file without a strength or form column is matched on what it has. */
export const productIndex = (products, columns) => {
  const nameFields = NAME_FIELDS.filter(field => field === 'name' || columns[field]);
  const fullNameKey = details => nameKey(details, nameFields);
  const familyKey = details => details.name && `family ${familyOf(details)}`;
  const byKey = new Map();
  const under = key => byKey.get(key) ?? [];

  for (const product of products) {
    const keys = [...codeKeysOf(product), fullNameKey(product), familyKey(product)];
    for (const key of new Set([...keys, ...product.batches.map(lotKey)])) {
      if (key && under(key).length < MOST_UNDER_KEY) {
        byKey.set(key, [...under(key), product]);
      }
    }
  }

  return {
    /** The product that has the code, unless an earlier row gave it another. */
    holderOf: key => under(key).find(product => codeKeysOf(product).includes(key)),
    stockedWith: lots => [
      ...new Set(lots.flatMap(lot => (lot.hasMadeUpLot ? [] : under(lotKey(lot))))),
    ],
    namesakesOf: details => under(fullNameKey(details)),
    relativesOf: details => under(familyKey(details)),
  };
};
