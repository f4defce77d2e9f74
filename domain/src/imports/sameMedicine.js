import { bareWord } from '../sheets/cellText.js';
import { dosesAgree, withoutDoses, withoutFigures } from './doses.js';

// Shorter names of different medicines can be one letter apart.
const SHORTEST_WITH_SLIP = 7;
const PLAIN_FORM = /^(tab|tablet|cap|capsule|comprime|cpr|gelule)s?$/;

/** What the strengths and pack sizes of one name have in common. */
export const familyOf = ({ name }) => name && bareWord(withoutDoses(name));

const formsAgree = (...products) => {
  const [one, other] = products.map(({ form }) => bareWord(form).replace(/s$/, ''));
  return one.includes(other) || other.includes(one);
};

/** Whether two of a family could be one product: where both give a strength or a form, it is the same. */
export const isSameKind = (one, other) => dosesAgree(one, other) && formsAgree(one, other);

/** Whether two words are the same but for a letter that is wrong, missing or extra. */
export const isWithinSlip = (one, other) => {
  const [shorter, longer] = one.length < other.length ? [one, other] : [other, one];
  const slip = longer.split('').findIndex((letter, place) => letter !== shorter[place]);
  return longer.length - shorter.length < 2 && shorter.endsWith(longer.slice(slip + 1));
};

const isSameWord = (one, other) =>
  Math.min(one.length, other.length) < SHORTEST_WITH_SLIP
    ? one === other
    : isWithinSlip(one, other);

const wordsOf = text =>
  withoutFigures(text ?? '')
    .split(/[^\p{L}\p{M}]+/u)
    .map(bareWord)
    .filter(Boolean);

const namesAgree = (product, row) => {
  const [known, given] = [product.name, row.name].map(wordsOf);
  const lackedBy = words => word => !words.some(other => isSameWord(word, other));
  const [dropped, added] = [known.filter(lackedBy(given)), given.filter(lackedBy(known))];
  const isForm = word => PLAIN_FORM.test(word) || wordsOf(row.form ?? product.form).includes(word);

  const extendsOther =
    dropped.length < known.length && (dropped.length === 0 || added.length === 0);
  // A word more can be a substance more, which matters once there are packs on a shelf.
  return (
    known.join('') === given.join('') ||
    (extendsOther && (!product.wasStocked || [...dropped, ...added].every(isForm)))
  );
};

/** Whether a row that has a product's code still describes that medicine. */
export const isSameMedicine = (product, row) =>
  isSameKind(product, row) && (!row.name || row.name === product.name || namesAgree(product, row));
