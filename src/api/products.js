import { api, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const withStock = { providesTags: ['product', 'stock'] };

export const {
  useProductsInfiniteQuery,
  useProductQuery,
  useProductCategoriesQuery,
  useProductByBarcodeMutation,
  useAddProductMutation,
  useChangeProductMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    products: pagedQuery(build, '/products', withStock),
    product: build.query({
      query: ({ id, branchId }) => ({ url: `/products/${id}`, params: { branchId } }),
      ...withStock,
    }),
    productCategories: build.query({
      query: branchId => ({ url: '/product-categories', params: { branchId } }),
      transformResponse: ({ items }) => items.map(category => category.name),
      providesTags: ['product'],
      ...keptOffline(Boolean),
    }),
    /** Gives the product with `{barcode, branchId}`, or null. A mutation, so that no scan is answered from the cache. */
    productByBarcode: build.mutation({
      query: params => ({ url: '/products', params }),
      transformResponse: ({ items }) => items[0] ?? null,
    }),
    addProduct: build.mutation({
      query: body => ({ url: '/products', method: 'POST', body }),
      invalidatesTags: ['product'],
    }),
    changeProduct: build.mutation({
      query: ({ id, ...body }) => ({ url: `/products/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['product'],
    }),
  }),
});
