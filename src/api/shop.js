import { api, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const providesTags = ['product', 'notice'];

export const shopApi = api.injectEndpoints({
  endpoints: build => ({
    shopProducts: pagedQuery(build, '/products', { providesTags, ...keptOffline(({ q }) => !q) }),
    /** Those of `ids` that the branch still sells, at today's price. */
    shopProductsById: build.query({
      query: ({ branchId, ids }) => ({
        url: '/products',
        params: { branchId, ids: ids.join(), limit: ids.length },
      }),
      transformResponse: ({ items }) =>
        Object.fromEntries(items.map(product => [product.id, product])),
      providesTags,
    }),
  }),
});

export const { useShopProductsInfiniteQuery, useShopProductsByIdQuery } = shopApi;
