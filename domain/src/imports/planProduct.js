import Big from 'big.js';
import { Refusal } from '../errors.js';
import { barcodesOf, distinctOtherBarcodes, hasBarcode } from '../products/barcodesOf.js';
import { impliedByControl } from '../products/impliedByControl.js';
import { PRODUCT_DEFAULTS, productSchema } from '../schemas/products.js';
import { cellText } from '../sheets/cellText.js';
import { checkedBy } from '../sheets/readRows.js';
import { impliedKind } from './kindOfGoods.js';
import { barcodeKey, folded } from './productKeys.js';

const asNumber = value => value && Big(value).toFixed();
const COMPARED_AS = {
  price: asNumber,
  loosePrice: asNumber,
  taxRate: asNumber,
  sku: sku => folded(sku).replace(/^0+(?=.)/, ''),
};

export const changesTo = (product, details) =>
  Object.entries(details).flatMap(([field, to]) => {
    const compared = COMPARED_AS[field] ?? cellText;
    const from = product[field] ?? null;
    return compared(to) === compared(from) ? [] : [{ field, from, to }];
  });

const newProduct = (details, { defaults, newId }) => {
  const product = Object.fromEntries(
    Object.keys(productSchema.shape).map(name => [
      name,
      details[name] ?? defaults[name] ?? PRODUCT_DEFAULTS[name] ?? null,
    ]),
  );
  const field = ['name', 'price', 'rxRequired'].find(name => product[name] === null);
  if (field) {
    throw new Refusal('imports.neededForProduct', {}, { field });
  }
  // Only its own row can say that a prescription medicine has no expiry.
  const tracking = details.tracking ?? (product.rxRequired ? 'lot' : product.tracking);
  return { ...product, tracking, id: newId(), archived: false, batches: [], recalls: [] };
};

/** A known product keeps its barcodes beside a new one, apart from a main one that the file gives to another product. */
const barcodesAfter = (entry, known, { claimantOf }) => {
  const { details } = entry;
  const isNew = details.barcode && !hasBarcode(known, details.barcode);
  const isGivenAway = isNew && (claimantOf.get(barcodeKey(known)) ?? entry) !== entry;
  const barcode = (isNew ? details.barcode : known.barcode) ?? null;
  const kept = barcodesOf(isGivenAway ? { ...known, barcode: null } : known);
  const others = distinctOtherBarcodes({
    barcode,
    otherBarcodes: [...kept, ...barcodesOf(details)],
  });
  return { barcode, otherBarcodes: checkedBy(productSchema.shape.otherBarcodes, others) };
};

/** The product as an entry leaves it, and the `changes` to a known one. */
export const planProduct = (entry, known, catalogue, forNewProducts) => {
  const given = { ...entry.details, ...barcodesAfter(entry, known ?? {}, catalogue) };
  const stated = known
    ? { ...known, ...given }
    : newProduct({ ...given, ...impliedByControl(given) }, forNewProducts);
  const implied = impliedByControl(stated);
  const details = {
    ...(!known?.wasStocked && impliedKind(entry, { ...stated, ...implied })),
    ...given,
    ...implied,
  };
  if (!known) {
    return { product: { ...stated, ...details }, changes: [] };
  }
  const changes = changesTo(known, details);
  return {
    product: { ...known, ...Object.fromEntries(changes.map(({ field, to }) => [field, to])) },
    changes,
  };
};
