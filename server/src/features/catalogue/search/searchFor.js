import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { join, sql, unseen, when } from '../../../db/query.js';

// With more matches than this, going through the names fills a page sooner than ranking them all.
const MOST_RANKED = 400;
const LAST_LETTER = '\u{10FFFF}';

/** A tsquery for products that have, for each word, one that starts with any of its spellings. */
const startsOf = (tenantId, words) =>
  words
    .map(({ spellings, whole }) =>
      spellings.map(word => `'${tenantId.slice(0, 8)}${word}'${whole.includes(word) ? '' : ':*'}`),
    )
    .map(entries => `(${entries.join('|')})`)
    .join('&');

const phrasesOf = words =>
  Array.from({ length: Math.max(0, ...words.map(word => word.spellings.length)) }, (_, nth) =>
    words.map(({ spellings }) => spellings[nth] ?? spellings.at(-1)).join(' '),
  );

// A range, since a prepared plan cannot take ^@ to an index.
const nameStartsWith = start =>
  sql`p.sort_name BETWEEN ${unseen(start, 'text')} AND ${unseen(start + LAST_LETTER, 'text')}`;

// A mended word may be a unit or a form, but never what the medicine is called.
const isNotCalled = words =>
  sql`NOT search_words(split_part(p.name, ' ', 1) || ' ' || coalesce(p.generic_name, '')) && ${words}::text[]`;

const rarestOf = words => words.toSorted((one, other) => one.reach - other.reach)[0];

/** The words to ask the index for: the rarest that may lead, or else all. */
const leadsOf = words => {
  const lead = rarestOf(words.filter(word => word.mayLead));
  return lead ? [lead] : words;
};

/**
 * Turns `readingsOf` into ways to find products aliased `p`, no two of which find the same one. Each has a condition,
 * `matches`, and a `rank` that puts the best first. One that `hasIndex` is better off without the index of names.
 */
export const searchFor = (tenantId, q, readings) => {
  const phrases = readings.flatMap(phrasesOf);
  // One or two letters start some word of nearly every product.
  if (/^[a-z]{1,2}$/.test(phrases[0])) {
    return [{ matches: nameStartsWith(phrases[0]), rank: sql`1` }];
  }

  const hasCode = sql`(p.gtin = ${toGtin(barcodeIn(q))} OR upper(p.sku) = upper(${q}))`;
  const hasAny = lists =>
    sql`p.search @@ ${unseen(lists.map(words => startsOf(tenantId, words)).join('|'), 'tsquery')}`;
  const mended = readings.flat().flatMap(word => word.mended ?? []);
  // IS TRUE keeps the planner from asking the index for every word, since "mg" would fetch half the catalogue.
  const hasAllWords = sql`(${hasAny(readings)}) IS TRUE ${when(mended.length > 0, sql`AND ${isNotCalled(mended)}`)}`;
  const firstWord = [...new Set(readings.flatMap(words => words[0]?.spellings ?? []))];
  const rank = sql`CASE
    WHEN ${hasCode} THEN 0
    WHEN p.sort_name ^@ ANY(${phrases}::text[]) THEN 1
    WHEN p.sort_name ^@ ANY(${firstWord}::text[]) THEN 2
    ELSE 3 END`;
  const ranked = candidates => ({
    matches: sql`(${hasCode} OR ${candidates} AND ${hasAllWords})`,
    rank,
    hasIndex: true,
  });

  const leads = readings.map(leadsOf);
  if (leads.some(words => rarestOf(words)?.reach > MOST_RANKED)) {
    const named = firstWord.map(
      start => sql`p.tenant_id = ${unseen(tenantId)} AND ${nameStartsWith(start)}`,
    );
    return [
      ranked(sql`(${join(named, ' OR ')})`),
      // Every name is in this range, which holds the planner to the index that has them in order.
      { matches: sql`${nameStartsWith('')} AND ${hasAllWords} AND ${rank} = 3`, rank: sql`3` },
    ];
  }
  return [ranked(hasAny(leads))];
};
