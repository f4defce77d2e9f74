import { api, pagedQuery, SAVES_NOTHING } from './api';

const tags = ['message'];

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useCustomerThreadQuery,
  usePharmacyContactsQuery,
  useUnreadMessagesQuery,
  useMessagesInfiniteQuery,
  useColleaguesQuery,
  useStartThreadMutation,
  usePostMessageMutation,
  useMarkThreadReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    threads: pagedQuery(build, '/threads', { providesTags: tags }),
    thread: build.query({ query: id => `/threads/${id}`, providesTags: [...tags, 'pharmacy'] }),
    // An order has one thread, as has a patient with a branch. The first call makes it, and later ones find it.
    customerThread: build.query({
      query: body => ({ url: '/threads', method: 'POST', body }),
      ...SAVES_NOTHING,
    }),
    pharmacyContacts: build.query({
      query: () => '/me/pharmacy-contacts',
      transformResponse: ({ items }) => items,
      providesTags: [...tags, 'patient', 'pharmacy', 'me'],
    }),
    unreadMessages: build.query({ query: () => '/threads/unread', providesTags: tags }),
    messages: pagedQuery(build, threadId => ({ url: `/threads/${threadId}/messages` }), {
      providesTags: tags,
    }),
    colleagues: build.query({ query: () => '/colleagues', providesTags: ['staff'] }),
    startThread: build.mutation({
      query: body => ({ url: '/threads', method: 'POST', body }),
      invalidatesTags: tags,
    }),
    postMessage: build.mutation({
      query: ({ threadId, ...body }) => ({
        url: `/threads/${threadId}/messages`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
    markThreadRead: build.mutation({
      query: ({ threadId, ...body }) => ({
        url: `/threads/${threadId}/read`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
  }),
});
