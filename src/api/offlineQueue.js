import { Mutex } from 'async-mutex';
import { newId } from '../utils/newId';
import { callServer } from './client';

// A plain module with one storage key per item, since a notification's Take writes here with no store open.
// `context` is `{device, config, session, account, onSignedOut}`.

const FORMAT_VERSION = 1;
const WORTH_RETRYING = [401, 408, 429];

const queueOf = account => account.folder('queue');

const sending = new Mutex();
let lastPosition = 0;

export const isWorthRetrying = error =>
  error.offline || error.status >= 500 || WORTH_RETRYING.includes(error.status);

export const readQueue = account => queueOf(account).readAll();

export const removeFromQueue = (account, key) => queueOf(account).remove(key);

/** Stores `{kind, request, tags, label}` behind everything that already waits, even if the clock was set back. */
export const addToQueue = async (account, entry) => {
  const waiting = await readQueue(account);
  lastPosition = Math.max(lastPosition, waiting.at(-1)?.position ?? 0) + 1;

  const key = `${String(lastPosition).padStart(12, '0')}-${newId()}`;
  const item = { ...entry, key, position: lastPosition, version: FORMAT_VERSION };
  await queueOf(account).write(key, item);
  return item;
};

const sendWaiting = async (context, onSent) => {
  for (const item of (await readQueue(context.account)).filter(({ refusal }) => !refusal)) {
    const { error } = await callServer(context, item.request);
    if (!error) {
      await onSent?.(item);
      await removeFromQueue(context.account, item.key);
    } else if (isWorthRetrying(error)) {
      return;
    } else {
      await queueOf(context.account).write(item.key, { ...item, refusal: error.message });
    }
  }
};

/** Sends the waiting items in order. A refused one stays, marked with its `refusal`, and holds nothing up. */
export const flushQueue = (context, onSent) =>
  sending.runExclusive(() => sendWaiting(context, onSent));
