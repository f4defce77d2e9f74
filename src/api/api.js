import { createApi } from '@reduxjs/toolkit/query/react';
import { callServer } from './client';
import { sendWrite } from './sendWrite';

/** A server event named 'order.updated' refreshes whatever provides the tag 'order'. */
export const TAGS = [
  'me',
  'session',
  'measurement',
  'enrollment',
  'consent',
  'counterReading',
  'medicine',
  'pharmacy',
  'product',
  'productImport',
  'stock',
  'stocktake',
  'transfer',
  'recall',
  'notice',
  'stockAlert',
  'order',
  'patient',
  'prescription',
  'message',
  'sale',
  'finance',
  'insurer',
  'supplier',
  'purchaseOrder',
  'delivery',
  'staff',
  'audit',
];

/** Endpoint options for a POST that only checks something, so that a lost reply leaves nothing in doubt. */
export const SAVES_NOTHING = { extraOptions: { asksOutcome: false } };

/** Endpoint options for a write whose screen sends it again until it is answered. */
export const CONFIRMS_ITSELF = SAVES_NOTHING;

/** Endpoint options for a read that goes on record, and that must not outlast the view that shows it. */
export const UNCACHED = { keepUnusedDataFor: 0 };

const send = async (given, { extra, getState, dispatch }, { asksOutcome = true } = {}) => {
  const request = {
    method: 'GET',
    membershipId: getState().workspace.membershipId,
    ...(typeof given === 'string' ? { url: given } : given),
  };
  if (request.method === 'GET' || request.download || !asksOutcome || !extra.session) {
    return callServer(extra, request);
  }
  const result = await sendWrite(extra, request);
  result.error?.unconfirmed?.known.then(() => dispatch(api.util.invalidateTags(TAGS)));
  return result;
};

// An answer that comes once a colleague has the tablet is never given, so it can show or print nothing for them.
// A sale then stays as it was sent, for its cashier to confirm.
const baseQuery = async (request, thunk, options) => {
  const result = await send(request, thunk, options);
  return thunk.extra.isHandedOver() ? new Promise(() => {}) : result;
};

/** A thunk for an answer that is neither kept nor watched, such as a scan's. It gives the data, or throws the error. */
export const ask = request => async (dispatch, getState, extra) => {
  const { data, error } = await baseQuery(request, { extra, getState, dispatch });
  return error ? Promise.reject(error) : data;
};

/** `ask` for the first item of a list, if it has one. */
export const askForFirst = request => async dispatch => (await dispatch(ask(request))).items[0];

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: 5,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Hook options for a query that many views share, so that a refresh redraws them only if it changes something. */
export const ANSWER_ONLY = {
  selectFromResult: ({ data, currentData, error, isSuccess, isLoading, isUninitialized }) => ({
    data,
    currentData,
    error,
    isSuccess,
    isLoading: isLoading || (isUninitialized && !data),
  }),
};

export const PAGING = { initialPageParam: '', getNextPageParam: page => page.nextCursor };

/** An endpoint for a list that the server gives in pages. Its argument becomes the query string. */
export const pagedQuery = (build, request, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: PAGING,
    query: ({ queryArg, pageParam }) => {
      const { params, ...rest } =
        typeof request === 'string' ? { url: request, params: queryArg } : request(queryArg);
      return { ...rest, params: { ...params, cursor: pageParam } };
    },
    ...options,
  });

export const itemsOf = pagedData => pagedData?.pages.flatMap(page => page.items) ?? [];
