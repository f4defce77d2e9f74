import { api } from './api';
import { listWithFirst } from './listWithFirst';

const providesTags = ['transfer'];
const invalidatesTags = ['transfer', 'stock'];

export const {
  useTransfersInfiniteQuery,
  useTransferQuery,
  useTransferDestinationsQuery,
  useSendTransferMutation,
  useReceiveTransferMutation,
  useCancelTransferMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    transfers: listWithFirst(
      build,
      '/transfers',
      transfer => [['transfer', transfer.id, transfer]],
      { providesTags },
    ),
    transfer: build.query({
      query: id => `/transfers/${id}`,
      providesTags: [...providesTags, 'recall'],
    }),
    transferDestinations: build.query({
      query: params => ({ url: '/transfers/destinations', params }),
      providesTags: ['me'],
    }),
    sendTransfer: build.mutation({
      query: body => ({ url: '/transfers', method: 'POST', body }),
      invalidatesTags,
    }),
    receiveTransfer: build.mutation({
      query: ({ id, ...body }) => ({ url: `/transfers/${id}/receive`, method: 'POST', body }),
      invalidatesTags,
    }),
    cancelTransfer: build.mutation({
      query: id => ({ url: `/transfers/${id}/cancel`, method: 'POST' }),
      invalidatesTags,
    }),
  }),
});
