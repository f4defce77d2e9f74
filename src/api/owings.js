import { api, pagedQuery } from './api';

const provides = { providesTags: ['prescription', 'patient', 'order', 'stock'] };

const posting = request => ({
  query: given => ({ method: 'POST', ...request(given) }),
  invalidatesTags: ['prescription'],
});

export const {
  useOwingsInfiniteQuery,
  useOwingCountsQuery,
  useOweItemsMutation,
  useCloseOwingMutation,
  useReopenOwingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    owings: pagedQuery(build, '/owings', provides),
    owingCounts: build.query({ query: params => ({ url: '/owing-counts', params }), ...provides }),
    oweItems: build.mutation(posting(body => ({ url: '/owings', body }))),
    closeOwing: build.mutation(
      posting(({ id, ...body }) => ({ url: `/owings/${id}/close`, body })),
    ),
    reopenOwing: build.mutation(posting(id => ({ url: `/owings/${id}/reopen` }))),
  }),
});
