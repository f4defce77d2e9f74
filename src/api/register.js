import { api, pagedQuery } from './api';

export const REGISTER_PATH = '/controlled-register';

const providesTags = ['stock', 'product'];

const postTo = path => ({
  query: body => ({ url: `${REGISTER_PATH}/${path}`, method: 'POST', body }),
  invalidatesTags: ['stock'],
});

export const {
  useRegistersInfiniteQuery,
  useRegisterEntriesInfiniteQuery,
  useWitnessesQuery,
  useCheckBalanceMutation,
  useDestroyUnitsMutation,
  useCorrectEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    registers: pagedQuery(build, `${REGISTER_PATH}/products`, { providesTags }),
    registerEntries: pagedQuery(build, REGISTER_PATH, { providesTags }),
    witnesses: build.query({
      query: branchId => ({ url: `${REGISTER_PATH}/witnesses`, params: { branchId } }),
      transformResponse: page => page.items.filter(colleague => colleague.hasPin),
      providesTags: ['staff'],
    }),
    checkBalance: build.mutation(postTo('checks')),
    destroyUnits: build.mutation(postTo('destructions')),
    correctEntry: build.mutation({
      query: ({ entryId, ...body }) => ({
        url: `${REGISTER_PATH}/${entryId}/corrections`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['stock', 'sale', 'finance', 'patient'],
    }),
  }),
});
