import { Refusal } from '../errors.js';
import { impliedByControl, refuseLoosenedControl } from '../products/impliedByControl.js';
import { refuseUnsplittable } from '../products/kinds.js';
import { refuseLiftedPrescription } from '../products/prescriptionSetting.js';
import { productLabel } from '../products/productLabel.js';
import { problemOf } from '../sheets/problemOf.js';
import { changesTo } from './planProduct.js';
import { codesOf } from './productKeys.js';

// The fields of a group go back together or not at all. Control comes first, since others depend on it.
const GROUPS = [
  ['controlled'],
  ['barcode', 'otherBarcodes'],
  ['packSize', 'tracking', 'sellLoose'],
];

const inGroups = changes =>
  [
    ...GROUPS.map(fields => changes.filter(({ field }) => fields.includes(field))),
    ...changes.filter(({ field }) => !GROUPS.flat().includes(field)).map(change => [change]),
  ].filter(group => group.length > 0);

const has = (product, field, value) => changesTo(product, { [field]: value }).length === 0;

const refuseSetSince = (product, group, isSetLater) => {
  for (const { field, from, to } of group) {
    if (!has(product, field, to) && !has(product, field, from)) {
      throw new Refusal('imports.kept.changedSince', {}, { field });
    }
    if (isSetLater(field)) {
      throw new Refusal('imports.kept.setLater', {}, { field });
    }
  }
};

const refuseTakenCodes = (product, values, holderOf) => {
  for (const { field, code, key } of codesOf(values)) {
    const holder = holderOf(key);
    if (holder && holder.id !== product.id) {
      throw new Refusal('products.codeTaken', { code, name: productLabel(holder) }, { field });
    }
  }
};

/** The rules of a change by hand hold for an Undo too. */
const refuseUnfit = (product, values, { role, obstacle, holderOf }) => {
  refuseLiftedPrescription(role, product, values);
  refuseLoosenedControl(product, values);
  refuseUnsplittable({ ...product, ...values });
  refuseTakenCodes(product, values, holderOf);
  if (obstacle && obstacle.field in values) {
    throw obstacle;
  }
};

/** The product as it is `after` an import's `changes` are taken back, and why any of them is `kept`. */
export const undoChanges = (product, changes, { isSetLater, ...rules }) => {
  let after = product;
  const kept = [];

  for (const group of inGroups(changes)) {
    if (group.some(({ field, from }) => !has(after, field, from))) {
      const values = Object.fromEntries(group.map(({ field, from }) => [field, from]));
      try {
        refuseSetSince(after, group, isSetLater);
        refuseUnfit(after, values, rules);
        after = { ...after, ...values, ...impliedByControl({ ...after, ...values }) };
      } catch (error) {
        kept.push(problemOf(error));
      }
    }
  }
  return { after, kept };
};
