import { wordsOf } from './words.js';

// Order does not count, so "hydroxyde de magnésium" is "magnesium hydroxide". A comma between the words does.
const keyOf = words =>
  [words.at(-1).part - words[0].part, ...words.map(word => word.stem).sort()].join(' ');

const isLong = word => word.plain.length > 2;

// "Beta blockers" may be one word, but "vitamin E" is not "vitamine". Initials alone would be found in "S.p.A.".
const spellingsOf = name => {
  const words = wordsOf(name);
  const closedUp =
    words.length > 1 && words.every(isLong) && wordsOf(words.map(word => word.plain).join(''));
  return [words.some(isLong) && words, closedUp].filter(Boolean);
};

/** Gives a function that finds `{name, otherNames}` entries among words, as `{entries, words}`. The longest name wins. */
export const indexNames = entries => {
  const entriesByKey = new Map();
  const stems = new Set();
  let mostWords = 0;
  for (const entry of entries) {
    for (const words of [entry.name, ...entry.otherNames].flatMap(spellingsOf)) {
      const key = keyOf(words);
      entriesByKey.set(key, [...new Set(entriesByKey.get(key)).add(entry)]);
      words.forEach(word => stems.add(word.stem));
      mostWords = Math.max(mostWords, words.length);
    }
  }

  const matchAt = (words, start, longest) => {
    let match;
    for (let end = start; end < start + longest && stems.has(words[end]?.stem); end += 1) {
      const run = words.slice(start, end + 1);
      const named = entriesByKey.get(keyOf(run));
      match = named ? { entries: named, words: run } : match;
    }
    return match;
  };

  return (words, longest = mostWords) => {
    const matches = [];
    for (let start = 0; start < words.length;) {
      const match = matchAt(words, start, longest);
      matches.push(...(match ? [match] : []));
      start += match?.words.length ?? 1;
    }
    return matches;
  };
};
