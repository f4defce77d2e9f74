import { LIMITS } from '@ambervial/domain/limits';
import { api } from './api';
import { keptOffline } from './offlineCache';

const tags = ['medicine'];

export const {
  useMedicinesQuery,
  useDoseHistoryQuery,
  useAddMedicineMutation,
  useChangeMedicineMutation,
  useDeleteMedicineMutation,
  useAddHomeStockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    medicines: build.query({ query: () => '/medicines', providesTags: tags, ...keptOffline() }),
    doseHistory: build.query({
      queryFn: async (params, _api, _options, call) => {
        const logs = [];
        let cursor;
        do {
          const { data, error } = await call({
            url: '/dose-logs',
            params: { ...params, cursor, limit: LIMITS.pageSize },
          });
          if (error) {
            return { error };
          }
          logs.push(...data.items);
          cursor = data.nextCursor;
        } while (cursor);
        return { data: logs };
      },
      providesTags: tags,
    }),
    addMedicine: build.mutation({
      query: body => ({ url: '/medicines', method: 'POST', body }),
      invalidatesTags: tags,
    }),
    changeMedicine: build.mutation({
      query: ({ id, ...body }) => ({ url: `/medicines/${id}`, method: 'PATCH', body }),
      invalidatesTags: tags,
    }),
    deleteMedicine: build.mutation({
      query: id => ({ url: `/medicines/${id}`, method: 'DELETE' }),
      invalidatesTags: tags,
    }),
    addHomeStock: build.mutation({
      query: ({ medicineId, ...body }) => ({
        url: `/medicines/${medicineId}/stock-additions`,
        method: 'POST',
        body,
      }),
      invalidatesTags: tags,
    }),
  }),
});
