import { LIMITS } from '@ambervial/domain/limits';
import { letScreenDraw } from '../utils/inSlices';
import { api, ask, CONFIRMS_ITSELF, SAVES_NOTHING } from './api';
import { listWithFirst } from './listWithFirst';

const invalidatesTags = ['sale', 'stock', 'finance', 'order'];

export const checkPack = params => ask({ url: '/pack-checks', params });

export const findSalesNumbered = receiptNo =>
  ask({ url: '/sales', params: { receiptNo, limit: LIMITS.pageSize } });

export const findReferenceUses = prescriptionRef =>
  ask({ url: '/reference-uses', params: { prescriptionRef } });

export const {
  useSalesInfiniteQuery,
  useSaleQuery,
  useBatchesToSellQuery,
  useStockElsewhereQuery,
  useApproversQuery,
  useCheckApprovalMutation,
  useMakeSaleMutation,
  useRefundSaleMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sales: listWithFirst(build, '/sales', sale => [['sale', sale.id, sale]], {
      providesTags: ['sale'],
    }),
    sale: build.query({ query: id => `/sales/${id}`, providesTags: ['sale', 'patient'] }),
    batchesToSell: build.query({
      query: params => ({ url: '/stock-batches', params: { ...params, inStock: true } }),
      transformResponse: ({ items }) => items,
      providesTags: ['stock', 'recall', 'order'],
    }),
    stockElsewhere: build.query({
      query: ({ productId, ...params }) => ({
        url: `/products/${productId}/other-branches`,
        params,
      }),
      transformResponse: ({ items }) => items,
      providesTags: ['stock'],
    }),
    approvers: build.query({
      query: branchId => ({ url: '/approvers', params: { branchId } }),
      transformResponse: ({ items }) => items,
      providesTags: ['staff'],
    }),
    checkApproval: build.mutation({
      query: body => ({ url: '/approval-checks', method: 'POST', body }),
      ...SAVES_NOTHING,
    }),
    makeSale: build.mutation({
      query: body => ({ url: '/sales', method: 'POST', body }),
      // The change that is due shows first, since a refresh draws every open section again.
      onQueryStarted: async (_sale, { dispatch, queryFulfilled }) => {
        await Promise.allSettled([queryFulfilled]);
        await letScreenDraw();
        dispatch(api.util.invalidateTags(invalidatesTags));
      },
      ...CONFIRMS_ITSELF,
    }),
    refundSale: build.mutation({
      query: ({ saleId, ...body }) => ({ url: `/sales/${saleId}/refunds`, method: 'POST', body }),
      invalidatesTags,
    }),
  }),
});
