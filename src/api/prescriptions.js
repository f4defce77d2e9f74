import { api, pagedQuery } from './api';

// What is left of a prescription follows its orders and their refunds.
const provides = { providesTags: ['prescription', 'patient', 'order', 'sale'] };

const AND_ITS_ORDERS = ['order', 'stock', 'product'];

const writing = (request, alsoChanged = []) => ({
  query: request,
  invalidatesTags: ['prescription', ...alsoChanged],
});

const postTo =
  path =>
  ({ prescriptionId, ...body }) => ({
    url: `/filed-prescriptions/${prescriptionId}/${path}`,
    method: 'POST',
    body,
  });

export const {
  usePrescriptionsInfiniteQuery,
  usePrescribersQuery,
  useDispensingShelvesQuery,
  useFilePrescriptionMutation,
  useCorrectPrescriptionMutation,
  useCancelPrescriptionMutation,
  useAddPrescriptionPhotoMutation,
  useRemovePrescriptionPhotoMutation,
  useDispenseMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    prescriptions: pagedQuery(
      build,
      patientId => ({ url: `/patients/${patientId}/prescriptions` }),
      provides,
    ),
    prescribers: build.query({
      query: params => ({ url: '/prescribers', params }),
      providesTags: ['prescription'],
    }),
    dispensingShelves: build.query({
      query: ({ branchId, productIds }) => ({
        url: '/dispensing-shelves',
        params: { branchId, productIds: productIds.join() },
      }),
      providesTags: [...AND_ITS_ORDERS, 'sale'],
    }),

    filePrescription: build.mutation(
      writing(({ patientId, ...body }) => ({
        url: `/patients/${patientId}/prescriptions`,
        method: 'POST',
        body,
      })),
    ),
    correctPrescription: build.mutation(writing(postTo('corrections'), AND_ITS_ORDERS)),
    cancelPrescription: build.mutation(writing(postTo('cancel'), AND_ITS_ORDERS)),
    addPrescriptionPhoto: build.mutation(
      writing(({ prescriptionId, id, file, onProgress }) => ({
        url: `/filed-prescriptions/${prescriptionId}/photos`,
        method: 'POST',
        upload: { field: 'image', file, fields: { id }, onProgress },
      })),
    ),
    removePrescriptionPhoto: build.mutation(
      writing(({ prescriptionId, id }) => ({
        url: `/filed-prescriptions/${prescriptionId}/photos/${id}`,
        method: 'DELETE',
      })),
    ),
    dispense: build.mutation(
      writing(body => ({ url: '/dispensings', method: 'POST', body }), AND_ITS_ORDERS),
    ),
  }),
});
