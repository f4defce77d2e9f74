import { api } from './api';
import { keptOffline } from './offlineCache';

const listAt = (url, ...tags) => ({
  query: () => url,
  transformResponse: ({ items }) => items,
  providesTags: ['prescription', 'patient', 'order', ...tags],
});

const offerAnswer = verb => ({
  query: ({ id, ...body }) => ({ url: `/medicine-offers/${id}/${verb}`, method: 'POST', body }),
  invalidatesTags: ['medicine'],
});

const inReview = (method, path) => ({
  query: ({ orderId, ...body }) => ({ url: `/orders/${orderId}/${path}`, method, body }),
  invalidatesTags: ['order', 'prescription'],
});

export const {
  useMyPrescriptionsQuery,
  useMedicineOffersQuery,
  useAcceptMedicineOfferMutation,
  useDismissMedicineOfferMutation,
  useChooseOrderPatientMutation,
  useFileFromOrderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    myPrescriptions: build.query({ ...listAt('/me/prescriptions'), ...keptOffline() }),
    medicineOffers: build.query(listAt('/medicine-offers', 'medicine')),
    acceptMedicineOffer: build.mutation(offerAnswer('accept')),
    dismissMedicineOffer: build.mutation(offerAnswer('dismiss')),
    chooseOrderPatient: build.mutation(inReview('PUT', 'patient')),
    fileFromOrder: build.mutation(inReview('POST', 'filed-prescriptions')),
  }),
});
