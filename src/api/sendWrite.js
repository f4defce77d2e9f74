import { WRITE_KEPT_MS } from '@ambervial/domain/writes';
import i18n from '../i18n';
import { newId } from '../utils/newId';
import { callServer } from './client';
import { isWorthRetrying } from './offlineQueue';

const ASK_EVERY_MS = 2000;

// A write that was sent several times has the first of these that any of its tries has.
const OUTCOMES = ['saved', 'pending', 'unknown', 'not_saved'];

const unconfirmedWrites = new Map();

const askOutcome = async (context, { writeId, sentAt }) => {
  if (Date.now() - sentAt > WRITE_KEPT_MS) {
    return { outcome: 'unknown' };
  }
  const { data, error } = await callServer(context, {
    url: `/writes/${writeId}/outcome`,
    method: 'POST',
  });
  return data ?? { outcome: isWorthRetrying(error) ? 'pending' : 'unknown' };
};

const keepAsking = (context, tries) => {
  let timer;
  let isStopped = false;
  let tell;
  const known = new Promise(resolve => {
    tell = resolve;
  });
  const isAwaited = () => !isStopped && context.isCurrent();
  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
  };

  const askNow = async () => {
    const answers = await Promise.all(tries.map(sent => askOutcome(context, sent)));
    const [answer] = OUTCOMES.flatMap(first => answers.filter(({ outcome }) => outcome === first));
    if (answer.outcome !== 'pending' && isAwaited()) {
      stop();
      tell(answer);
    }
    return answer;
  };
  const askLater = () => {
    timer = isAwaited() && setTimeout(() => askNow().then(askLater), ASK_EVERY_MS);
  };

  askLater();
  return { tries, known, askNow, isAwaited, stop };
};

/**
 * `callServer` for a write. After no answer or a 5xx, the error has `unconfirmed`, whose promise `known` gives
 * `{outcome, createdId}` once the server has said how it ended. Sending the same write again takes the question over.
 */
export const sendWrite = async (context, request) => {
  const key = JSON.stringify([context.session.token, request]);
  const earlier = unconfirmedWrites.get(key);
  earlier?.stop();
  unconfirmedWrites.delete(key);

  const sent = { writeId: newId(), sentAt: Date.now() };
  const tries = [...(earlier?.tries ?? []), ...(context.device.network.isOnline() ? [sent] : [])];
  const result = await callServer(context, { ...request, writeId: sent.writeId });
  const { error } = result;
  if (tries.length === 0 || !(error?.offline || error?.status >= 500)) {
    return result;
  }

  const message = i18n.t('common.write.pending', { reason: error.message });
  const isCreate =
    request.method === 'POST' && Boolean((request.body ?? request.upload?.fields)?.id);
  const unconfirmed = { ...keepAsking(context, tries), message, isCreate };
  unconfirmedWrites.set(key, unconfirmed);
  unconfirmed.known.then(() => unconfirmedWrites.delete(key));
  return { error: { ...error, message, unconfirmed } };
};
