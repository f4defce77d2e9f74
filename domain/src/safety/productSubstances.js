import { findSubstances } from './findSubstances.js';
import { isAmount, isQualifier } from './vocabulary.js';
import { partsOf, wordsOf } from './words.js';

const STRENGTHS =
  /[\d.,]{1,9}(\s?(mg|mcg|[µμ]g)?\s?[/+]\s?[\d.,]{1,9}){1,5}\s?(mg|mcg|[µμ]g|microg)/i;

/** "160 mg/25 mg" tells of two substances, whatever the name shows. */
const countStrengths = ({ name, strength }) =>
  `${strength ?? ''} ${name}`.match(STRENGTHS)?.[0].split(/[/+]/).length ?? 1;

/**
 * A maker's name may follow a substance. But a word that comes first and is no substance may be a brand
 * or a newer medicine, as in "Dafalgan codéine" or "Empagliflozin and metformin".
 */
const namesOnlySubstances = (reference, text) => {
  const words = wordsOf(text);
  const known = findSubstances(reference, words).flatMap(match => match.words);
  return partsOf(words).every(part => {
    const first = part.find(word => known.includes(word) || !isQualifier(word));
    return !first || known.includes(first) || (isAmount(part[0]) && part[0] !== words[0]);
  });
};

/** What the names of a product, or of a person's medicine, show. With `isPartial` it may hold more. */
export const substancesInNames = (reference, product) => {
  const { name, genericName } = product;
  const matches = [genericName, name].flatMap(text =>
    findSubstances(reference, wordsOf(text ?? '')),
  );
  const substances = [...new Set(matches.map(match => match.substance))];
  // After a comma, a name goes on to describe the form.
  const isWhole =
    substances.length >= countStrengths(product) &&
    namesOnlySubstances(reference, genericName || name.split(/,(?!\d)/)[0]);
  return { substances, isPartial: !isWhole };
};

/** When these change, the product may have become another medicine. */
export const firstWordsOf = ({ name, genericName }) =>
  [name, genericName ?? ''].map(text => wordsOf(text)[0]?.stem).join();

/**
 * A product's `{substances, isPartial}`. A pharmacist's `correction` has what was `chosen`, and what the names had
 * `shown`. It stands through a renaming, which adds or removes only what the names have gained or lost.
 */
export const substancesOf = (reference, { correction, ...product }) => {
  const now = substancesInNames(reference, product);
  if (!correction) {
    return now;
  }
  const [chosen, shown] = [correction.chosen, correction.shown].map(names =>
    names.map(reference.substanceNamed),
  );
  const kept = chosen.filter(one => one && (now.substances.includes(one) || !shown.includes(one)));
  const gained = now.substances.filter(one => !shown.includes(one) && !kept.includes(one));
  const substances = [...kept, ...gained];
  const hasChanged =
    gained.length > 0 ||
    kept.length < chosen.length ||
    correction.firstWords !== firstWordsOf(product);

  return {
    substances,
    isPartial:
      correction.isPartial ||
      substances.length === 0 ||
      chosen.includes(undefined) ||
      (hasChanged && now.isPartial),
  };
};
