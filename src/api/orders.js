import { LIMITS } from '@ambervial/domain/limits';
import { isOpen } from '@ambervial/domain/orders/orderSteps';
import { api, CONFIRMS_ITSELF, UNCACHED } from './api';
import { listWithFirst } from './listWithFirst';
import { keptOffline } from './offlineCache';

const tags = ['order'];

const answersIn = ({ pickList, newAlerts, ...order }) => [
  ['order', order.id, order],
  ['pickList', order.id, pickList],
  ['newAlerts', order.id, newAlerts],
];

const changing = (build, query, alsoChanged = []) =>
  build.mutation({ query, invalidatesTags: [...tags, ...alsoChanged] });

const step =
  name =>
  ({ id, ...body }) => ({ url: `/orders/${id}/${name}`, method: 'POST', body });

const STOCK = ['stock', 'product'];

const replaceCachedOrder = order =>
  api.util.upsertQueryEntries([{ endpointName: 'order', arg: order.id, value: order }], {
    ignoreEarlierFetches: true,
  });

export const {
  useOrdersInfiniteQuery,
  useMyOpenOrdersQuery,
  useOrderQuery,
  useOrderCountsQuery,
  usePickListQuery,
  useCreateOrderMutation,
  useChangeDraftOrderMutation,
  useSubmitOrderMutation,
  useAcceptOfferMutation,
  useCancelOrderMutation,
  useMarkOrderSeenMutation,
  useReviewOrderLineMutation,
  useConfirmOrderMutation,
  useRejectOrderMutation,
  useRepackOrderMutation,
  useUnpackOrderMutation,
  useDispatchOrderMutation,
  useDeliverOrderMutation,
  useEnterDoorPaymentsMutation,
  useFailDeliveryMutation,
  usePayDeliveryBackMutation,
  usePrescriptionImageQuery,
  useUploadPrescriptionMutation,
  useRemovePrescriptionMutation,
  useSnapshotPreviewQuery,
  useSharedSnapshotQuery,
  useShareSnapshotMutation,
  useWithdrawSnapshotMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    orders: listWithFirst(build, '/orders', answersIn, {
      providesTags: [...tags, 'message'],
      // The rows are the same either way.
      serializeQueryArgs: ({ queryArgs: { withAlerts, ...list } }) => list,
    }),
    /** Personal in any workspace, since reminders follow it. */
    myOpenOrders: build.query({
      query: () => ({
        url: '/orders',
        params: { open: true, limit: LIMITS.pageSize },
        membershipId: null,
      }),
      providesTags: tags,
      ...keptOffline(),
    }),
    order: build.query({
      query: id => `/orders/${id}`,
      providesTags: [...tags, 'message', 'product', 'consent'],
    }),
    orderCounts: build.query({
      query: params => ({ url: '/orders/counts', params }),
      providesTags: tags,
    }),
    pickList: build.query({
      query: id => `/orders/${id}/pick-list`,
      providesTags: [...tags, 'stock', 'sale', 'recall'],
    }),

    createOrder: changing(build, body => ({ url: '/orders', method: 'POST', body })),
    changeDraftOrder: changing(build, ({ id, ...body }) => ({
      url: `/orders/${id}`,
      method: 'PATCH',
      body,
    })),
    submitOrder: build.mutation({
      queryFn: async (id, { dispatch }, _options, callServer) => {
        const reply = await callServer(step('submit')({ id }));
        // An order that is already open was sent by an earlier try, whose reply was lost.
        const wasSent = isOpen({ status: reply.error?.orderStatus });
        const outcome = wasSent ? await callServer(`/orders/${id}`) : reply;
        if (outcome.data) {
          dispatch(replaceCachedOrder(outcome.data));
        }
        return outcome;
      },
      invalidatesTags: [...tags, 'me'],
    }),
    acceptOffer: changing(build, step('accept')),
    cancelOrder: changing(build, step('cancel'), STOCK),
    markOrderSeen: changing(build, step('seen')),

    reviewOrderLine: changing(
      build,
      ({ id, ...body }) => ({ url: `/order-lines/${id}/review`, method: 'POST', body }),
      STOCK,
    ),
    confirmOrder: changing(build, step('confirm'), STOCK),
    rejectOrder: changing(build, step('reject')),
    repackOrder: changing(build, step('repack')),
    unpackOrder: changing(build, step('unpack')),
    dispatchOrder: changing(build, step('dispatch'), STOCK),
    deliverOrder: changing(
      build,
      ({ orderId, ...body }) => ({ url: `/orders/${orderId}/deliver`, method: 'POST', body }),
      ['sale', 'finance'],
    ),
    enterDoorPayments: build.mutation({
      queryFn: async ({ orderId, ...body }, { dispatch }, _options, callServer) => {
        const url = `/orders/${orderId}/door-payments`;
        const { error } = await callServer({ url, method: 'PUT', body });
        if (error) {
          return { error };
        }
        // The tablet drops its own copy next, so the order must have them before it is read again.
        dispatch(
          api.util.updateQueryData('order', orderId, order => ({
            ...order,
            doorPayments: body.payments,
          })),
        );
        return { data: null };
      },
      invalidatesTags: (_result, error) => (error ? [] : tags),
      ...CONFIRMS_ITSELF,
    }),
    failDelivery: changing(build, step('fail-delivery'), STOCK),
    payDeliveryBack: changing(build, step('pay-back')),

    prescriptionImage: build.query({
      query: id => ({ url: `/prescriptions/${id}`, download: `prescription-${id}.jpg` }),
      ...UNCACHED,
    }),
    uploadPrescription: changing(build, ({ orderId, id, file, onProgress }) => ({
      url: `/orders/${orderId}/prescriptions`,
      method: 'POST',
      upload: { field: 'image', file, fields: { id }, onProgress },
    })),
    removePrescription: changing(build, id => ({ url: `/prescriptions/${id}`, method: 'DELETE' })),

    snapshotPreview: build.query({
      query: () => '/me/snapshot',
      providesTags: [...tags, 'me', 'medicine', 'measurement'],
    }),
    sharedSnapshot: build.query({ query: orderId => `/orders/${orderId}/snapshot`, ...UNCACHED }),
    shareSnapshot: changing(build, ({ orderId, ...body }) => ({
      url: `/orders/${orderId}/snapshot`,
      method: 'PUT',
      body,
    })),
    withdrawSnapshot: changing(build, orderId => ({
      url: `/orders/${orderId}/snapshot`,
      method: 'DELETE',
    })),
  }),
});
