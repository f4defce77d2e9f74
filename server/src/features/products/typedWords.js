import { closestWords, commonerWords } from '@ambervial/domain/products/closestWords';
import { prepared, queryRows, sql } from '../../db/query.js';

const COMMON_WORDS = 500;
const REAL_WORD = /^\D{3}/;

/**
 * The words of a search. Each has its `spellings`, the typed one first, and the `reach` of those in products.
 * One that starts a word of the catalogue is not corrected. One that `mayLead` has a reach that can be trusted.
 */
export const typedWords = async (tenantId, q) => {
  const words = await queryRows(prepared(sql`SELECT * FROM typed_words(${tenantId}, ${q})`));
  return words.map(({ typed, reach, isCounted, candidates }) => {
    const corrections = candidates ? closestWords(typed, Object.keys(candidates)) : [];
    return {
      spellings: [typed, ...corrections],
      reach: corrections.reduce((sum, word) => sum + candidates[word], reach),
      mayLead: isCounted || REAL_WORD.test(typed),
    };
  });
};

/**
 * A second reading of words that found nothing together, in which "20 gm" may be "20 mg", or undefined if there is none.
 * The spellings that it adds, `mended`, stand for whole words only.
 */
export const withSlipsMended = async (tenantId, words) => {
  if (
    words.length < 2 ||
    !words.some(({ spellings: [typed], reach }) => REAL_WORD.test(typed) && reach > 0)
  ) {
    return undefined;
  }
  const common = await queryRows(sql`
    SELECT word, products FROM product_words WHERE tenant_id = ${tenantId} AND word !~ '[0-9]'
    ORDER BY products DESC, word DESC LIMIT ${COMMON_WORDS}`);
  const reading = words.map(({ spellings, reach, mayLead }) => {
    const mends = commonerWords(spellings[0], reach, common);
    const mended = mends.map(({ word }) => word);
    return {
      spellings: [...spellings, ...mended],
      mended,
      mayLead,
      reach: mends.reduce((sum, { products }) => sum + products, reach),
    };
  });
  return reading.some(({ mended }) => mended.length > 0) ? reading : undefined;
};
