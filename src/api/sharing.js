import { api, pagedQuery, UNCACHED } from './api';

const invalidatesTags = ['counterReading'];
const ofRecord = [...invalidatesTags, 'patient'];
const providesTags = [...ofRecord, 'consent'];

const onPatient =
  path =>
  ({ patientId, ...params }) => ({ url: `/patients/${patientId}/${path}`, params });

export const {
  useOwnSharingQuery,
  usePatientChartsQuery,
  useCounterChartQuery,
  useSharedReadingsQuery,
  useSharedMedicinesQuery,
  useCounterReadingsInfiniteQuery,
  useAddCounterReadingMutation,
  useChangeCounterReadingMutation,
  useRemoveCounterReadingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownSharing: build.query({ query: () => '/me/sharing', providesTags: ['consent'] }),
    patientCharts: build.query({ query: onPatient('charts'), providesTags }),
    counterChart: build.query({ query: onPatient('counter-chart'), providesTags: ofRecord }),
    sharedReadings: build.query({ query: onPatient('shared-readings'), providesTags, ...UNCACHED }),
    sharedMedicines: build.query({
      query: onPatient('shared-medicines'),
      providesTags,
      ...UNCACHED,
    }),
    counterReadings: pagedQuery(build, onPatient('counter-readings'), { providesTags: ofRecord }),
    addCounterReading: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/counter-readings`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    changeCounterReading: build.mutation({
      query: ({ id, ...body }) => ({ url: `/counter-readings/${id}`, method: 'PATCH', body }),
      invalidatesTags,
    }),
    removeCounterReading: build.mutation({
      query: id => ({ url: `/counter-readings/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});
