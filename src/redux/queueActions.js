import { api } from '../api/api';
import { keepSentDose } from '../api/doseLogs';
import {
  addToQueue,
  flushQueue,
  isWorthRetrying,
  readQueue,
  removeFromQueue,
} from '../api/offlineQueue';
import { itemSent, itemsSettled, queueRead } from './slices/queueSlice';

const showQueue =
  () =>
  async (dispatch, getState, { account }) =>
    dispatch(queueRead(await readQueue(account))).payload;

/** Sent items stay on show until the server's own copy of them has been fetched. */
const settleSent = () => async (dispatch, getState) => {
  const sent = getState().queue.filter(item => item.sent);
  if (sent.length === 0) {
    return;
  }
  const tags = sent.flatMap(item => item.tags);
  const runningQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));

  // RTK Query holds an invalidation back while queries run, so those go first.
  await runningQueries();
  dispatch(api.util.invalidateTags(tags));
  const results = await runningQueries();
  if (!results.some(({ error }) => error && isWorthRetrying(error))) {
    dispatch(itemsSettled(sent.map(item => item.key)));
  }
};

/** Sends what it can, and gives the items that are left. */
export const sendQueue = () => async (dispatch, getState, context) => {
  await dispatch(showQueue());
  await flushQueue(context, item => {
    dispatch(itemSent(item.key));
    return keepSentDose(context.account, item);
  });
  dispatch(settleSent());
  return dispatch(showQueue());
};

/**
 * Queues each `{kind, request, tags, label}`: it is stored and shown at once, and sent when it can be.
 * The request must be safe to repeat. `tags` are refreshed once it has arrived, and `label` names it if it is refused.
 */
export const queueRequest =
  (...entries) =>
  async (dispatch, getState, { account }) => {
    for (const entry of entries) {
      await addToQueue(account, entry);
    }
    await dispatch(showQueue());
    // After the frame that shows it.
    setTimeout(() => dispatch(sendQueue()));
  };

export const discardQueued =
  key =>
  async (dispatch, getState, { account }) => {
    await removeFromQueue(account, key);
    await dispatch(showQueue());
  };
