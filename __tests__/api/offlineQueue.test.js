import { addToQueue, flushQueue, readQueue } from '../../src/api/offlineQueue';
import { answerRequests, createClientContext } from '../support/clientContext';

const queue = (context, id) =>
  addToQueue(context.account, {
    kind: 'doseLog',
    request: { url: '/dose-logs', method: 'POST', body: { id } },
  });
const idsSent = fetch => fetch.mock.calls.map(([, { body }]) => JSON.parse(body).id);

test('of A, a refused B and C, A and C arrive and B stays as not saved', async () => {
  const context = createClientContext();
  await Promise.all(['A', 'B', 'C'].map(id => queue(context, id)));
  const fetch = answerRequests((url, { body }) =>
    body.includes('B') ? [422, { message: 'No such dose' }] : [201],
  );
  await Promise.all([flushQueue(context), flushQueue(context)]);

  expect(idsSent(fetch)).toEqual(['A', 'B', 'C']);
  expect(await readQueue(context.account)).toMatchObject([
    { request: { body: { id: 'B' } }, refusal: 'No such dose' },
  ]);
});

test.each([429, 500, 503])('after a %i everything waits, in order', async status => {
  const context = createClientContext();
  await queue(context, 'A');
  await queue(context, 'B');
  const failing = answerRequests(() => [status]);
  await flushQueue(context);
  const working = answerRequests(() => [201]);
  await flushQueue(context);

  expect([idsSent(failing), idsSent(working)]).toEqual([['A'], ['A', 'B']]);
});

test('a queue outlasts a 401, is never sent for another account, and goes once when its owner returns', async () => {
  const first = createClientContext();
  await queue(first, 'A');
  answerRequests(() => [401]);
  await flushQueue(first);

  const second = createClientContext({ profileId: 'bo', storage: first.device.storage });
  const fetch = answerRequests(() => [201]);
  await flushQueue(second);
  expect([idsSent(fetch), await readQueue(second.account)]).toEqual([[], []]);

  await flushQueue(first);
  await flushQueue(first);
  expect(idsSent(fetch)).toEqual(['A']);
});
