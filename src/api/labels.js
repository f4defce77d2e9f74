import { api } from './api';

export const { useChangeLabelSizeMutation } = api.injectEndpoints({
  endpoints: build => ({
    changeLabelSize: build.mutation({
      query: ({ branchId, ...body }) => ({
        url: `/branches/${branchId}/label-size`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['me'],
    }),
  }),
});
