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

/** A thunk that asks for a pharmacy's first products, so that they need not wait until the pharmacy itself has arrived. */
export const prefetchShop = branchId => dispatch => {
  dispatch(api.endpoints.shopProducts.initiate({ branchId }, { subscribe: false }));
  dispatch(api.endpoints.productCategories.initiate(branchId, { subscribe: false }));
};

export const { useShopProductsInfiniteQuery, useShopProductsByIdQuery } = shopApi;
