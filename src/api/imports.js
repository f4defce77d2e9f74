import { api, pagedQuery, SAVES_NOTHING } from './api';
import { sendSheet } from './sendSheet';

const tags = ['productImport'];

export const {
  usePreviewImportMutation,
  useReviewImportMutation,
  useConfirmImportMutation,
  useUndoProductImportMutation,
  useRecentImportsInfiniteQuery,
  useProductImportQuery,
  useImportRowsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation({
      query: sheet => sendSheet('/product-imports/preview', sheet),
      ...SAVES_NOTHING,
    }),
    reviewImport: build.mutation({
      query: sheet => sendSheet('/product-imports', { ...sheet, review: true }),
      invalidatesTags: tags,
    }),
    confirmImport: build.mutation({
      query: id => ({ url: `/product-imports/${id}/confirm`, method: 'POST' }),
      invalidatesTags: tags,
    }),
    undoProductImport: build.mutation({
      query: id => ({ url: `/product-imports/${id}/undo`, method: 'POST' }),
      invalidatesTags: tags,
    }),
    // An import that ends announces a change of products.
    recentImports: pagedQuery(build, '/product-imports', { providesTags: [...tags, 'product'] }),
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
