import Big from 'big.js';
import { barcodeKey, CODE_KEYS, hasCode, isSameBatch, skuKey } from './productKeys.js';
import { isSameKind, isSameMedicine } from './sameMedicine.js';

// Each of these tests takes an entry and a product.

const describes = ({ details }, product) => isSameMedicine(product, details);

export const hasSamePrice = ({ details }, { price }) =>
  Boolean(details.price) && Big(price).eq(details.price);

export const sharesLot = ({ lots }, { batches }) =>
  lots.some(lot => !lot.hasMadeUpLot && batches.some(batch => isSameBatch(lot, batch)));

/** A pack size of 1 is also what a product has when nobody gave one. */
export const couldBe = ({ details }, product) =>
  (!details.packSize || [1, details.packSize].includes(product.packSize)) &&
  isSameKind(details, product);

export const keepsCodes = ({ details }, product) =>
  Object.values(CODE_KEYS).every(
    keyOf => !keyOf(details) || !keyOf(product) || keyOf(details) === keyOf(product),
  );

/**
 * Pairs entries with the products that they stand for, on the surest evidence first, so that the order of a file's
 * rows does not matter. Gives the maps `productOf` an entry and `entryOf` a product.
 */
export const matchProducts = (entries, { holderOf, namesakesOf, relativesOf, stockedWith }) => {
  const productOf = new Map();
  const entryOf = new Map();
  const isFree = product => !product.takenByLine && !entryOf.has(product);
  const unmatched = () => entries.filter(entry => !productOf.has(entry));

  const pairBy = (lookUp, ...tests) => {
    for (const entry of unmatched()) {
      const [product, another] = lookUp(entry.details, entry.lots).filter(
        candidate => isFree(candidate) && tests.every(passes => passes(entry, candidate)),
      );
      if (product && !another) {
        productOf.set(entry, product);
        entryOf.set(product, entry);
      }
    }
  };

  const holdersOf = details => {
    const byBarcode = holderOf(barcodeKey, details);
    const holder =
      holderOf(skuKey, details) ?? (details.sku && byBarcode?.sku ? undefined : byBarcode);
    return holder ? [holder] : [];
  };
  pairBy(holdersOf, describes);
  // A spreadsheet that opens an export turns the SKU 00123 into 123.
  pairBy(
    namesakesOf,
    ({ details }, { sku }) => details.sku && sku?.replace(/^0+/, '') === details.sku,
  );
  pairBy(
    namesakesOf,
    ({ details }, product) =>
      !hasCode(details) && (!hasCode(product) || namesakesOf(details).length === 1),
  );

  // What is left is new, or has a code, a name, a strength or a form that was filled in or corrected.
  pairBy(relativesOf, sharesLot, hasSamePrice, couldBe);
  pairBy(relativesOf, sharesLot, couldBe);
  const withCodeGivenAway = new Set(unmatched().flatMap(entry => holdersOf(entry.details)));
  pairBy(
    namesakesOf,
    ({ details }, product) => hasCode(details) && withCodeGivenAway.has(product),
    couldBe,
  );
  const isAmbiguous = ({ details }) => !hasCode(details) && namesakesOf(details).length > 0;
  pairBy(relativesOf, entry => !isAmbiguous(entry), keepsCodes, hasSamePrice, couldBe);

  const claims = unmatched().flatMap(entry =>
    namesakesOf(entry.details).filter(
      product => isFree(product) && keepsCodes(entry, product) && couldBe(entry, product),
    ),
  );
  pairBy(
    namesakesOf,
    entry => !isAmbiguous(entry),
    keepsCodes,
    couldBe,
    (_, product) => claims.indexOf(product) === claims.lastIndexOf(product),
  );

  pairBy(
    (details, lots) => (details.name ? stockedWith(lots) : []),
    keepsCodes,
    sharesLot,
    hasSamePrice,
    couldBe,
    describes,
  );

  return { productOf, entryOf, isFree };
};
