import { api, ask, askForFirst, pagedQuery } from './api';

const provides = { providesTags: ['insurer'] };

/** A write to the path that `urlOf` makes of the argument's `id`. */
const writing = (method, urlOf, ...invalidatesTags) => ({
  query: ({ id, ...body }) => ({ url: urlOf(id), method, body }),
  invalidatesTags,
});

const creating = (url, ...tags) => ({
  query: body => ({ url, method: 'POST', body }),
  invalidatesTags: ['insurer', ...tags],
});

const coverOf = patientId => `/patients/${patientId}/cover`;

export const findInsurerTwins = params => ask({ url: '/insurers', params });

export const findClaimNumbered = number => askForFirst({ url: '/claims', params: { number } });

export const findReceipt = params => askForFirst({ url: '/sales', params });

export const {
  useInsurersInfiniteQuery,
  useInsurerQuery,
  useAddInsurerMutation,
  useChangeInsurerMutation,
  useCoverQuery,
  useSetCoverMutation,
  useRemoveCoverMutation,
  useUnclaimedQuery,
  useClaimsInfiniteQuery,
  useClaimQuery,
  useMakeClaimMutation,
  useAnswerClaimMutation,
  useCancelClaimMutation,
  useMoveShareMutation,
  useTakeInsurerPaymentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    insurers: pagedQuery(build, '/insurers', provides),
    insurer: build.query({ query: id => `/insurers/${id}`, ...provides }),
    addInsurer: build.mutation(creating('/insurers')),
    changeInsurer: build.mutation(writing('PATCH', id => `/insurers/${id}`, 'insurer')),
    cover: build.query({ query: coverOf, providesTags: ['patient', 'insurer'] }),
    setCover: build.mutation(writing('PUT', coverOf, 'patient')),
    removeCover: build.mutation({
      query: patientId => ({ url: coverOf(patientId), method: 'DELETE' }),
      invalidatesTags: ['patient'],
    }),
    unclaimed: build.query({ query: params => ({ url: '/unclaimed-sales', params }), ...provides }),
    claims: pagedQuery(build, '/claims', provides),
    claim: build.query({ query: id => `/claims/${id}`, providesTags: ['insurer', 'patient'] }),
    makeClaim: build.mutation(creating('/claims')),
    answerClaim: build.mutation({
      query: ({ claimId, ...body }) => ({
        url: `/claims/${claimId}/answers`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['insurer', 'patient'],
    }),
    cancelClaim: build.mutation(
      writing('POST', id => `/claims/${id}/cancel`, 'insurer', 'patient'),
    ),
    moveShare: build.mutation({
      query: ({ saleId, ...body }) => ({
        url: `/sales/${saleId}/insurer-moves`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['insurer', 'sale'],
    }),
    takeInsurerPayment: build.mutation(creating('/insurer-payments', 'finance')),
  }),
});
