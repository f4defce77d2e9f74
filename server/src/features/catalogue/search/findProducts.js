import { FIRST_LETTERS } from '@ambervial/domain/products/findByName';
import {
  pageByBarcode,
  pageByCommonWords,
  pageByName,
  pageByNameStart,
  pageByRarestWord,
} from './queries.js';
import { guessCommonerWords, readSearch } from './readSearch.js';
import { searchTermsOf } from './searchTerms.js';

const pageOfMatches = (query, readings) => {
  const terms = searchTermsOf(query.tenantId, readings);
  const [phrase] = terms.phrases;
  if (FIRST_LETTERS.test(phrase)) {
    return pageByNameStart(query, phrase);
  }
  return terms.areAllCommon ? pageByCommonWords(query, terms) : pageByRarestWord(query, terms);
};

/**
 * The one product search: a page of a tenant's products, best match first and then by name.
 * `among`, a SELECT of product ids, narrows them, as `isForShop` does to what customers may see.
 * `withArchived` lists the archived ones too.
 * `details`, a SELECT of one row about `product.id`, adds its columns to each product without another round trip.
 * `search` holds a page's `limit` and `cursor`, and any of `q`, `barcode`, `category`, `rxRequired`, `ids` and `archived`.
 */
export const findProducts = async (
  { tenantId, among, isForShop, withArchived, details },
  search,
) => {
  const query = { ...search, tenantId, among, isForShop, withArchived, details };
  if (!query.q) {
    return query.barcode ? pageByBarcode(query) : pageByName(query);
  }
  const readings = await readSearch(tenantId, query.q);
  const page = await pageOfMatches(query, readings);
  const wider = page.items.length === 0 && (await guessCommonerWords(tenantId, readings));
  return wider ? pageOfMatches(query, wider) : page;
};
