import Big from 'big.js';
import { barcodesOf, hasBarcode } from '../products/barcodesOf.js';
import { codeKeysOf, hasCode, isSameBatch, skuKey } from './productKeys.js';
import { isSameKind, isSameMedicine } from './sameMedicine.js';

// Each of these tests takes an entry and a product.

const isCoded = ({ details }) => hasCode(details);

/** A spreadsheet that opens an export turns the SKU 00123 into 123. */
const lostZeros = ({ details }, { sku }) => details.sku && sku?.replace(/^0+/, '') === details.sku;

const describes = ({ details }, product) => isSameMedicine(product, details);

export const hasSamePrice = ({ details }, { price }) =>
  Boolean(details.price) && Big(price).eq(details.price);

export const sharesLot = ({ lots }, { batches }) =>
  lots.some(lot => !lot.hasMadeUpLot && batches.some(batch => isSameBatch(lot, batch)));

/** A pack size of 1 is also what a product has when nobody gave one. */
export const couldBe = ({ details }, product) =>
  (!details.packSize || [1, details.packSize].includes(product.packSize)) &&
  isSameKind(details, product);

const keepsSku = (details, product) =>
  !details.sku || !product.sku || skuKey(details) === skuKey(product);

const keepsBarcode = (details, product) =>
  [details, product].some(either => barcodesOf(either).length === 0) ||
  barcodesOf(details).some(code => hasBarcode(product, code));

export const keepsCodes = ({ details }, product) =>
  keepsSku(details, product) && keepsBarcode(details, product);

/**
 * Pairs entries with the products that they stand for, on the surest evidence first, so that the order of a file's
 * rows does not matter. Gives the maps `productOf` an entry and `entryOf` a product.
 */
export const matchProducts = (entries, { holderOf, namesakesOf, relativesOf, stockedWith }) => {
  const productOf = new Map();
  const entryOf = new Map();
  const isFree = product => !product.takenByLine && !entryOf.has(product);
  const unmatched = () => entries.filter(entry => !productOf.has(entry));
  const candidatesFor = (entry, lookUp, tests) =>
    lookUp(entry).filter(
      product => isFree(product) && tests.every(passes => passes(entry, product)),
    );

  const pairBy = (lookUp, ...tests) => {
    for (const entry of unmatched()) {
      const [product, another] = candidatesFor(entry, lookUp, tests);
      if (product && !another) {
        productOf.set(entry, product);
        entryOf.set(product, entry);
      }
    }
  };

  const byName = ({ details }) => namesakesOf(details);
  const byFamily = ({ details }) => relativesOf(details);
  const byLot = ({ details, lots }) => (details.name ? stockedWith(lots) : []);
  const byCode = ({ details }) => {
    const holder = codeKeysOf(details).map(holderOf).find(Boolean);
    return holder && keepsSku(details, holder) ? [holder] : [];
  };
  const isNamedPlainly = (entry, product) =>
    !isCoded(entry) && (!hasCode(product) || byName(entry).length === 1);

  pairBy(byCode, describes);
  pairBy(byName, lostZeros);
  pairBy(byName, isNamedPlainly);

  // What is left is new, or has a code, a name, a strength or a form that was filled in or corrected.
  pairBy(byFamily, sharesLot, hasSamePrice, couldBe);
  pairBy(byFamily, sharesLot, couldBe);

  const withCodeOnOtherMedicine = new Set(unmatched().flatMap(byCode));
  pairBy(byName, isCoded, (_, product) => withCodeOnOtherMedicine.has(product), couldBe);

  // A price alone does not say which of several namesakes a row without a code means.
  const isUnambiguous = entry => isCoded(entry) || byName(entry).length === 0;
  pairBy(byFamily, isUnambiguous, keepsCodes, hasSamePrice, couldBe);

  const claims = unmatched().flatMap(entry => candidatesFor(entry, byName, [keepsCodes, couldBe]));
  const isClaimedOnce = (_, product) => claims.indexOf(product) === claims.lastIndexOf(product);
  pairBy(byName, isCoded, keepsCodes, couldBe, isClaimedOnce);
  pairBy(byLot, keepsCodes, sharesLot, hasSamePrice, couldBe, describes);

  return { productOf, entryOf, isFree };
};
