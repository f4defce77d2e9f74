import { api, pagedQuery } from './api';
import { keptOffline } from './offlineCache';

const tags = ['measurement'];

export const {
  useHealthSummaryQuery,
  useReadingTrendsQuery,
  useLongTrendQuery,
  useReadingsInfiniteQuery,
  useChangeReadingMutation,
  useDeleteReadingMutation,
  useJoinProgramMutation,
  useChangeEnrollmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    healthSummary: build.query({
      query: () => '/me/health-summary',
      providesTags: [...tags, 'enrollment', 'me'],
      ...keptOffline(),
    }),
    readingTrends: build.query({
      query: () => '/measurements/trends',
      providesTags: tags,
      ...keptOffline(),
    }),
    longTrend: build.query({
      query: params => ({ url: '/measurements/long-trend', params }),
      providesTags: [...tags, 'me'],
    }),
    readings: pagedQuery(build, '/measurements', { providesTags: tags }),
    changeReading: build.mutation({
      query: ({ id, ...body }) => ({ url: `/measurements/${id}`, method: 'PATCH', body }),
      invalidatesTags: tags,
    }),
    deleteReading: build.mutation({
      query: id => ({ url: `/measurements/${id}`, method: 'DELETE' }),
      invalidatesTags: tags,
    }),
    joinProgram: build.mutation({
      query: body => ({ url: '/enrollments', method: 'POST', body }),
      invalidatesTags: ['enrollment'],
    }),
    changeEnrollment: build.mutation({
      query: ({ id, ...body }) => ({ url: `/enrollments/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['enrollment', 'consent'],
    }),
  }),
});

// These two go through the offline queue.

export const newReadingEntry = (reading, label) => ({
  kind: 'reading',
  label,
  recordedAt: new Date().toISOString(),
  request: { url: '/measurements', method: 'POST', body: reading },
  tags,
});

export const viewedReadingEntry = (readingId, label) => ({
  kind: 'readingViewed',
  label,
  readingId,
  request: { url: `/measurements/${readingId}/view`, method: 'POST' },
  tags,
});
