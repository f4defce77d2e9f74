import { Refusal } from '@ambervial/domain/errors';
import { z } from 'zod';
import { join, queryRows, raw, sql, when } from './query.js';

const readCursor = (cursor, length) => {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal('validation.invalid', {}, { field: 'cursor' });
  }
};

/**
 * One page of a SELECT, as `{items, nextCursor}`. It seeks by key, so a deep page costs what the first does.
 * `by` names output columns that are never null and are unique together, such as ['at', 'id'].
 */
export const queryPage = async (select, { by, descending = false }, { limit, cursor }) => {
  const keys = by.map(column => `page.${column}`);
  const after = cursor && join(readCursor(cursor, by.length));
  const rows = await queryRows(sql`
    SELECT page.*, json_build_array(${raw(keys.map(key => `${key}::text`).join())})::text AS page_key
    FROM (${select}) page
    ${when(cursor, sql`WHERE (${raw(keys.join())}) ${raw(descending ? '<' : '>')} (${after})`)}
    ORDER BY ${raw(keys.map(key => (descending ? `${key} DESC` : key)).join())}
    LIMIT ${limit + 1}`);

  return {
    items: rows.slice(0, limit).map(({ pageKey, ...item }) => item),
    nextCursor:
      rows.length > limit ? Buffer.from(rows[limit - 1].pageKey).toString('base64url') : null,
  };
};

const EXPORT_PAGE_SIZE = 2000;

/** Walks a whole list, one page in memory at a time. `readPage` takes `{limit, cursor}`. */
export async function* everyPage(readPage) {
  let cursor;
  do {
    const page = await readPage({ limit: EXPORT_PAGE_SIZE, cursor });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
