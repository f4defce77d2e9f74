import { api } from './api';
import { listWithFirst } from './listWithFirst';

const provides = { providesTags: ['patient'] };

const posting = request => ({
  query: values => ({ ...request(values), method: 'POST' }),
  invalidatesTags: ['patient', 'finance'],
});
const creatingAt = url => posting(body => ({ url, body }));
const cancellingAt = url => posting(({ id, ...body }) => ({ url: `${url}/${id}/cancel`, body }));

export const {
  useOwingPartiesQuery,
  usePatientAccountsInfiniteQuery,
  usePatientAccountQuery,
  useRepaymentQuery,
  useDebtWriteOffQuery,
  useTakeRepaymentMutation,
  useCancelRepaymentMutation,
  usePayCreditBackMutation,
  useWriteDebtOffMutation,
  useCancelDebtWriteOffMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    owingParties: build.query({
      query: () => '/owing-parties',
      transformResponse: ({ items }) => items.map(({ party }) => party),
      providesTags: ['patient', 'insurer'],
    }),
    patientAccounts: listWithFirst(
      build,
      '/patient-accounts',
      account => [['patientAccount', account.id, account]],
      provides,
    ),
    patientAccount: build.query({ query: id => `/patient-accounts/${id}`, ...provides }),
    repayment: build.query({ query: id => `/patient-payments/${id}`, ...provides }),
    debtWriteOff: build.query({ query: id => `/patient-write-offs/${id}`, ...provides }),
    takeRepayment: build.mutation(creatingAt('/patient-payments')),
    cancelRepayment: build.mutation(cancellingAt('/patient-payments')),
    payCreditBack: build.mutation(creatingAt('/patient-paybacks')),
    writeDebtOff: build.mutation(creatingAt('/patient-write-offs')),
    cancelDebtWriteOff: build.mutation(cancellingAt('/patient-write-offs')),
  }),
});
