// With more matches than this, going through the names fills a page sooner than ranking them all.
const MOST_RANKED = 400;

/** A tsquery for the products that have, for each word of any one reading, a word that starts with a spelling of it. */
const toTsquery = (tenantId, readings) => {
  const anySpelling = ({ spellings, whole }) =>
    spellings
      .map(word => `'${tenantId.slice(0, 8)}${word}'${whole.includes(word) ? '' : ':*'}`)
      .join('|');
  return readings.map(words => words.map(word => `(${anySpelling(word)})`).join('&')).join('|');
};

const phrasesOf = words =>
  Array.from({ length: Math.max(0, ...words.map(word => word.spellings.length)) }, (_, nth) =>
    words.map(({ spellings }) => spellings[nth] ?? spellings.at(-1)).join(' '),
  );

const rarestOf = words => words.toSorted((one, other) => one.productCount - other.productCount)[0];

/** The words to ask the index for: the rarest whose count can be trusted, or else all. */
const wordsToLookUp = words => {
  const rarest = rarestOf(words.filter(word => word.isCountReliable));
  return rarest ? [rarest] : words;
};

/** Turns the readings of a search into what queries.js finds and ranks products by. */
export const searchTermsOf = (tenantId, readings) => {
  const lookedUp = readings.map(wordsToLookUp);
  return {
    phrases: readings.flatMap(phrasesOf),
    firstWords: [...new Set(readings.flatMap(words => words[0]?.spellings ?? []))],
    guesses: readings.flat().flatMap(word => word.guesses ?? []),
    allWords: toTsquery(tenantId, readings),
    rarestWords: toTsquery(tenantId, lookedUp),
    areAllCommon: lookedUp.some(words => rarestOf(words)?.productCount > MOST_RANKED),
  };
};
