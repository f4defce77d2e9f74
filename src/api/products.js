import { api, askForFirst, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const withStock = { providesTags: ['product', 'stock'] };

/** A thunk that gives the product with `{barcode, branchId}`, if there is one. */
export const findByBarcode = params => askForFirst({ url: '/products', params });

export const {
  useProductsInfiniteQuery,
  useProductQuery,
  useProductCategoriesQuery,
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
