import { Refusal } from '@ambervial/domain/errors';
import { z } from 'zod';
import { join, prepared, raw, run, sql, when, withFieldNames } from './query.js';

/** The cursor of the page that follows the row with these keys, each as text. */
export const cursorAfter = keys => Buffer.from(JSON.stringify(keys)).toString('base64url');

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
 * Several selects, such as one per branch, are merged, each walking its own index.
 * `hidden` names columns that are there only to sort by.
 */
export const queryPage = async (
  select,
  { by, descending = false, hidden = [], toItem = row => row, isPrepared },
  { limit, cursor },
) => {
  const keys = by.map(column => `page.${column}`);
  const after = cursor && join(readCursor(cursor, by.length));
  // The limit is written out, since a prepared plan would have to guess a bound one.
  const firstRowsOf = (source, columns = sql`*`) => sql`(
    SELECT ${columns} FROM (${source}) page
    ${when(cursor, sql`WHERE (${raw(keys.join())}) ${raw(descending ? '<' : '>')} (${after})`)}
    ORDER BY ${raw(keys.map(key => (descending ? `${key} DESC` : key)).join())}
    LIMIT ${raw(String(Number(limit) + 1))})`;

  const selects = [select].flat();
  const source =
    selects.length > 1
      ? join(
          selects.map(one => firstRowsOf(one)),
          ' UNION ALL ',
        )
      : selects[0];
  const keyColumn = raw(`json_build_array(${keys.map(key => `${key}::text`)})::text AS page_key`);
  const statement = firstRowsOf(source, sql`*, ${keyColumn}`);
  const rows = await run(isPrepared ? prepared(statement) : statement);

  return {
    items: withFieldNames(rows.slice(0, limit), ['page_key', ...hidden]).map(row => toItem(row)),
    nextCursor: rows.length > limit ? cursorAfter(JSON.parse(rows[limit - 1].page_key)) : null,
  };
};

// Small enough to be garbage before V8 moves it to the old heap, where a long export would pile up.
const EXPORT_PAGE_SIZE = 250;

/** Walks a whole list, one page in memory at a time. `readPage` takes `{limit, cursor}`. */
export async function* everyPage(readPage) {
  let cursor;
  do {
    const page = await readPage({ limit: EXPORT_PAGE_SIZE, cursor });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
