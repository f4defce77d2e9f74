import { closestWords, commonerWords } from '@ambervial/domain/products/closestWords';
import { prepared, queryRows, sql } from '../../../db/query.js';

const COMMON_WORDS = 500;
const REAL_WORD = /^\D{3}/;

// A word has its `spellings`, the typed one first, and the `reach` of those in products. Each stands for any word that
// it starts, unless it is among `whole`. A word that `mayLead` has a reach that can be trusted.
const asTyped = ({ typed, reach, isCounted }, isWhole) => ({
  spellings: [typed],
  whole: isWhole ? [typed] : [],
  reach,
  mayLead: isCounted || REAL_WORD.test(typed),
});

// Only a word that starts none of the catalogue's has candidates.
const corrected = ({ candidates, ...word }) => {
  const corrections = candidates ? closestWords(word.typed, Object.keys(candidates)) : [];
  return {
    ...asTyped(word),
    spellings: [word.typed, ...corrections],
    reach: corrections.reduce((sum, correction) => sum + candidates[correction], word.reach),
  };
};

const isAmong = (words, spelling) => words.some(({ typed }) => typed === spelling);

/** The ways to read a search, each a list of words: as it is written and, if it has marks as in "no-spa", closed up. */
export const readingsOf = async (tenantId, q) => {
  const words = await queryRows(
    prepared(sql`
      SELECT false AS is_closed, * FROM typed_words(${tenantId}, ${q})
      UNION ALL
      SELECT true, * FROM typed_words(${tenantId}, closed_up(${q})) WHERE closed_up(${q}) <> folded(${q})`),
  );
  const written = words.filter(word => !word.isClosed);
  const closed = words.filter(word => word.isClosed);
  if (closed.length === 0) {
    return [written.map(corrected)];
  }

  // "d-3" does not ask for Doliprane 300, nor "vit-a" for every vitamin.
  const isLetterBeforeMark = word =>
    /^\D$/.test(word.typed) && !isAmong(closed, word.typed) && word !== written.at(-1);
  const endsInLoneLetter = ({ typed }) => /\D$/.test(typed) && isAmong(written, typed.slice(0, -1));
  return [
    written.map(word => (isLetterBeforeMark(word) ? asTyped(word, true) : corrected(word))),
    closed.map(word =>
      isAmong(written, word.typed) ? corrected(word) : asTyped(word, endsInLoneLetter(word)),
    ),
  ];
};

/**
 * For readings that found nothing, wider ones in which "20 gm" may be "20 mg", or undefined if there are none.
 * The spellings that they add, `mended`, stand for whole words only.
 */
export const withSlipsMended = async (tenantId, readings) => {
  const [words] = readings;
  if (
    words.length < 2 ||
    !words.some(({ spellings: [typed], reach }) => REAL_WORD.test(typed) && reach > 0)
  ) {
    return undefined;
  }
  const common = await queryRows(sql`
    SELECT word, products FROM product_words WHERE tenant_id = ${tenantId} AND word !~ '[0-9]'
    ORDER BY products DESC, word DESC LIMIT ${COMMON_WORDS}`);
  const mend = ({ spellings, whole, reach, mayLead }) => {
    const mends = commonerWords(spellings[0], reach, common);
    const mended = mends.map(({ word }) => word);
    return {
      spellings: [...spellings, ...mended],
      whole: [...whole, ...mended],
      mended,
      mayLead,
      reach: mends.reduce((sum, { products }) => sum + products, reach),
    };
  };
  const wider = readings.map(reading => reading.map(mend));
  return wider.flat().some(({ mended }) => mended.length > 0) ? wider : undefined;
};
