import { api, pagedQuery } from './api';

const provides = { providesTags: ['finance', 'sale'] };
const invalidatesTags = ['finance'];

export const {
  useOpenTillQuery,
  useTakingsQuery,
  useExpensesInfiniteQuery,
  useDayClosesInfiniteQuery,
  useSetOpeningFloatMutation,
  useAddExpenseMutation,
  useRemoveExpenseMutation,
  useCloseDayMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    openTill: build.query({ query: params => ({ url: '/till', params }), ...provides }),
    takings: build.query({ query: params => ({ url: '/takings', params }), ...provides }),
    expenses: pagedQuery(build, '/expenses', provides),
    dayCloses: pagedQuery(build, '/day-closes', provides),
    setOpeningFloat: build.mutation({
      query: body => ({ url: '/till', method: 'PATCH', body }),
      invalidatesTags,
    }),
    addExpense: build.mutation({
      query: body => ({ url: '/expenses', method: 'POST', body }),
      invalidatesTags,
    }),
    removeExpense: build.mutation({
      query: id => ({ url: `/expenses/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    closeDay: build.mutation({
      query: body => ({ url: '/day-closes', method: 'POST', body }),
      invalidatesTags,
    }),
  }),
});
