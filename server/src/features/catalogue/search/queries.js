import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { join, prepared, queryRows, sql, unseen, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

// A search is prepared, so its one plan must suit a kiosk and a chain. `unseen` hides a value from the planner, and
// IS TRUE stops it from taking a condition to an index when a better index is at hand.

const LAST_LETTER = '\u{10FFFF}';

const COLUMNS = sql`
  id, tenant_id, name, generic_name, form, strength, category, price, price_changed_at, tax_rate,
  rx_required, sku, barcode, other_barcodes, shelf, pack_size, order_multiple,
  sell_loose, loose_price, tracking, counter_only, controlled, archived, photo_id, sort_name`;

const hasGtin = gtin => sql`(gtin = ${gtin} OR other_gtins @> ${unseen([gtin], 'text[]')})`;

const andFilters = ({
  archived,
  withArchived,
  isForShop,
  barcode,
  category,
  rxRequired,
  ids,
  among,
}) => sql`
  ${when(archived || !withArchived, sql`AND archived = ${Boolean(archived)}`)}
  ${when(isForShop, sql`AND NOT counter_only AND tracking <> 'none'`)}
  ${when(barcode, sql`AND ${hasGtin(toGtin(barcode))}`)}
  ${when(category, sql`AND category = ${category}`)}
  ${when(typeof rxRequired === 'boolean', sql`AND rx_required = ${rxRequired}`)}
  ${when(ids, sql`AND id = ANY(${ids}::uuid[])`)}
  ${when(among, sql`AND id IN (${among})`)}`;

// A range, since a prepared plan cannot take ^@ to an index.
const nameStartsWith = (tenantId, start) => sql`
  tenant_id = ${unseen(tenantId)}
  AND sort_name BETWEEN ${unseen(start, 'text')} AND ${unseen(start + LAST_LETTER, 'text')}`;

const hasCode = q => sql`(${hasGtin(toGtin(barcodeIn(q)))} OR upper(sku) = upper(${q}))`;

// The index is not asked for every word, since "mg" would fetch half the catalogue.
// A guessed word may be a unit or a form, but never what the medicine is called.
const hasAllWords = ({ allWords, guesses }) => sql`
  (search @@ ${unseen(allWords, 'tsquery')}) IS TRUE
  ${when(
    guesses.length > 0,
    sql`AND NOT search_words(split_part(name, ' ', 1) || ' ' || coalesce(generic_name, '')) && ${guesses}::text[]`,
  )}`;

const rankOf = (q, { phrases, firstWords }) => sql`CASE
  WHEN ${hasCode(q)} THEN 0
  WHEN sort_name ^@ ANY(${phrases}::text[]) THEN 1
  WHEN sort_name ^@ ANY(${firstWords}::text[]) THEN 2
  ELSE 3 END`;

/** The product whose code was typed, and those of the `candidates` that have all the words. */
const selectRanked = (query, terms, candidates) => sql`
  SELECT ${COLUMNS}, ${rankOf(query.q, terms)} AS rank FROM products
  WHERE (tenant_id = ${unseen(query.tenantId)}) IS TRUE ${andFilters(query)}
    AND (${hasCode(query.q)} OR (${candidates}) AND ${hasAllWords(terms)})
  ORDER BY rank, sort_name, id`;

// Each select gives its products in order, so `details` runs for those of one page only.
const readPage = ({ details, ...query }, ...selects) => {
  const withDetails = select => sql`
    SELECT * FROM (${select}) product ${when(details, sql`, LATERAL (${details}) details`)}`;
  return queryPage(
    selects.map(withDetails),
    {
      by: query.q ? ['rank', 'sort_name', 'id'] : ['sort_name', 'id'],
      hidden: ['rank', 'sort_name'],
      isPrepared: Boolean(query.q || query.barcode) && !query.among && !query.ids,
    },
    query,
  );
};

export const pageByName = query => {
  const select = sql`
    SELECT ${COLUMNS} FROM products WHERE tenant_id = ${query.tenantId} ${andFilters(query)}`;
  return readPage(query, select);
};

export const pageByBarcode = query => {
  const select = sql`
    SELECT ${COLUMNS} FROM products WHERE (tenant_id = ${unseen(query.tenantId)}) IS TRUE ${andFilters(query)}`;
  return readPage(query, select);
};

export const pageByNameStart = (query, start) => {
  const select = sql`
    SELECT ${COLUMNS}, 1 AS rank FROM products WHERE ${nameStartsWith(query.tenantId, start)} ${andFilters(query)}`;
  return readPage(query, select);
};

/** Fetches every product that has the search's rarest word, and ranks them. */
export const pageByRarestWord = (query, terms) => {
  const hasRarestWord = sql`search @@ ${unseen(terms.rarestWords, 'tsquery')}`;
  return readPage(query, selectRanked(query, terms, hasRarestWord));
};

/** Ranks only the names that start with the first word, then goes through the rest in order until the page is full. */
export const pageByCommonWords = (query, terms) => {
  const starts = terms.firstWords.map(word => nameStartsWith(query.tenantId, word));
  // Every name starts with '', which holds the planner to the index that has them in order.
  const rest = sql`
    SELECT ${COLUMNS}, 3 AS rank FROM products
    WHERE ${nameStartsWith(query.tenantId, '')} ${andFilters(query)}
      AND ${hasAllWords(terms)} AND ${rankOf(query.q, terms)} = 3`;
  return readPage(query, selectRanked(query, terms, join(starts, ' OR ')), rest);
};

/** The words of a search, with what the catalogue has of each. A search with marks, as in "no-spa", is also read closed up. */
export const readTypedWords = (tenantId, q) =>
  queryRows(
    prepared(sql`
      SELECT false AS is_closed, * FROM typed_words(${tenantId}, ${q})
      UNION ALL
      SELECT true, * FROM typed_words(${tenantId}, closed_up(${q}))
      WHERE (SELECT closed_up(${q}) <> folded(${q}))`),
  );
