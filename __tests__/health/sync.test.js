import { configureStore } from '@reduxjs/toolkit';
import { connectHealthStore, syncHealthStore } from '../../src/redux/healthSyncActions';
import healthSyncSlice, { storeDisconnected } from '../../src/redux/slices/healthSyncSlice';
import { answerRequests, createClientContext } from '../support/clientContext';

const accepted = (url, { body }) => [
  200,
  { added: JSON.parse(body).items.length, updated: 0, removed: 0, refused: [] },
];
const page = given => ({
  records: [{ externalId: 'a', value1: 80 }],
  deletedIds: [],
  cursor: 'end',
  hasMore: false,
  ...given,
});
const bodiesOf = fetch => fetch.mock.calls.map(([, { body }]) => JSON.parse(body));

const connect = async (types, adapter) => {
  jest.setSystemTime(Date.parse('2027-06-10T09:00:00Z'));
  const context = createClientContext();
  context.device.healthStore = {
    requestAccess: jest.fn(),
    readableTypes: async () => types,
    ...adapter,
  };
  const store = configureStore({
    reducer: { healthSync: healthSyncSlice.reducer },
    middleware: defaults => defaults({ thunk: { extraArgument: context } }),
  });
  await store.dispatch(connectHealthStore('UTC'));
  return {
    turnOff: () => store.dispatch(storeDisconnected()),
    sync: () => store.dispatch(syncHealthStore('UTC')),
    state: () => store.getState().healthSync,
  };
};

test('a cursor stays where it was when the server does not get every page', async () => {
  const readChanges = async (type, { cursor }) =>
    page(!cursor && { cursor: 'middle', hasMore: true });
  const { sync, state } = await connect(['weight'], { readChanges });
  answerRequests(
    jest
      .fn(accepted)
      .mockImplementationOnce(accepted)
      .mockRejectedValueOnce(new Error('Connection lost')),
  );

  await expect(sync()).rejects.toMatchObject({ values: { reason: 'Offline – try again' } });
  expect(state()).toMatchObject({
    cursors: expect.not.objectContaining({ weight: expect.anything() }),
    lastSync: null,
  });
  await sync();
  expect(state().cursors).toEqual({ weight: 'end' });
});

test('turning connected health off stops a sync that is under way', async () => {
  const readChanges = jest.fn(async () => page());
  const { sync, turnOff } = await connect(['bp', 'weight'], { readChanges });
  answerRequests((...request) => turnOff() && accepted(...request));

  await expect(sync()).rejects.toMatchObject({ code: 'health.sync.denied' });
  expect(readChanges).toHaveBeenCalledTimes(1);
});

test('a type that cannot be read is reported and does not stop the rest', async () => {
  const readChanges = jest
    .fn()
    .mockRejectedValueOnce(new Error('Native fault'))
    .mockResolvedValue(page());
  const { sync, state } = await connect(['bp', 'weight'], { readChanges });
  answerRequests(accepted);

  await sync();
  expect(state().lastSync.tallies).toMatchObject([
    { type: 'bp', failed: true },
    { type: 'weight', added: 1 },
  ]);
});

test('a long page goes in batches within the limit, with its deletions last', async () => {
  const readChanges = async () =>
    page({ records: Array(1500).fill({ value1: 80 }), deletedIds: ['gone'] });
  const { sync } = await connect(['weight'], { readChanges });
  const fetch = answerRequests(accepted);

  await sync();
  expect(bodiesOf(fetch).map(body => body.deletedExternalIds ?? body.items.length)).toEqual([
    1000,
    500,
    ['gone'],
  ]);
});

test('daily totals are read for 90 days at first, and then from two weeks before the last sync', async () => {
  const readDays = jest.fn(async () => [{ date: '2027-06-09', value1: 6400 }]);
  const { sync } = await connect(['steps'], { readDays });
  const fetch = answerRequests(accepted);

  await sync();
  await sync();
  expect(readDays.mock.calls.map(([, since]) => since)).toEqual(['2027-03-13', '2027-05-27']);
  expect(bodiesOf(fetch)[1].items).toEqual([
    {
      type: 'steps',
      externalId: 'steps:2027-06-09',
      value1: 6400,
      takenAt: '2027-06-09T12:00:00.000Z',
    },
  ]);
});
