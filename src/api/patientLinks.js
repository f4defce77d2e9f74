import { api, SAVES_NOTHING } from './api';

const invalidatesTags = ['patient', 'order', 'notice', 'recall'];

export const {
  useOwnLinksQuery,
  useMakeLinkCodeMutation,
  useEndOwnLinkMutation,
  useLinkPatientMutation,
  useUnlinkPatientMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownLinks: build.query({ query: () => '/me/patient-links', providesTags: ['patient'] }),
    // A code that never arrived is harmless, and the next one replaces it.
    makeLinkCode: build.mutation({
      query: () => ({ url: '/me/link-codes', method: 'POST' }),
      ...SAVES_NOTHING,
    }),
    endOwnLink: build.mutation({
      query: id => ({ url: `/me/patient-links/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    linkPatient: build.mutation({
      query: ({ id, ...body }) => ({ url: `/patients/${id}/link`, method: 'POST', body }),
      invalidatesTags,
    }),
    unlinkPatient: build.mutation({
      query: id => ({ url: `/patients/${id}/link`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});
