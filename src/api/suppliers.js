import { api, pagedQuery } from './api';

const tags = ['supplier'];

export const {
  useSuppliersInfiniteQuery,
  useSupplierQuery,
  useAddSupplierMutation,
  useChangeSupplierMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    suppliers: pagedQuery(build, '/suppliers', { providesTags: tags }),
    supplier: build.query({ query: id => `/suppliers/${id}`, providesTags: tags }),
    addSupplier: build.mutation({
      query: body => ({ url: '/suppliers', method: 'POST', body }),
      invalidatesTags: tags,
    }),
    changeSupplier: build.mutation({
      query: ({ id, ...body }) => ({ url: `/suppliers/${id}`, method: 'PATCH', body }),
      invalidatesTags: tags,
    }),
  }),
});
