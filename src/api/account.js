import { api, pagedQuery, SAVES_NOTHING } from './api';

const send = (method, url) => body => ({ url, method, body });

export const {
  useChangePasswordMutation,
  useSetPinMutation,
  useUnlockMutation,
  useMyDevicesInfiniteQuery,
  useSignOutDeviceMutation,
  useRequestDeletionMutation,
  useAcceptInviteMutation,
  useAcceptInviteCodeMutation,
  useDeclineInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation({
      query: send('PUT', '/me/password'),
      invalidatesTags: ['session'],
    }),
    setPin: build.mutation({ query: send('PUT', '/me/pin'), invalidatesTags: ['me', 'staff'] }),
    unlock: build.mutation({ query: send('POST', '/me/unlock'), ...SAVES_NOTHING }),
    myDevices: pagedQuery(build, '/me/sessions', { providesTags: ['session'] }),
    signOutDevice: build.mutation({
      query: id => ({ url: `/me/sessions/${id}`, method: 'DELETE' }),
      invalidatesTags: ['session'],
    }),
    requestDeletion: build.mutation({ query: send('POST', '/me/deletion-request') }),
    acceptInvite: build.mutation({
      query: id => ({ url: `/me/invites/${id}/accept`, method: 'POST' }),
    }),
    acceptInviteCode: build.mutation({ query: send('POST', '/me/invites/accept') }),
    declineInvite: build.mutation({
      query: id => ({ url: `/me/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['me'],
    }),
  }),
});
