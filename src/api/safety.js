import { api, ask, pagedQuery, SAVES_NOTHING } from './api';

const provides = { providesTags: ['product'] };

const writing = request => ({ query: request, invalidatesTags: ['product'] });

const checking = url => ({
  query: body => ({ url, method: 'POST', body }),
  providesTags: ['patient', 'order', 'sale', 'product'],
  keepUnusedDataFor: 0,
  ...SAVES_NOTHING,
});

const substancesOf = productId => `/products/${productId}/substances`;

export const checkBag = params => ask({ url: '/bag-checks', params });

export const {
  useSafetyChecksQuery,
  useCartCheckQuery,
  useNewAlertsQuery,
  useAnswerNewAlertsMutation,
  useSubstancesQuery,
  useProductSubstancesQuery,
  useCorrectSubstancesMutation,
  useForgetCorrectionMutation,
  useOwnPairsInfiniteQuery,
  useAddOwnPairMutation,
  useRemoveOwnPairMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    safetyChecks: build.query(checking('/safety-checks')),
    cartCheck: build.query(checking('/cart-checks')),
    newAlerts: build.query({
      query: orderId => `/orders/${orderId}/new-alerts`,
      transformResponse: ({ items }) => items,
      providesTags: ['patient', 'order', 'sale', 'product'],
      // Just long enough for those that came with a list to be drawn.
      keepUnusedDataFor: 2,
    }),
    answerNewAlerts: build.mutation({
      query: ({ orderId, ...body }) => ({
        url: `/orders/${orderId}/overrides`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['order'],
    }),
    substances: build.query({ query: () => '/substances' }),
    productSubstances: build.query({ query: substancesOf, ...provides }),
    correctSubstances: build.mutation(
      writing(({ id, ...body }) => ({ url: substancesOf(id), method: 'PUT', body })),
    ),
    forgetCorrection: build.mutation(writing(id => ({ url: substancesOf(id), method: 'DELETE' }))),
    ownPairs: pagedQuery(build, '/own-pairs', provides),
    addOwnPair: build.mutation(writing(body => ({ url: '/own-pairs', method: 'POST', body }))),
    removeOwnPair: build.mutation(writing(id => ({ url: `/own-pairs/${id}`, method: 'DELETE' }))),
  }),
});
