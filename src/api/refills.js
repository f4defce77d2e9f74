import { api } from './api';

const asList = { transformResponse: ({ items }) => items, providesTags: ['order', 'medicine'] };

const supplyAnswer = (build, verb) =>
  build.mutation({
    query: ({ id, ...body }) => ({ url: `/supplies/${id}/${verb}`, method: 'POST', body }),
    invalidatesTags: ['medicine'],
  });

export const {
  useRefillsQuery,
  useSuppliesQuery,
  useAddSupplyMutation,
  useUndoSupplyMutation,
  useDismissSupplyMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    refills: build.query({ query: () => '/refills', ...asList }),
    supplies: build.query({
      query: orderId => ({ url: '/supplies', params: { orderId } }),
      ...asList,
    }),
    addSupply: supplyAnswer(build, 'add'),
    undoSupply: supplyAnswer(build, 'undo'),
    dismissSupply: supplyAnswer(build, 'dismiss'),
  }),
});
