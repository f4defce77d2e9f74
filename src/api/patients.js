import { api, ask, pagedQuery } from './api';

const provides = { providesTags: ['patient'] };

const writing = request => ({ query: request, invalidatesTags: ['patient'] });

const twinsOf = params => ({ url: '/patient-twins', params });

/** A thunk that lists the records that may be of the person with this `{fullName, dob, phone}`. */
export const findPatientTwins = details => ask(twinsOf(details));

export const {
  usePatientsInfiniteQuery,
  usePatientQuery,
  usePatientTwinsQuery,
  usePatientHistoryInfiniteQuery,
  useAddPatientMutation,
  useChangePatientMutation,
  useMergePatientsMutation,
  useErasePatientMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    patients: pagedQuery(build, '/patients', provides),
    patient: build.query({ query: id => `/patients/${id}`, ...provides }),
    patientTwins: build.query({ query: twinsOf, ...provides }),
    patientHistory: pagedQuery(
      build,
      id => ({ url: `/patients/${id}/history`, params: { limit: 5 } }),
      { providesTags: ['patient', 'sale', 'order'] },
    ),
    addPatient: build.mutation(writing(body => ({ url: '/patients', method: 'POST', body }))),
    changePatient: build.mutation(
      writing(({ id, ...body }) => ({ url: `/patients/${id}`, method: 'PATCH', body })),
    ),
    erasePatient: build.mutation(
      writing(({ id, ...body }) => ({ url: `/patients/${id}/erasure`, method: 'POST', body })),
    ),
    mergePatients: build.mutation(
      writing(({ id, ...body }) => ({ url: `/patients/${id}/merges`, method: 'POST', body })),
    ),
  }),
});
