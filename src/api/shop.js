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

/** Customers get no events about prices, stock or a pharmacy's settings, so the shop asks again when it matters. */
export const refreshShop = () => api.util.invalidateTags(['product', 'pharmacy']);

export const { useShopProductsInfiniteQuery, useShopProductsByIdQuery } = shopApi;
