import { entriesOf } from '@ambervial/domain/books/journal';
import { api, pagedQuery } from './api';
import { REPORT } from './client';

const reportAt = url => params => ({ url, params, ...REPORT });

// No tags: these cost too much to fetch again with every sale, so their screens do it as they come into view.
export const {
  useReportInfiniteQuery,
  useJournalEntriesInfiniteQuery,
  useAnalyticsQuery,
  useStockOutsInfiniteQuery,
  useOrderFillsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    report: pagedQuery(build, ({ report, ...params }) => reportAt(`/reports/${report}`)(params)),
    journalEntries: pagedQuery(build, reportAt('/reports/journal'), {
      transformResponse: page => ({ ...page, items: entriesOf(page.items) }),
    }),
    analytics: build.query({ query: reportAt('/analytics') }),
    stockOuts: pagedQuery(build, '/analytics/stock-outs'),
    orderFills: pagedQuery(build, reportAt('/analytics/order-fills')),
  }),
});
