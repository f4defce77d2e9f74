import { api, pagedQuery, SAVES_NOTHING } from './api';

const tags = ['message'];

export const {
  useThreadsInfiniteQuery,
  useOrderThreadQuery,
  useUnreadMessagesQuery,
  useMessagesInfiniteQuery,
  useColleaguesQuery,
  useStartThreadMutation,
  usePostMessageMutation,
  useMarkThreadReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    threads: pagedQuery(build, '/threads', { providesTags: tags }),
    // An order has one thread, which the first call makes and every later one finds.
    orderThread: build.query({
      query: orderId => ({ url: '/threads', method: 'POST', body: { orderId } }),
      ...SAVES_NOTHING,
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
