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
