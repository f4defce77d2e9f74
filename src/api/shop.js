import { api, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const providesTags = ['product', 'notice'];

// Prescription medicines are listed only for a search or a category.
const productsRequest = search => ({
  url: '/products',
  params: search.q || search.category ? search : { ...search, rxRequired: false },
});

export const shopApi = api.injectEndpoints({
  endpoints: build => ({
    shopProducts: pagedQuery(build, productsRequest, {
      providesTags,
      ...keptOffline(({ q }) => !q),
    }),
    shopFront: build.query({
      query: branchId => ({ url: '/shop-front', params: { branchId } }),
      providesTags,
      ...keptOffline(),
    }),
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

/** A thunk that asks at once for all that a shop first shows. It passes over stored copies, which may be days old. */
export const prefetchShop = branchId => dispatch => {
  const options = { subscribe: false, forceRefetch: true };
  dispatch(api.endpoints.pharmacy.initiate(branchId, options));
  dispatch(api.endpoints.shopProducts.initiate({ branchId }, options));
  dispatch(api.endpoints.productCategories.initiate(branchId, options));
  dispatch(api.endpoints.shopFront.initiate(branchId, options));
  dispatch(api.endpoints.medicines.initiate(undefined, options));
  dispatch(api.endpoints.refills.initiate(undefined, options));
  dispatch(api.endpoints.myPrescriptions.initiate(undefined, options));
};

export const { useShopProductsInfiniteQuery, useShopProductsByIdQuery, useShopFrontQuery } =
  shopApi;
