import { describeDirections } from '../prescriptions/describeDirections.js';
import { productLabel } from '../products/productLabel.js';
import { unitsOf } from '../stock/quantity.js';
import { cautionsFor } from './cautionsFor.js';
import { containersOf } from './containersOf.js';
import { orderCode } from './orderCode.js';

const join = (parts, separator) => parts.filter(Boolean).join(separator);

const asSentence = words =>
  words.replace(/^[a-zà-ÿ]/, letter => letter.toUpperCase()).replace(/[^.!?…。؟]$/, '$&.');

/** "14 × Clarithromycin 500 mg tablets". */
export const describeContents = (units, product, format) => {
  const name = productLabel(product);
  const form = product.form?.replace(/^[A-ZÀ-Ý](?=[a-zà-ÿ])/, letter => letter.toLowerCase());
  const isNamed = form && name.toLowerCase().includes(form.toLowerCase());
  return join([format.number(units), '×', name, !isNamed && form], ' ');
};

const describeParties = ({ patient, pharmacyName, branch, date }, format) => ({
  patient: patient.fullName,
  date: format.date(date),
  pharmacy: join(
    [pharmacyName, branch.address ?? branch.name, branch.phone?.replaceAll(' ', '\u00a0')],
    ', ',
  ),
});

/**
 * A label for each container of a supply, as `{title, part, text, patient, date, note, pharmacy, code}`.
 * A supply that is only previewed has no order `number` yet.
 */
export const describeLabels = ({ product, item, quantity, number, ...parties }, t, format) => {
  const directions = describeDirections(item, t, format) || t('labels.asDirected');
  const cautions = cautionsFor(product, item).map(caution => t(`labels.caution.${caution}`));
  const total = unitsOf(quantity, product.packSize);

  return containersOf(quantity, product).map((units, index, { length }) => ({
    ...describeParties(parties, format),
    title: describeContents(units, product, format),
    part: length > 1 ? t('labels.part', { place: index + 1, parts: length, total }) : undefined,
    text: [asSentence(directions), ...cautions].join(' '),
    note: join([t('labels.caution.children'), number && t('labels.number', { number })], ' · '),
    code: number && orderCode(number),
  }));
};

/** The slip that a patient keeps for what is owed, in the shape of a label. */
export const describeOwingSlip = (
  { product, owedUnits, validUntil, since, ...parties },
  t,
  format,
) => ({
  ...describeParties({ ...parties, date: since }, format),
  title: t('labels.slip.title', { contents: describeContents(owedUnits, product, format) }),
  text: t('labels.slip.text', { date: format.date(validUntil) }),
  note: t('labels.slip.note'),
});
