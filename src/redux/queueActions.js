import { api } from '../api/api';
import { addToQueue, flushQueue, readQueue, removeFromQueue } from '../api/offlineQueue';
import { itemSent, itemsSettled, queueRead } from './slices/queueSlice';

const showQueue =
  () =>
  async (dispatch, getState, { account }) =>
    dispatch(queueRead(await readQueue(account))).payload;

const refetchAfter = sent => async dispatch => {
  const runningQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));

  // RTK Query holds an invalidation back while queries run, so those go first.
  await runningQueries();
  dispatch(api.util.invalidateTags(sent.flatMap(item => item.tags)));
  await runningQueries();
  dispatch(itemsSettled(sent.map(item => item.key)));
};

/** Sends what it can, and gives the items that are left. */
export const sendQueue = () => async (dispatch, getState, context) => {
  const sent = [];
  await dispatch(showQueue());
  await flushQueue(context, item => {
    sent.push(item);
    dispatch(itemSent(item.key));
  });
  if (sent.length > 0) {
    dispatch(refetchAfter(sent));
  }
  return dispatch(showQueue());
};

/**
 * Queues `{kind, request, tags}`: it is stored and shown at once, and sent when it can be.
 * The request must be safe to repeat. `tags` are refreshed once it has arrived.
 */
export const queueRequest =
  entry =>
  async (dispatch, getState, { account }) => {
    await addToQueue(account, entry);
    await dispatch(showQueue());
    dispatch(sendQueue());
  };

export const discardQueued =
  key =>
  async (dispatch, getState, { account }) => {
    await removeFromQueue(account, key);
    await dispatch(showQueue());
  };
