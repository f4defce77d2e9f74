import { flag } from '@ambervial/domain/schemas/fields';
import { log } from '../log.js';
import { pageOf } from './replies.js';

// A list that opens its first row can bring that row's details along, which saves the tablet a round trip.

export const queryWithFirst = schema => schema.extend({ withFirst: flag.optional() });

export const pageWithFirst = (item, details) => pageOf(item).extend({ first: details.optional() });

/**
 * Adds `first`, which `read` gives for the page's first item, if the query asks `withFirst`. A row that has gone or is
 * locked does not fail its list: the tablet then asks for it by itself.
 */
export const withFirst = async (page, query, read) => {
  if (!query.withFirst || page.items.length === 0) {
    return page;
  }
  try {
    return { ...page, first: await read(page.items[0]) };
  } catch (error) {
    log.warn({ error }, 'first row not read');
    return page;
  }
};
