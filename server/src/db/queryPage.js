import { cursorAfter, readCursor } from './cursors.js';
import { join, prepared, raw, run, sql, when, withFieldNames } from './query.js';

/**
 * One page of a SELECT, as `{items, nextCursor}`. It seeks by key, so a deep page costs what the first does.
 * `by` names output columns that are never null and are unique together, such as ['at', 'id'].
 * Several selects are merged, each walking its own index. One that merges parts itself, as `mergedBranches` does,
 * is a function, and is given `firstRowsOf` to cut each part down to the page.
 * `hidden` names columns to leave out, and `lookUps` adds columns that are read only for the rows of the `page`.
 */
export const queryPage = async (
  select,
  { by, descending = false, hidden = [], lookUps, toItem = row => row, isPrepared },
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

  const selects = [select].flat().map(one => (typeof one === 'function' ? one(firstRowsOf) : one));
  const source =
    selects.length > 1
      ? join(
          selects.map(one => firstRowsOf(one)),
          ' UNION ALL ',
        )
      : selects[0];
  const keyColumn = raw(`json_build_array(${keys.map(key => `${key}::text`)})::text AS page_key`);
  const statement = firstRowsOf(source, sql`*, ${keyColumn} ${when(lookUps, sql`, ${lookUps}`)}`);
  const rows = await run(isPrepared ? prepared(statement) : statement);

  return {
    items: withFieldNames(rows.slice(0, limit), ['page_key', ...hidden]).map(row => toItem(row)),
    nextCursor: rows.length > limit ? cursorAfter(JSON.parse(rows[limit - 1].page_key)) : null,
  };
};
