import { BULK, callServer, REPORT } from '../../src/api/client';
import { sendSheet } from '../../src/api/sendSheet';
import { answerRequests, createClientContext } from '../support/clientContext';

const OFFLINE = { offline: true, message: 'Offline – try again' };

test('a call carries the token, the membership and its query as text', async () => {
  const fetch = answerRequests(() => [200, { items: [] }]);
  const result = await callServer(createClientContext(), {
    url: '/products',
    params: { q: '100% & more', cursor: '' },
    membershipId: 'till',
  });

  expect(result).toEqual({ data: { items: [] } });
  expect(fetch.mock.calls[0]).toMatchObject([
    'https://server.test/products?q=100%25%20%26%20more',
    { headers: { Authorization: 'Bearer token-of-ada', 'X-Membership-Id': 'till' } },
  ]);
});

test.each([
  [403, { message: 'anything' }, { message: 'Not allowed' }],
  [
    422,
    { code: 'sales.outside', message: 'Outside branch area' },
    { message: 'Outside branch area' },
  ],
  [502, {}, OFFLINE],
  [200, '<html>Hotel Wi-Fi</html>', OFFLINE],
])('a %i with %j shows %j and keeps the session', async (status, body, error) => {
  const context = createClientContext();
  answerRequests(() => [status, body]);

  expect(await callServer(context, { url: '/me' })).toMatchObject({ error });
  expect(context.onSignedOut).not.toHaveBeenCalled();
});

test('a 401 ends the session', async () => {
  const context = createClientContext();
  answerRequests(() => [401, { code: 'errors.signedOut' }]);
  await callServer(context, { url: '/me' });

  expect(context.onSignedOut).toHaveBeenCalledTimes(1);
});

test.each([
  ['a call', 15, {}],
  ['a report', 45, REPORT],
  ['a bulk change', 315, BULK],
])('%s gives up after %i seconds', async (_, seconds, kind) => {
  const onResult = jest.fn();
  answerRequests(
    (url, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );
  callServer(createClientContext(), { url: '/me', ...kind }).then(onResult);

  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ error: OFFLINE });
});

test('a spreadsheet is waited for as long as a bulk change', async () => {
  const context = createClientContext();
  const upload = jest.fn(async () => ({ status: 204 }));
  context.device.files = { upload };
  await callServer(context, sendSheet('/patient-imports', { file: { name: 'patients.csv' } }));

  expect(upload.mock.calls).toMatchObject([[{ idleTimeoutMs: BULK.timeoutMs }]]);
});
