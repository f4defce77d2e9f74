import { MINUTE_MS } from '@ambervial/domain/time';
import { api, pagedQuery, SAVES_NOTHING } from './api';
import { TIMEOUT_MS } from './client';

// The server is silent while it reads a file, which may take it a minute.
const READING_TIMEOUT_MS = MINUTE_MS + TIMEOUT_MS;

const tags = ['productImport'];

const sendFile = (url, upload) => ({ url, method: 'POST', upload: { field: 'file', ...upload } });

export const {
  usePreviewImportMutation,
  useReviewImportMutation,
  useConfirmImportMutation,
  useRecentImportsQuery,
  useProductImportQuery,
  useImportRowsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation({
      query: ({ file, hasHeader = '' }) =>
        sendFile('/product-imports/preview', {
          file,
          fields: { hasHeader: String(hasHeader) },
          idleTimeoutMs: READING_TIMEOUT_MS,
        }),
      ...SAVES_NOTHING,
    }),
    reviewImport: build.mutation({
      query: ({ file, hasHeader, columns, defaults, ...ids }) =>
        sendFile('/product-imports', {
          file,
          fields: {
            ...ids,
            review: 'true',
            hasHeader: String(hasHeader),
            columns: JSON.stringify(columns),
            defaults: JSON.stringify(defaults),
          },
        }),
      invalidatesTags: tags,
    }),
    confirmImport: build.mutation({
      query: id => ({ url: `/product-imports/${id}/confirm`, method: 'POST' }),
      invalidatesTags: tags,
    }),
    // An import that ends announces a change of products.
    recentImports: build.query({
      query: () => '/product-imports?limit=5',
      providesTags: [...tags, 'product'],
    }),
    productImport: build.query({
      query: id => `/product-imports/${id}`,
      providesTags: [...tags, 'product'],
    }),
    // The import's `status` is part of the argument, so that a review's rows are not shown as its result.
    importRows: pagedQuery(build, ({ id, kind }) =>
      kind === 'refused'
        ? { url: `/product-imports/${id}/refusals` }
        : { url: `/product-imports/${id}/rows`, params: { kind } },
    ),
  }),
});
