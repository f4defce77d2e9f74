import { isFlavour, isSaltBase, isSaltOnly, isWithout } from './vocabulary.js';

const isSupplement = ({ entries: [substance], words }) =>
  isSaltBase(words[0]) ||
  [substance.name, ...substance.otherNames].some(name => /^(vitamin|iron$)/.test(name));

/** The substances among words, as `{substance, words}`, without their salts and flavours. */
export const findSubstances = (reference, words) => {
  const matches = reference.matchSubstances(words);
  const beside = (word, step) => {
    const neighbour = words[words.indexOf(word) + step];
    return neighbour?.part === word.part ? neighbour : undefined;
  };
  const matchOf = word => matches.find(match => match.words.includes(word));

  const isSaltOfNeighbour = word => {
    const [before, after] = [beside(word, -1), beside(word, 1)];
    return (
      (matchOf(before) && !isSupplement(matchOf(before)) && !isSaltOnly(before)) ||
      (matchOf(after) && after.plain.endsWith('ate') && !isSaltOnly(after))
    );
  };
  const isIncidental = word =>
    (isSaltOnly(word) && words.length > 1) ||
    isWithout(beside(word, -1)) ||
    (isFlavour(word) && beside(word, -1)) ||
    (isSaltBase(word) && isSaltOfNeighbour(word));

  return matches
    .filter(match => match.words.length > 1 || !isIncidental(match.words[0]))
    .map(match => ({ substance: match.entries.at(-1), words: match.words }));
};
