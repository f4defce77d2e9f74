import { entriesOf } from '@ambervial/domain/books/journal';
import { api, pagedQuery } from './api';

// No tags: these cost too much to fetch again with every sale, so their screens do it as they come into view.
export const {
  useReportInfiniteQuery,
  useJournalEntriesInfiniteQuery,
  useAnalyticsQuery,
  useStockOutsInfiniteQuery,
  useOrderFillsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    report: pagedQuery(build, ({ report, ...params }) => ({ url: `/reports/${report}`, params })),
    journalEntries: pagedQuery(build, '/reports/journal', {
      transformResponse: page => ({ ...page, items: entriesOf(page.items) }),
    }),
    analytics: build.query({ query: params => ({ url: '/analytics', params }) }),
    stockOuts: pagedQuery(build, '/analytics/stock-outs'),
    orderFills: pagedQuery(build, '/analytics/order-fills'),
  }),
});
