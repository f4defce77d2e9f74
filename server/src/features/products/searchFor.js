import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { closestWords } from '@ambervial/domain/products/closestWords';
import { queryRows, sql } from '../../db/query.js';

const WORDS_OF_LONG_SEARCH = 5;

/** Each typed word with what it may stand for. One that starts a word of the catalogue is never corrected. */
const spellingsOf = async (tenantId, q) => {
  const words = await queryRows(sql`SELECT * FROM typed_words(${tenantId}, ${q})`);
  // An unknown "mz" is too short to correct, and a long search says enough without it.
  const isSlip = ({ typed, isKnown }) =>
    !isKnown && /^\D{1,3}$/.test(typed) && words.length >= WORDS_OF_LONG_SEARCH;
  return words
    .filter(word => !isSlip(word))
    .map(({ typed, candidates }) => [typed, ...closestWords(typed, candidates)]);
};

/** A tsquery for products that have, for each word, one that starts with any of its spellings. */
const startsOf = (tenantId, words) =>
  words
    .map(spellings => `(${spellings.map(word => `'${tenantId.slice(0, 8)}${word}':*`).join('|')})`)
    .join('&');

const phrasesOf = words =>
  Array.from({ length: Math.max(0, ...words.map(spellings => spellings.length)) }, (_, nth) =>
    words.map(spellings => spellings[nth] ?? spellings.at(-1)).join(' '),
  );

/** Turns typed text into a condition on the products aliased `p`, and a `rank` that puts the best first. */
export const searchFor = async (tenantId, q) => {
  const words = await spellingsOf(tenantId, q);
  const phrases = phrasesOf(words);
  // One or two letters start some word of nearly every product.
  if (/^[a-z]{1,2}$/.test(phrases[0])) {
    return { matches: sql`p.sort_name ^@ ${phrases[0]}` };
  }

  const hasCode = sql`(p.gtin = ${toGtin(barcodeIn(q))} OR upper(p.sku) = upper(${q}))`;
  // The index is asked for the first real word only, since "mg" or "tablet" would fetch half the catalogue.
  // IS TRUE keeps the planner from asking it for the others.
  const lead = words.find(([typed]) => /^\D{3}/.test(typed));
  return {
    matches: sql`(${hasCode} OR p.search @@ ${startsOf(tenantId, lead ? [lead] : words)}::tsquery
      AND (p.search @@ ${startsOf(tenantId, words)}::tsquery) IS TRUE)`,
    rank: sql`CASE
      WHEN ${hasCode} THEN 0
      WHEN p.sort_name ^@ ANY(${phrases}::text[]) THEN 1
      WHEN p.sort_name ^@ ANY(${words[0]}::text[]) THEN 2
      ELSE 3 END`,
  };
};
