import { api, pagedQuery, SAVES_NOTHING } from './api';
import { BULK } from './client';
import { sendSheet } from './sendSheet';

const tags = ['measurement'];

export const {
  usePreviewReadingsMutation,
  useImportReadingsMutation,
  useReadingImportsInfiniteQuery,
  useUndoReadingImportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    previewReadings: build.mutation({
      query: sheet => sendSheet('/measurement-imports/preview', sheet),
      ...SAVES_NOTHING,
    }),
    importReadings: build.mutation({
      query: sheet => sendSheet('/measurement-imports', sheet),
      invalidatesTags: tags,
    }),
    readingImports: pagedQuery(build, '/measurement-imports', { providesTags: tags }),
    undoReadingImport: build.mutation({
      query: id => ({ url: `/measurement-imports/${id}`, method: 'DELETE', ...BULK }),
      invalidatesTags: tags,
    }),
  }),
});
