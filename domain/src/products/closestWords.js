const MOST_WORDS = 4;
const FAR_COMMONER = 10;

const isWhole = (typed, word) => typed === word;
const isStart = (typed, word) => word.startsWith(typed);
// A missed space joins the next word on.
const runsOn = (typed, word) => word.length >= 6 && typed.startsWith(word);

// From the likeliest to the least. Short words allow less, since so many lie near them.
const NEARNESS = [
  { typos: 1, matches: isWhole, fromLength: 0 },
  { typos: 1, matches: isStart, fromLength: 5 },
  { typos: 2, matches: isWhole, fromLength: 8 },
  { typos: 0, matches: runsOn, fromLength: 8 },
];

/** The four ways to mend the first difference: a wrong, missing or extra letter, or two swapped. */
const repairsOf = (typed, word) => {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) {
    at += 1;
  }
  const [right, wrong, rest] = [word.charAt(at), typed.charAt(at), typed.slice(at + 1)];
  return [right + rest, right + wrong + rest, rest, rest.charAt(0) + wrong + rest.slice(1)].map(
    ending => typed.slice(0, at) + ending,
  );
};

const isWithin = (typos, matches, typed, word) =>
  matches(typed, word) ||
  (typos > 0 &&
    repairsOf(typed, word).some(repaired => isWithin(typos - 1, matches, repaired, word)));

/** Those of `words` that a mistyped one most likely stands for. */
export const closestWords = (typed, words) => {
  for (const { typos, matches } of NEARNESS.filter(
    ({ fromLength }) => typed.length >= fromLength,
  )) {
    const near = words.filter(word => isWithin(typos, matches, typed, word));
    if (near.length > 0) {
      return near.slice(0, MOST_WORDS);
    }
  }
  return [];
};

/** Those of the `{word, products}` that are one slip from a word which `reach` products have, and far commoner than it. */
export const commonerWords = (typed, reach, words) =>
  /\d/.test(typed)
    ? []
    : words.filter(
        ({ word, products }) =>
          products > reach * FAR_COMMONER && isWithin(1, isWhole, typed, word),
      );
