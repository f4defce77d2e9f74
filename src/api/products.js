import { LIMITS } from '@ambervial/domain/limits';
import { api, askForFirst, CONFIRMS_ITSELF, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const withStock = { providesTags: ['product', 'stock'] };

/** A thunk that gives the product with `{barcode, branchId}`, if there is one. */
export const findByBarcode = params => askForFirst({ url: '/products', params });

/** The argument of `productsById` for the products on some lines. */
export const productIdsIn = lines => [...new Set(lines.map(line => line.productId))];

export const {
  useProductsInfiniteQuery,
  useProductQuery,
  useProductsByIdQuery,
  useProductCategoriesQuery,
  useAddProductMutation,
  useChangeProductMutation,
  useProductPhotoQuery,
  useSetProductPhotoMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    products: pagedQuery(build, '/products', withStock),
    product: build.query({
      query: ({ id, branchId }) => ({ url: `/products/${id}`, params: { branchId } }),
      ...withStock,
    }),
    productsById: build.query({
      queryFn: async (ids, _api, _options, baseQuery) => {
        const products = [];
        for (let start = 0; start < ids.length; start += LIMITS.pageSize) {
          const params = {
            ids: ids.slice(start, start + LIMITS.pageSize).join(),
            limit: LIMITS.pageSize,
          };
          const { data, error } = await baseQuery({ url: '/products', params });
          if (error) {
            return { error };
          }
          products.push(...data.items);
        }
        return { data: products };
      },
      providesTags: ['product'],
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
    productPhoto: build.query({
      query: ({ id, photoId }) => ({
        url: `/products/${id}/photo`,
        download: `product-${photoId}.jpg`,
      }),
    }),
    /** Without a `file`, removes the photo. */
    setProductPhoto: build.mutation({
      query: ({ id, file }) => ({
        url: `/products/${id}/photo`,
        ...(file ? { method: 'PUT', upload: { field: 'image', file } } : { method: 'DELETE' }),
      }),
      invalidatesTags: ['product'],
      ...CONFIRMS_ITSELF,
    }),
    changeProduct: build.mutation({
      query: ({ id, ...body }) => ({ url: `/products/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['product'],
    }),
  }),
});
