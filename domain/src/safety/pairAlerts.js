import { bySeverity, isSameSubstance, pairKey } from './reference.js';

/** A pharmacy's own pair adds to the reference, and cannot lower its grade. */
const findInteraction = ({ reference, ownPairs }, one, other) => {
  const listed = one.listedAs
    .flatMap(a => other.listedAs.map(b => pairKey(a, b)))
    .flatMap(key => [reference.pairs.get(key), ownPairs.get(key)])
    .filter(Boolean)
    .sort(bySeverity);
  return (
    listed.length > 0 && {
      kind: 'interaction',
      severity: listed[0].severity,
      note: listed.find(pair => pair.note)?.note,
      sources: [...new Set(listed.flatMap(pair => pair.sources))],
    }
  );
};

const findDuplicate = ({ reference }, one, other) => {
  const duplicate = { kind: 'duplicate', severity: 'caution', sources: [reference.title] };
  if (isSameSubstance(one, other)) {
    return { ...duplicate, by: 'substance' };
  }
  const className = one.classes.find(name => other.classes.includes(name));
  return className && { ...duplicate, by: 'class', className };
};

/** The interactions and duplicates between each substance of an item and each of another medicine. */
export const pairAlerts = (item, { substances, name, productId, isItem, isShared }, facts) =>
  item.substances.flatMap(one =>
    substances.flatMap(other =>
      [findInteraction(facts, one, other), findDuplicate(facts, one, other)]
        .filter(Boolean)
        .map(alert => ({
          ...alert,
          about: [pairKey(one.name, other.name)],
          substance: one.name,
          other: { name, productId, isItem, isShared, substance: other.name },
        })),
    ),
  );
