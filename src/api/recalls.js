import { api, pagedQuery } from './api';
import { asFirstPage, listWithFirst } from './listWithFirst';

const tags = ['recall', 'stock'];

const answersIn = ({ id, productId, batchNo, trace, walkIns, customers }) => [
  ['lotTrace', { productId, batchNo }, trace],
  ['recallWalkIns', id, asFirstPage(walkIns)],
  ['recallCustomers', id, asFirstPage(customers)],
];

export const {
  useRecallsInfiniteQuery,
  useRecallCustomersInfiniteQuery,
  useRecallWalkInsInfiniteQuery,
  useMarkReachedMutation,
  useLotTraceQuery,
  useRecallLotMutation,
  useLiftRecallMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    recalls: listWithFirst(build, '/recalls', answersIn, { providesTags: ['recall'] }),
    recallCustomers: pagedQuery(build, id => ({ url: `/recalls/${id}/customers` }), {
      providesTags: ['recall'],
    }),
    recallWalkIns: pagedQuery(build, id => ({ url: `/recalls/${id}/patients` }), {
      providesTags: ['recall', 'patient'],
    }),
    markReached: build.mutation({
      query: ({ recallId, patientId, ...body }) => ({
        url: `/recalls/${recallId}/patients/${patientId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['recall'],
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
