import { api, pagedQuery } from './api';
import { answersAboutDelivery } from './deliveries';
import { listWithFirst } from './listWithFirst';

const tags = ['purchaseOrder'];
const providesTags = [...tags, 'supplier'];

const answersIn = first => [
  ['purchaseOrder', first.order.id, first.order],
  ...(first.delivery ? answersAboutDelivery(first) : []),
];

export const {
  usePurchaseOrdersInfiniteQuery,
  usePurchaseOrderQuery,
  useSuggestedOrdersInfiniteQuery,
  useDraftPurchaseOrderMutation,
  useChangePurchaseOrderMutation,
  useAdvancePurchaseOrderMutation,
  useDraftSuggestionsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    purchaseOrders: listWithFirst(build, '/purchase-orders', answersIn, { providesTags }),
    purchaseOrder: build.query({ query: id => `/purchase-orders/${id}`, providesTags }),
    suggestedOrders: pagedQuery(build, '/suggested-orders', { providesTags }),
    draftPurchaseOrder: build.mutation({
      query: body => ({ url: '/purchase-orders', method: 'POST', body }),
      invalidatesTags: tags,
    }),
    changePurchaseOrder: build.mutation({
      query: ({ id, ...body }) => ({ url: `/purchase-orders/${id}`, method: 'PATCH', body }),
      invalidatesTags: tags,
    }),
    advancePurchaseOrder: build.mutation({
      query: ({ id, step, ...body }) => ({
        url: `/purchase-orders/${id}/${step}`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
    draftSuggestions: build.mutation({
      query: body => ({ url: '/suggested-orders/drafts', method: 'POST', body }),
      invalidatesTags: tags,
    }),
  }),
});
