import { isSameSubstance } from './reference.js';
import { wordsOf } from './words.js';

/** The closest tie between an allergy and a substance. An allergy to one of a class counts for all of it. */
const findTie = (reference, allergy, substance) => {
  if (allergy.substances.some(allergen => isSameSubstance(allergen, substance))) {
    return { severity: 'avoid', by: 'substance' };
  }
  const classes = [...allergy.classes, ...allergy.substances.flatMap(one => one.classes)];
  const same = substance.classes.find(name => classes.includes(name));
  if (same) {
    return { severity: 'avoid', by: 'class', className: same };
  }
  const related = substance.classes.find(name =>
    classes.some(other => reference.mayCrossReact(name, other)),
  );
  return related && { severity: 'caution', by: 'crossReaction', className: related };
};

const tiesBySubstance = (reference, allergy, item) =>
  item.substances.flatMap(substance => {
    const tie = findTie(reference, allergy, substance);
    return tie ? [{ ...tie, substance: substance.name, sources: [reference.title] }] : [];
  });

/** A medicine that the reference lacks is still caught where the allergy has its very name. */
const tiesByName = (allergy, { product }, ownSource) =>
  wordsOf(allergy.names.length > 0 ? `${product.name} ${product.genericName ?? ''}` : '')
    .filter(word => allergy.names.includes(word.stem))
    .slice(0, 1)
    .map(word => ({ severity: 'avoid', by: 'name', substance: word.plain, sources: [ownSource] }));

export const allergyAlerts = (item, { reference, allergies, ownSource, today }) =>
  allergies.flatMap(allergy => {
    const ties = tiesBySubstance(reference, allergy, item);
    const isCaught = ties.some(tie => tie.severity === 'avoid');
    return [...ties, ...(isCaught ? [] : tiesByName(allergy, item, ownSource(today)))].map(tie => ({
      ...tie,
      kind: 'allergy',
      about: [item.productId, tie.substance, tie.by],
      other: { name: allergy.text, isShared: allergy.isShared },
    }));
  });
