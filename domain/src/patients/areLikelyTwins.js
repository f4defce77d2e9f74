const SHORTEST_TELLING_WORD = 3;

const wordsOf = ({ words }) => [...new Set(words.trim().split(' '))];

// "Sam Okafor" is within "Okafor, Samuel Chidi". One word alone says too little.
const isWithin = (words, others) =>
  words.length > 1
    ? words.every(word => others.some(other => other.startsWith(word)))
    : words.join() === others.join();

const areOneName = (ours, theirs) => isWithin(ours, theirs) || isWithin(theirs, ours);

/** Whether nothing in two `{words, dob}` tells them apart. */
export const agreeOnNameAndBirth = (one, other) =>
  areOneName(wordsOf(one), wordsOf(other)) && (!one.dob || !other.dob || one.dob === other.dob);

/**
 * Whether two records, each `{words, dob, phoneDigits}`, may be of one person.
 * A family shares a phone and a surname, so birth dates that differ tell its members apart.
 */
export const areLikelyTwins = (one, other) => {
  const [ours, theirs] = [one, other].map(wordsOf);
  const agreeOn = field => Boolean(one[field]) && one[field] === other[field];
  const haveOneName = areOneName(ours, theirs);
  const shareAWord = ours.some(
    word => word.length >= SHORTEST_TELLING_WORD && theirs.includes(word),
  );

  if (agreeOn('dob')) {
    return haveOneName || shareAWord || agreeOn('phoneDigits');
  }
  if (one.dob && other.dob) {
    return haveOneName && agreeOn('phoneDigits');
  }
  return haveOneName || (shareAWord && agreeOn('phoneDigits'));
};
