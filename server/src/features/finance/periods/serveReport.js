import { csvReply } from '../../../documents/csvReply.js';

/**
 * Makes a route's handler from a report, which gives `{readPage, readTotals, columns, fileName}`.
 * The first page brings the `totals`. The CSV reads the screen's pages, unless the report has `exported` lists for it.
 */
export const serveReport =
  report =>
  async ({ staff, query, t, language }) => {
    const { readPage, readTotals, exported, columns, fileName } = await report(staff, query, t);
    if (query.format === 'csv') {
      return csvReply({
        name: fileName,
        language,
        columns,
        readPage: exported ?? readPage,
      });
    }
    const [page, totals] = await Promise.all([
      readPage(query),
      query.cursor ? undefined : readTotals(),
    ]);
    return { ...page, totals };
  };
