import { LIMITS } from '@ambervial/domain/limits';
import { api } from './api';
import { keptOffline } from './offlineCache';

export const {
  useOpenNoticesQuery,
  useReadNoticeMutation,
  useDismissNoticeMutation,
  useStockAlertsQuery,
  useWaitForStockMutation,
  useStopWaitingForStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    openNotices: build.query({
      query: () => ({ url: '/notices', params: { open: true, limit: LIMITS.pageSize } }),
      providesTags: ['notice'],
      ...keptOffline(),
    }),
    readNotice: build.mutation({
      query: id => ({ url: `/notices/${id}/read`, method: 'POST' }),
      invalidatesTags: ['notice'],
    }),
    dismissNotice: build.mutation({
      query: id => ({ url: `/notices/${id}/dismiss`, method: 'POST' }),
      invalidatesTags: ['notice'],
    }),
    // A wait ends when its notice comes.
    stockAlerts: build.query({
      query: params => ({ url: '/stock-alerts', params }),
      providesTags: ['stockAlert', 'notice'],
    }),
    waitForStock: build.mutation({
      query: body => ({ url: '/stock-alerts', method: 'POST', body }),
      invalidatesTags: ['stockAlert', 'notice', 'product'],
    }),
    stopWaitingForStock: build.mutation({
      query: params => ({ url: '/stock-alerts', method: 'DELETE', params }),
      invalidatesTags: ['stockAlert'],
    }),
  }),
});
