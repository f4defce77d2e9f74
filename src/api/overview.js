import { api } from './api';

const SOURCES = [
  'order',
  'prescription',
  'patient',
  'consent',
  'counterReading',
  'recall',
  'product',
  'stock',
  'transfer',
  'purchaseOrder',
  'delivery',
  'supplier',
  'insurer',
  'sale',
  'finance',
  'staff',
];

export const { useStaffOverviewQuery, useOverviewNewsQuery } = api.injectEndpoints({
  endpoints: build => ({
    staffOverview: build.query({ query: params => ({ url: '/overview', params }) }),
    // It takes the overview's tags and asks the server nothing, so that the screen decides when news is worth a call.
    overviewNews: build.query({ queryFn: () => ({ data: null }), providesTags: SOURCES }),
  }),
});
