import { api, pagedQuery } from './api';

const provides = { providesTags: ['supplier'] };

const creating = (url, ...tags) => ({
  query: body => ({ url, method: 'POST', body }),
  invalidatesTags: ['supplier', ...tags],
});

const cancelling = (url, tag) => ({
  query: ({ id, ...body }) => ({ url: `${url}/${id}/cancel`, method: 'POST', body }),
  invalidatesTags: ['supplier', tag],
});

export const {
  useSuppliersInfiniteQuery,
  useSupplierQuery,
  useLazySupplierQuery,
  useOpenInvoicesInfiniteQuery,
  useSuppliedProductsInfiniteQuery,
  useReturnableBatchesQuery,
  useSupplierReturnQuery,
  useAddSupplierMutation,
  useChangeSupplierMutation,
  useReturnGoodsMutation,
  useCancelSupplierReturnMutation,
  usePaySupplierMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    suppliers: pagedQuery(build, '/suppliers', provides),
    supplier: build.query({ query: id => `/suppliers/${id}`, ...provides }),
    openInvoices: pagedQuery(build, '/supplier-invoices', provides),
    suppliedProducts: pagedQuery(build, id => ({ url: `/suppliers/${id}/products` }), provides),
    returnableBatches: build.query({
      query: params => ({ url: '/returnable-batches', params }),
      providesTags: ['stock'],
    }),
    supplierReturn: build.query({ query: id => `/supplier-returns/${id}`, ...provides }),
    addSupplier: build.mutation(creating('/suppliers')),
    changeSupplier: build.mutation({
      query: ({ id, ...body }) => ({ url: `/suppliers/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['supplier'],
    }),
    returnGoods: build.mutation(creating('/supplier-returns', 'stock')),
    cancelSupplierReturn: build.mutation(cancelling('/supplier-returns', 'stock')),
    paySupplier: build.mutation(creating('/supplier-payments', 'finance')),
  }),
});
