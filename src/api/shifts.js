import { api, CONFIRMS_ITSELF, pagedQuery } from './api';

const providesTags = ['finance'];

const posting = (build, requestOf) =>
  build.mutation({
    query: values => ({ method: 'POST', ...requestOf(values) }),
    invalidatesTags: ['finance'],
  });

export const {
  useOpenShiftQuery,
  useShiftQuery,
  useShiftsInfiniteQuery,
  useStartShiftMutation,
  useCountShiftMutation,
  useCorrectShiftMutation,
  useMoveCashMutation,
  useCancelCashMoveMutation,
  useRecordDrawerOpeningMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    openShift: build.query({ query: params => ({ url: '/open-shift', params }), providesTags }),
    shift: build.query({ query: id => `/shifts/${id}`, providesTags }),
    shifts: pagedQuery(build, '/shifts', { providesTags }),
    startShift: posting(build, body => ({ url: '/shifts', body })),
    countShift: posting(build, ({ shiftId, ...body }) => ({
      url: `/shifts/${shiftId}/counts`,
      body,
    })),
    correctShift: posting(build, ({ shiftId, ...body }) => ({
      url: `/shifts/${shiftId}/corrections`,
      body,
    })),
    moveCash: posting(build, body => ({ url: '/cash-moves', body })),
    cancelCashMove: posting(build, ({ id, ...body }) => ({
      url: `/cash-moves/${id}/cancel`,
      body,
    })),
    recordDrawerOpening: build.mutation({
      query: body => ({ url: '/drawer-openings', method: 'POST', body }),
      invalidatesTags: ['finance'],
      ...CONFIRMS_ITSELF,
    }),
  }),
});
