import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { couldBe, hasSamePrice, keepsCodes, sharesLot } from './matchProducts.js';
import { codesOf, hasCode, mayBeSameBatch } from './productKeys.js';
import { familyOf, isSameMedicine, isWithinSlip } from './sameMedicine.js';

/** A product's name, with the code that tells it from its namesakes. */
export const labelWithCode = product =>
  hasCode(product)
    ? `${productLabel(product)} (${codesOf(product)[0].code})`
    : productLabel(product);

const refuseRepeat = (product, { entryOf }) => {
  const line = product.takenByLine ?? entryOf.get(product)?.lines[0];
  if (line) {
    throw new Refusal('imports.repeatsLine', { line });
  }
};

const refuseTakenCodes = (entry, catalogue) => {
  const { details } = entry;
  const product = catalogue.productOf.get(entry);

  for (const { field, code, key } of codesOf(details)) {
    const holder = catalogue.holderOf(key);
    if (holder && holder !== product) {
      const isOther = !isSameMedicine(holder, details);
      if (!product && !isOther && keepsCodes(entry, holder)) {
        refuseRepeat(holder, catalogue);
      }
      throw new Refusal(
        !product && isOther ? 'imports.otherMedicine' : 'products.codeTaken',
        { code, name: [productLabel(holder), holder.form].filter(Boolean).join(', ') },
        { field },
      );
    }
  }
};

const refuseLikelyDouble = (entry, catalogue) => {
  const { details, lots } = entry;
  const namesakes = catalogue
    .namesakesOf(details)
    .filter(
      product =>
        !hasCode(details) ||
        (catalogue.isFree(product) && keepsCodes(entry, product) && couldBe(entry, product)),
    );
  if (namesakes.length > 1) {
    throw new Refusal('imports.severalProducts');
  }

  const mayShareStock = ({ batches }) =>
    lots.some(lot => batches.some(batch => mayBeSameBatch(lot, batch)));
  const isLikely = product =>
    sharesLot(entry, product) ||
    ((hasSamePrice(entry, product) || mayShareStock(product)) && couldBe(entry, product));
  const isMisspelt = product =>
    keepsCodes(entry, product) &&
    sharesLot(entry, product) &&
    couldBe(entry, product) &&
    (isSameMedicine(product, details) ||
      (hasSamePrice(entry, product) && isWithinSlip(familyOf(details), familyOf(product))));
  const isUnlisted = product => catalogue.isFree(product) && !product.archived;
  const twin =
    namesakes[0] ??
    catalogue.relativesOf(details).filter(isUnlisted).find(isLikely) ??
    catalogue.stockedWith(lots).filter(isUnlisted).find(isMisspelt);
  if (twin) {
    refuseRepeat(twin, catalogue);
    throw new Refusal('imports.mayBeKnown', { name: labelWithCode(twin) });
  }
};

/** Refuses an entry that would change the wrong product, or add one that is there. `catalogue` is an index with its matches. */
export const refuseMismatch = (entry, catalogue) => {
  const product = catalogue.productOf.get(entry);
  if (product?.archived) {
    throw new Refusal('imports.archivedProduct');
  }
  refuseTakenCodes(entry, catalogue);
  if (!product && entry.details.name) {
    refuseLikelyDouble(entry, catalogue);
  }
};
