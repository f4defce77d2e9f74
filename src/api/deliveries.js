import { api, SAVES_NOTHING } from './api';
import { listWithFirst } from './listWithFirst';
import { productIdsIn } from './products';
import { sendSheet } from './sendSheet';

const providesTags = ['delivery', 'supplier'];
const invalidatesTags = ['delivery', 'purchaseOrder', 'supplier', 'stock'];

export const answersAboutDelivery = ({ delivery, products }) => [
  ['delivery', delivery.id, delivery],
  ['productsById', productIdsIn(delivery.lines), products],
];

export const {
  useDeliveriesInfiniteQuery,
  useDeliveryQuery,
  useBookDeliveryMutation,
  useCorrectDeliveryMutation,
  usePreviewDeliveryFileMutation,
  useReadDeliveryFileMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    deliveries: listWithFirst(build, '/deliveries', answersAboutDelivery, { providesTags }),
    delivery: build.query({
      query: id => `/deliveries/${id}`,
      providesTags: [...providesTags, 'stock'],
    }),
    bookDelivery: build.mutation({
      query: body => ({ url: '/deliveries', method: 'POST', body }),
      invalidatesTags,
    }),
    correctDelivery: build.mutation({
      query: ({ deliveryId, ...body }) => ({
        url: `/deliveries/${deliveryId}/corrections`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    previewDeliveryFile: build.mutation({
      query: sheet => sendSheet('/delivery-files/preview', sheet),
      ...SAVES_NOTHING,
    }),
    readDeliveryFile: build.mutation({
      query: sheet => sendSheet('/delivery-files/rows', sheet),
      ...SAVES_NOTHING,
    }),
  }),
});
