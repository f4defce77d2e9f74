import { LIMITS } from '@ambervial/domain/limits';
import { api, pagedQuery } from './api';
import { BULK } from './client';
import { asFirstPage, listWithFirst } from './listWithFirst';

const providesTags = ['stock', 'product'];
const invalidatesTags = ['stock'];

const onBatch = path => ({
  query: ({ batchId, ...body }) => ({
    url: `/stock-batches/${batchId}/${path}`,
    method: 'POST',
    body,
  }),
  invalidatesTags,
});

const answersIn = ({ level, batches, moves, substances }, { branchId }) => {
  const shelf = { branchId, productId: level.id };
  return [
    ['stockLevel', shelf, level],
    ['batchesOnHand', shelf, batches.items],
    ['stockMoves', shelf, asFirstPage(moves)],
    ['productSubstances', level.id, substances],
  ];
};

export const {
  useStockLevelsInfiniteQuery,
  useStockLevelQuery,
  useLazyStockLevelQuery,
  useStockCountsQuery,
  useBatchesOnHandQuery,
  useBatchesInfiniteQuery,
  useStockMovesInfiniteQuery,
  useExpiredStockQuery,
  useChangeReorderLevelMutation,
  useBookOpeningStockMutation,
  useCorrectBatchMutation,
  useAdjustBatchMutation,
  useQuarantineBatchMutation,
  useReleaseBatchMutation,
  useWriteOffExpiredMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    stockLevels: listWithFirst(build, '/stock-levels', answersIn, { providesTags }),
    stockLevel: build.query({
      query: ({ productId, ...params }) => ({ url: `/stock-levels/${productId}`, params }),
      providesTags,
    }),
    stockCounts: build.query({
      query: params => ({ url: '/stock-levels/counts', params }),
      providesTags,
    }),
    batchesOnHand: build.query({
      query: params => ({
        url: '/stock-batches',
        params: { ...params, inStock: true, limit: LIMITS.pageSize },
      }),
      transformResponse: page => page.items,
      providesTags,
    }),
    batches: pagedQuery(build, '/stock-batches', { providesTags }),
    stockMoves: pagedQuery(build, '/stock-moves', { providesTags }),
    expiredStock: build.query({
      query: params => ({ url: '/expired-batches/total', params }),
      providesTags,
    }),
    changeReorderLevel: build.mutation({
      query: ({ productId, ...body }) => ({
        url: `/stock-levels/${productId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags,
    }),
    bookOpeningStock: build.mutation({
      query: body => ({ url: '/stock-batches', method: 'POST', body }),
      invalidatesTags,
    }),
    correctBatch: build.mutation({
      query: ({ id, ...body }) => ({ url: `/stock-batches/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['stock', 'delivery', 'order', 'transfer'],
    }),
    adjustBatch: build.mutation(onBatch('adjustments')),
    quarantineBatch: build.mutation(onBatch('quarantines')),
    releaseBatch: build.mutation(onBatch('releases')),
    writeOffExpired: build.mutation({
      query: body => ({ url: '/expired-batches/write-off', method: 'POST', body, ...BULK }),
      invalidatesTags,
    }),
  }),
});
