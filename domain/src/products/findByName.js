const WORD = /\d+(?:[.,]\d+)?|\p{L}+/gu;

// One or two letters start some word of nearly every product, so they are taken as the start of a name.
export const FIRST_LETTERS = /^[a-z]{1,2}$/;

/** Words without case or accents, with "500mg" as two and "2,5" as "2.5". Each follows a space. */
const foldedWordsOf = text =>
  (text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().match(WORD) ?? []).map(
    word => ` ${word.replace(',', '.')}`,
  );

export const searchTextOf = ({ name, strength, genericName, form }) =>
  foldedWordsOf([name, strength, genericName, form].join(' ')).join('');

/**
 * The first `limit` products of `{product, text}` entries in which every word of `q` starts a word. Names that start
 * like `q` come first. Only those few are ever sorted, since a catalogue may have tens of thousands.
 */
export const findByName = (entries, { q = '', category, limit }) => {
  const words = foldedWordsOf(q);
  const phrase = words.join('');
  const isNameStart = FIRST_LETTERS.test(phrase.trim());
  const matches = text =>
    isNameStart ? text.startsWith(phrase) : words.every(word => text.includes(word));
  const best = [];
  if (q && words.length === 0) {
    return best;
  }

  for (const { product, text } of entries) {
    if ((!category || product.category === category) && matches(text)) {
      const place = [phrase, words[0], ''].findIndex(start => text.startsWith(start)) + text;
      if (best.length < limit || place < best[limit - 1].place) {
        best.splice(best.findLastIndex(other => other.place <= place) + 1, 0, { place, product });
        best.splice(limit);
      }
    }
  }
  return best.map(({ product }) => product);
};
