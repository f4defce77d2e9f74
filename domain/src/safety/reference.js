import { indexNames } from './nameIndex.js';
import { isFlavour, isSaltBase, isSaltOnly } from './vocabulary.js';
import { wordsOf } from './words.js';

/** From the gravest. */
export const SEVERITIES = ['avoid', 'caution', 'note'];

export const bySeverity = (one, other) =>
  SEVERITIES.indexOf(one.severity) - SEVERITIES.indexOf(other.severity);

export const pairKey = (a, b) => (a < b ? `${a}|${b}` : `${b}|${a}`);

/**
 * Sources list one substance under several names, such as "ergotamine" and "ergotamine tartrate", each with some of
 * its pairs. This gives every substance all the entries that speak of it.
 */
const entriesAbout = (substances, find) => {
  const about = new Map(substances.map(substance => [substance, new Set([substance])]));
  for (const substance of substances) {
    const words = wordsOf(substance.name);
    for (const match of [...find(words), ...find(words, words.length - 1)]) {
      const word = match.words.length === 1 ? match.words[0] : undefined;
      const isSame = !isSaltBase(word) && !isSaltOnly(word) && !isFlavour(word);
      for (const entry of match.entries) {
        if (isSame || (isSaltBase(word) && word === words[0])) {
          about.get(substance).add(entry);
        }
        if (isSame) {
          about.get(entry).add(substance);
        }
      }
    }
  }
  return about;
};

/** A drug reference's three tables, ready to be searched. `title` is the source of its classes and kidney cautions. */
export const buildReference = ({ title, substances: rows, classes, interactions }) => {
  const substances = [...entriesAbout(rows, indexNames(rows))].map(([row, [...entries]]) => ({
    ...row,
    listedAs: entries.map(entry => entry.name),
    classes: [...new Set(entries.flatMap(entry => entry.classes))],
    kidneyCaution: entries.some(entry => entry.kidneyCaution),
  }));
  const byName = new Map([
    ...substances.flatMap(substance => substance.otherNames.map(name => [name, substance])),
    ...substances.map(substance => [substance.name, substance]),
  ]);
  const crossReactions = new Set(
    classes.flatMap(({ name, mayCrossReactWith }) =>
      mayCrossReactWith.map(other => pairKey(name, other)),
    ),
  );

  return {
    title,
    substances,
    pairs: new Map(interactions.map(pair => [pairKey(pair.a, pair.b), pair])),
    substanceNamed: name => byName.get(name),
    mayCrossReact: (oneClass, otherClass) => crossReactions.has(pairKey(oneClass, otherClass)),
    matchSubstances: indexNames(substances),
    matchClasses: indexNames(classes),
  };
};

export const isSameSubstance = (one, other) =>
  one.listedAs.includes(other.name) || other.listedAs.includes(one.name);

export const namesOf = substances => substances.map(substance => substance.name);
