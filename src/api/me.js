import { api } from './api';
import { keptOffline } from './offlineCache';

export const { useMeQuery, useUpdateProfileMutation } = api.injectEndpoints({
  endpoints: build => ({
    me: build.query({ query: () => '/me', providesTags: ['me'], ...keptOffline() }),
    updateProfile: build.mutation({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      // The zone and the pharmacy decide what a day holds and which programs show.
      invalidatesTags: ['me', 'medicine', 'measurement', 'enrollment'],
    }),
  }),
});
