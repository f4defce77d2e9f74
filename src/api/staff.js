import { api, pagedQuery } from './api';

const providesTags = ['staff'];
const invalidatesTags = ['staff', 'me', 'audit'];

export const {
  useMembershipsInfiniteQuery,
  useChangeMembershipMutation,
  useInvitesInfiniteQuery,
  useSendInviteMutation,
  useWithdrawInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    memberships: pagedQuery(build, '/memberships', { providesTags }),
    changeMembership: build.mutation({
      query: ({ id, ...body }) => ({ url: `/memberships/${id}`, method: 'PATCH', body }),
      invalidatesTags,
    }),
    invites: pagedQuery(build, '/invites', { providesTags }),
    sendInvite: build.mutation({
      query: body => ({ url: '/invites', method: 'POST', body }),
      invalidatesTags,
    }),
    withdrawInvite: build.mutation({
      query: id => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});
