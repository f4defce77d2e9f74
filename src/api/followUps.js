import { api, pagedQuery } from './api';

const SUPPLIES = ['patient', 'prescription', 'order'];

const outcomesUrl = patientId => `/patients/${patientId}/follow-up-outcomes`;

export const {
  useFollowUpsInfiniteQuery,
  useOutcomesInfiniteQuery,
  useRecordOutcomeMutation,
  useUndoOutcomeMutation,
  useDaysCoveredQuery,
  useProgramFiguresInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    followUps: pagedQuery(build, '/follow-ups', {
      providesTags: [...SUPPLIES, 'consent', 'counterReading'],
      keepUnusedDataFor: 0,
    }),
    outcomes: pagedQuery(
      build,
      patientId => ({ url: outcomesUrl(patientId), params: { limit: 3 } }),
      {
        providesTags: ['patient'],
      },
    ),
    recordOutcome: build.mutation({
      query: ({ patientId, ...body }) => ({ method: 'POST', url: outcomesUrl(patientId), body }),
      invalidatesTags: ['patient'],
    }),
    undoOutcome: build.mutation({
      query: id => ({ method: 'DELETE', url: `/follow-up-outcomes/${id}` }),
      invalidatesTags: ['patient'],
    }),
    daysCovered: build.query({
      query: patientId => `/patients/${patientId}/days-covered`,
      providesTags: SUPPLIES,
    }),
    programFigures: pagedQuery(build, '/program-figures', { providesTags: ['consent'] }),
  }),
});
