import { csvReply } from '../../documents/csvReply.js';

/**
 * Makes a route's handler from a report, which gives `{readPage, readTotals, columns, fileName}`.
 * The screen and the CSV read the same pages, and the first page brings the `totals`.
 */
export const serveReport =
  report =>
  async ({ staff, query, t, language }) => {
    const { readPage, readTotals, columns, fileName } = report(staff, query, t);
    if (query.format === 'csv') {
      return csvReply({ name: fileName, language, columns, readPage });
    }
    const [page, totals] = await Promise.all([
      readPage(query),
      query.cursor ? undefined : readTotals(),
    ]);
    return { ...page, totals };
  };
