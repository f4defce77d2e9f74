import { findSubstances } from './findSubstances.js';
import { substancesInNames, substancesOf } from './productSubstances.js';
import { isAboutAllergy, isAboutNone, isAmount, isQualifier } from './vocabulary.js';
import { partsOf, wordsOf } from './words.js';

// Allergies and people's own medicines are free text, in which a brand counts if the pharmacy's catalogue has it.

const mayBeName = word => word.plain.length > 2 && !isQualifier(word) && !isAboutAllergy(word);

const wordsOutside = (words, matches) =>
  words.filter(word => !matches.some(match => match.words.includes(word)));

/** Of the products whose name starts with each unknown word, those that share the most words with the text. */
const findBrands = (reference, words, matches, catalogue) =>
  wordsOutside(words, matches)
    .filter(mayBeName)
    .flatMap(first => {
      const brands = catalogue.flatMap(product => {
        const stems = wordsOf(product.name).map(word => word.stem);
        const shared = words.filter(word => word.part === first.part && stems.includes(word.stem));
        return stems[0] === first.stem ? [{ product, words: shared }] : [];
      });
      const most = Math.max(...brands.map(brand => brand.words.length));
      return brands
        .filter(brand => brand.words.length === most)
        .map(brand => ({ ...substancesOf(reference, brand.product), words: brand.words, first }));
    });

/** The words of these texts to look for in the catalogue. */
export const possibleBrands = (reference, texts) => [
  ...new Set(
    texts
      .map(wordsOf)
      .flatMap(words =>
        wordsOutside(words, [
          ...findSubstances(reference, words),
          ...reference.matchClasses(words),
        ]),
      )
      .filter(mayBeName)
      .map(word => word.plain),
  ),
];

/** The `{substances, isPartial}` of a medicine on a person's own list. */
export const readOwnMedicine = (reference, medicine, catalogue) => {
  const named = substancesInNames(reference, medicine);
  if (!named.isPartial) {
    return named;
  }
  const words = wordsOf(medicine.name);
  const matches = findSubstances(reference, words);
  const brands = findBrands(reference, words, matches, catalogue);
  return {
    substances: [...new Set([named, ...brands].flatMap(found => found.substances))],
    isPartial:
      brands.length === 0 ||
      brands.some(brand => brand.isPartial) ||
      wordsOutside(words, [...matches, ...brands]).some(mayBeName),
  };
};

/**
 * The `substances` and `classes` that an allergy names. `notChecked` is the text that was not understood,
 * and `names` are its stems and those of any brand, which a product's own name may still have.
 */
export const readAllergy = (reference, text, catalogue) => {
  // People say "sulphur" for the sulfa antibiotics, and the reference knows it only as the element.
  const words = wordsOf(text.replace(/\bsul(f|ph)ur\b/gi, '$& sulfa'));
  const matches = findSubstances(reference, words);
  const classes = reference.matchClasses(words);
  const brands = findBrands(reference, words, [...matches, ...classes], catalogue);
  const understood = [...matches, ...classes, ...brands.filter(brand => !brand.isPartial)];

  const unknownParts = partsOf(words)
    .map(part => {
      const rest = wordsOutside(part, understood);
      const isIdle = rest.length < part.length ? isQualifier : isAmount;
      return rest.filter(word => !isAboutAllergy(word) && !isIdle(word));
    })
    .filter(part => part.length > 0);
  const unknownText = unknownParts.map(part => part.map(word => word.typed).join(' ')).join(', ');
  const names = [...unknownParts.flat(), ...brands.map(brand => brand.first)];
  const saysNone = words.every(isAboutNone) && /^(n|aucun|pas)/.test(words[0]?.plain ?? '');

  return {
    substances: [
      ...matches.map(match => match.substance),
      ...brands.flatMap(brand => brand.substances),
    ],
    classes: classes.flatMap(match => match.entries.map(entry => entry.name)),
    names: saysNone ? [] : names.filter(mayBeName).map(word => word.stem),
    notChecked: !saysNone && (understood.length > 0 ? unknownText : text),
  };
};
