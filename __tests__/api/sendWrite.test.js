import { WRITE_KEPT_MS } from '@ambervial/domain/writes';
import { sendWrite } from '../../src/api/sendWrite';
import { newId } from '../../src/utils/newId';
import { answerRequests, createClientContext } from '../support/clientContext';

const noAnswer = () => Promise.reject(new Error('Network request failed'));
const aWhile = () => jest.advanceTimersByTimeAsync(5000);

/** `send()` sends one write, again at each call. `onKnown` hears every outcome that is found for it. */
const prepareWrite = changes => {
  const context = { ...createClientContext(), isCurrent: () => true, ...changes };
  const request = { url: `/purchase-orders/${newId()}/submit`, method: 'POST' };
  const onKnown = jest.fn();
  const send = async () => {
    const { error } = await sendWrite(context, request);
    error?.unconfirmed?.known.then(onKnown);
    return error;
  };
  return { context, send, onKnown };
};

afterEach(() => jest.clearAllTimers());

test.each([
  ['no answer', noAnswer, 'Not confirmed yet. Offline – try again'],
  ['a 500', () => [500, { code: 'errors.unexpected', message: 'Oops' }], 'Not confirmed yet. Oops'],
  ['a refusal', () => [422, { message: 'Too many' }], 'Too many'],
])('a write that gets %s says what is known of it', async (_, answer, message) => {
  answerRequests(answer);

  expect(await prepareWrite().send()).toMatchObject({ message });
});

test('a write that never left an offline tablet is not in doubt', async () => {
  const { send } = prepareWrite({ device: { network: { isOnline: () => false } } });

  expect(await send()).toEqual({ offline: true, message: 'Offline – try again' });
});

test('a write is saved if any of its tries was, however long the server stays away', async () => {
  const { send, onKnown } = prepareWrite();
  const fetch = answerRequests(noAnswer);
  await send();
  await send();
  await aWhile();
  expect(onKnown).not.toHaveBeenCalled();

  const firstTry = fetch.mock.calls[0][1].headers['X-Write-Id'];
  answerRequests(url => [200, { outcome: url.includes(firstTry) ? 'saved' : 'not_saved' }]);
  await aWhile();
  expect(onKnown.mock.calls).toEqual([[{ outcome: 'saved' }]]);
});

test('a lost try is not reported as unsaved once another has worked', async () => {
  const { send, onKnown } = prepareWrite();
  answerRequests(noAnswer);
  await send();
  answerRequests(() => [200, { outcome: 'not_saved' }]);
  await send();
  await aWhile();

  expect(onKnown).not.toHaveBeenCalled();
});

test('a write that the server has forgotten by now is not called unsaved', async () => {
  const { send, onKnown } = prepareWrite();
  answerRequests(noAnswer);
  await send();
  jest.setSystemTime(Date.now() + WRITE_KEPT_MS);
  answerRequests(() => [200, { outcome: 'not_saved' }]);
  await aWhile();

  expect(onKnown).toHaveBeenCalledWith({ outcome: 'unknown' });
});

test('the next person at the tablet hears nothing of the last one’s write', async () => {
  const { context, send, onKnown } = prepareWrite();
  answerRequests(noAnswer);
  await send();
  context.isCurrent = () => false;
  answerRequests(() => [200, { outcome: 'saved' }]);
  await aWhile();

  expect(onKnown).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
