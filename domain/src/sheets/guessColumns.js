import { bareWord } from './cellText.js';

// An importer's vocabulary is `{words, numbers, doubtful}`. `words` gives each field its English and French headers as
// bare words, the most telling first. `numbers` lists the fields that hold numbers, and `doubtful` those where a more
// telling header does not rule out the others. It may bring its own `keyOf`, which makes a header a bare word.

// "Price (USD)" is a price.
const wordOf = header => bareWord(header.replace(/[([].*/, ''));

/** The headers that could hold each field. */
export const candidateColumns = (headers, { words, doubtful = [], keyOf = wordOf }) => {
  const keys = headers.map(keyOf);
  return Object.fromEntries(
    Object.entries(words).flatMap(([field, list]) => {
      const present = list.split(' ').filter(word => keys.includes(word));
      const wanted = doubtful.includes(field) ? present : present.slice(0, 1);
      return wanted.length > 0
        ? [[field, headers.filter((_, index) => wanted.includes(keys[index]))]]
        : [];
    }),
  );
};

/** The header that seems to hold each field. Of two that could, neither is guessed. */
export const guessColumns = candidates =>
  Object.fromEntries(
    Object.entries(candidates).flatMap(([field, [header, another]]) =>
      another ? [] : [[field, header]],
    ),
  );
