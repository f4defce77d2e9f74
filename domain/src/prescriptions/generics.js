import { Refusal } from '../errors.js';
import { productLabel } from '../products/productLabel.js';
import { unitOfForm } from '../regimens/forms.js';

const DOSES = /\d+([.,]\d+)?\s*(mg|g|mcg|µg|ml|%|iu|ui)/gi;
const PILLS = ['tablet', 'capsule'];

// Pills that differ in one of these do not act alike. It may be in the name or in the form.
const RELEASES = [
  /prolong|modifi|extended|sustained|slow|retard|\b(mr|sr|xr|xl|er|cr|la|lp)\b/i,
  /gastro|enteric|delayed|\b(ec|gr)\b/i,
  /sublingual|buccal/i,
  /vaginal|rectal/i,
  /inhal/i,
];

const plain = words =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s/]/g, '')
    .replace(/,/g, '.')
    .toLowerCase();

export const ingredientOf = ({ genericName, name }) =>
  plain((genericName ?? name).replace(DOSES, ''));

export const strengthOf = ({ strength, name }) =>
  plain(strength ?? name.match(DOSES)?.join('') ?? '');

const formOf = ({ name, form }) =>
  [
    PILLS.includes(unitOfForm(form)) ? 'pill' : plain(form ?? ''),
    ...RELEASES.map(release => release.test(`${name} ${form}`)),
  ].join();

const TRAITS = { otherMedicine: ingredientOf, otherStrength: strengthOf, otherForm: formOf };

const isControlledSwap = (prescribed, product) =>
  product.id !== prescribed.id && (product.controlled || prescribed.controlled);

/** Why a product cannot stand in for the prescribed one, unit for unit, if it cannot. */
export const mismatchOf = (prescribed, product) =>
  Object.keys(TRAITS).find(name => TRAITS[name](prescribed) !== TRAITS[name](product)) ??
  (isControlledSwap(prescribed, product) ? 'controlledSubstitute' : undefined);

export const refuseMismatch = (prescribed, product) => {
  const mismatch = mismatchOf(prescribed, product);
  if (mismatch) {
    const names = { name: productLabel(product), prescribed: productLabel(prescribed) };
    throw new Refusal(`prescriptions.refusal.${mismatch}`, names);
  }
};
