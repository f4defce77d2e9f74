import { MINUTE_MS } from '@ambervial/domain/time';
import { api, pagedQuery, SAVES_NOTHING } from './api';
import { TIMEOUT_MS } from './client';

// The server is silent while it reads a file, which may take it a minute.
const READING_TIMEOUT_MS = MINUTE_MS + TIMEOUT_MS;

const tags = ['productImport'];

const sendFile = (url, upload) => ({ url, method: 'POST', upload: { field: 'file', ...upload } });

export const {
  usePreviewImportMutation,
  useStartImportMutation,
  useRecentImportsQuery,
  useProductImportQuery,
  useImportRefusalsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation({
      query: file =>
        sendFile('/product-imports/preview', { file, idleTimeoutMs: READING_TIMEOUT_MS }),
      ...SAVES_NOTHING,
    }),
    startImport: build.mutation({
      query: ({ file, columns, defaults, ...ids }) =>
        sendFile('/product-imports', {
          file,
          fields: { ...ids, columns: JSON.stringify(columns), defaults: JSON.stringify(defaults) },
        }),
      invalidatesTags: tags,
    }),
    // An import that ends announces a change of products.
    recentImports: build.query({
      query: () => '/product-imports?limit=5',
      providesTags: [...tags, 'product'],
    }),
    productImport: build.query({
      query: id => `/product-imports/${id}`,
      providesTags: ['product'],
    }),
    importRefusals: pagedQuery(build, id => ({ url: `/product-imports/${id}/refusals` })),
  }),
});
