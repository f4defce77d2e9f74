import { api, pagedQuery } from './api';
import { BULK } from './client';

const withCosts = { providesTags: ['product', 'stock'] };

export const {
  useBelowCostInfiniteQuery,
  useProductCostQuery,
  useRecentRepricingsQuery,
  useRepricedProductsQuery,
  useRepricingQuery,
  useRepricingLinesInfiniteQuery,
  usePreviewRepricingMutation,
  useApplyRepricingMutation,
  useUndoRepricingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    belowCost: pagedQuery(build, '/products-below-cost', withCosts),
    productCost: build.query({ query: id => `/products/${id}/cost`, ...withCosts }),
    recentRepricings: build.query({
      query: () => ({ url: '/repricings', params: { limit: 10 } }),
      providesTags: ['product'],
    }),
    repricedProducts: build.query({
      query: params => ({ url: '/repriced-products', params }),
      providesTags: ['product'],
    }),
    repricing: build.query({ query: id => `/repricings/${id}`, providesTags: ['product'] }),
    repricingLines: pagedQuery(build, id => ({ url: `/repricings/${id}/lines` })),
    previewRepricing: build.mutation({
      query: body => ({ url: '/repricings', method: 'POST', body, ...BULK }),
    }),
    applyRepricing: build.mutation({
      query: id => ({ url: `/repricings/${id}/apply`, method: 'POST', ...BULK }),
      invalidatesTags: ['product'],
    }),
    undoRepricing: build.mutation({
      query: id => ({ url: `/repricings/${id}/undo`, method: 'POST', ...BULK }),
      invalidatesTags: ['product'],
    }),
  }),
});
