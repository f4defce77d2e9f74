import { api, pagedQuery } from './api';

const tags = ['recall', 'stock'];

export const {
  useRecallsInfiniteQuery,
  useRecallCustomersInfiniteQuery,
  useLotTraceQuery,
  useRecallLotMutation,
  useLiftRecallMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    recalls: pagedQuery(build, '/recalls', { providesTags: ['recall'] }),
    recallCustomers: pagedQuery(build, id => ({ url: `/recalls/${id}/customers` }), {
      providesTags: ['recall'],
    }),
    lotTrace: build.query({
      query: params => ({ url: '/lot-traces', params }),
      providesTags: tags,
    }),
    recallLot: build.mutation({
      query: body => ({ url: '/recalls', method: 'POST', body }),
      invalidatesTags: tags,
    }),
    liftRecall: build.mutation({
      query: ({ id, ...body }) => ({ url: `/recalls/${id}/lift`, method: 'POST', body }),
      invalidatesTags: tags,
    }),
  }),
});
