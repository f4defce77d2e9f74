import { api, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const providesTags = ['pharmacy'];

export const { usePharmaciesInfiniteQuery, usePharmacyQuery } = api.injectEndpoints({
  endpoints: build => ({
    pharmacies: pagedQuery(build, '/pharmacies', { providesTags }),
    pharmacy: build.query({ query: id => `/pharmacies/${id}`, providesTags, ...keptOffline() }),
  }),
});
