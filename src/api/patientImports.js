import { api, pagedQuery, SAVES_NOTHING } from './api';
import { BULK } from './client';
import { sendSheet } from './sendSheet';

const tags = ['patient'];

export const {
  usePreviewPatientsMutation,
  useImportPatientsMutation,
  usePatientImportsInfiniteQuery,
  useUndoPatientImportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    previewPatients: build.mutation({
      query: sheet => sendSheet('/patient-imports/preview', sheet),
      ...SAVES_NOTHING,
    }),
    importPatients: build.mutation({
      query: sheet => sendSheet('/patient-imports', sheet),
      invalidatesTags: tags,
    }),
    patientImports: pagedQuery(build, '/patient-imports', { providesTags: tags }),
    undoPatientImport: build.mutation({
      query: id => ({ url: `/patient-imports/${id}`, method: 'DELETE', ...BULK }),
      invalidatesTags: tags,
    }),
  }),
});
