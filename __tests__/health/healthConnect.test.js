import * as library from 'react-native-health-connect';
import { healthStore } from '../../src/device/healthStore/index.android';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: jest.requireActual('react-native-health-connect').SdkAvailabilityStatus,
  aggregateGroupByPeriod: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const since = '2027-03-13';
const time = '2027-06-09T07:30:00Z';

const weight = (id, inKilograms) => ({ metadata: { id }, time, weight: { inKilograms } });
const changes = given => ({
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'fresh',
  hasMore: false,
  changesTokenExpired: false,
  ...given,
});
const failure = (code, message) => Object.assign(new Error(message), { code });

beforeEach(() => {
  jest.resetAllMocks();
  jest.setSystemTime(new Date(2027, 5, 10, 12));
  library.getSdkStatus.mockResolvedValue(3);
  library.getChanges.mockResolvedValue(changes());
});

test('only read access is asked for', async () => {
  await healthStore.requestAccess();
  expect(library.requestPermission).toHaveBeenCalledWith(
    [
      'BloodPressure',
      'Weight',
      'HeartRate',
      'BloodGlucose',
      'Steps',
      'ExerciseSession',
      'ReadHealthDataHistory',
    ].map(recordType => ({ accessType: 'read', recordType })),
  );
});

test.each([
  [1, 'health.sync.unavailable'],
  [2, 'health.sync.needsUpdate'],
])('with provider status %i nothing is asked', async (status, code) => {
  library.getSdkStatus.mockResolvedValue(status);
  await expect(healthStore.requestAccess()).rejects.toMatchObject({ code });
  expect(library.requestPermission).not.toHaveBeenCalled();
});

test('only the granted types are readable', async () => {
  library.getGrantedPermissions
    .mockResolvedValueOnce([{ accessType: 'read', recordType: 'Steps' }])
    .mockResolvedValueOnce([]);
  expect(await healthStore.readableTypes()).toEqual(['steps']);
  expect(await healthStore.readableTypes()).toEqual([]);
});

test('a first read makes its token before the history, and pages until an empty page token', async () => {
  library.readRecords
    .mockResolvedValueOnce({ records: [weight('a', 81)], pageToken: 'second' })
    .mockResolvedValueOnce({ records: [weight('b', 80)], pageToken: '' });
  const first = await healthStore.readChanges('weight', { since });
  jest.advanceTimersByTime(1000);
  const second = await healthStore.readChanges('weight', { since, cursor: first.cursor });

  expect(first).toMatchObject({
    records: [{ externalId: 'a', value1: 81, takenAt: time }],
    hasMore: true,
  });
  expect([second.cursor, second.hasMore]).toEqual([{ changesToken: 'fresh' }, false]);
  expect(library.getChanges.mock.invocationCallOrder[0]).toBeLessThan(
    library.readRecords.mock.invocationCallOrder[0],
  );
  const [[, firstRequest], [, secondRequest]] = library.readRecords.mock.calls;
  expect(secondRequest).toEqual({ ...firstRequest, pageToken: 'second' });
});

test('later reads give edits and deletions', async () => {
  const record = {
    metadata: { id: 'cuff' },
    time,
    systolic: { inMillimetersOfMercury: 124 },
    diastolic: { inMillimetersOfMercury: 78 },
  };
  library.getChanges.mockResolvedValue(
    changes({
      upsertionChanges: [{ record }],
      deletionChanges: [{ recordId: 'gone' }],
      hasMore: true,
    }),
  );

  expect(await healthStore.readChanges('bp', { since, cursor: { changesToken: 'old' } })).toEqual({
    records: [{ externalId: 'cuff', takenAt: time, value1: 124, value2: 78 }],
    deletedIds: ['gone'],
    cursor: { changesToken: 'fresh' },
    hasMore: true,
  });
});

test('an expired token leads to a new one and a new read of the history', async () => {
  library.getChanges.mockResolvedValueOnce(
    changes({ changesTokenExpired: true, nextChangesToken: '' }),
  );
  library.readRecords.mockResolvedValue({
    records: [
      {
        metadata: { id: 'meter' },
        time,
        level: { inMillimolesPerLiter: 5.5, inMilligramsPerDeciliter: 99 },
      },
    ],
  });

  expect(
    await healthStore.readChanges('glucose', { since, cursor: { changesToken: 'old' } }),
  ).toMatchObject({
    records: [{ value1: 5.5 }],
    deletedIds: [],
    cursor: { changesToken: 'fresh' },
  });
  expect(library.getChanges).toHaveBeenLastCalledWith({ recordTypes: ['BloodGlucose'] });
});

test.each([
  ['steps', { COUNT_TOTAL: 6400 }, 6400],
  ['heart_rate', { BPM_AVG: 71, BPM_MAX: 140 }, 71],
  ['active_minutes', { EXERCISE_DURATION_TOTAL: { inSeconds: 1800 } }, 30],
])('%s comes as one figure for each local day', async (type, result, value1) => {
  library.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-06-09T00:00', endTime: '2027-06-10T00:00', result },
  ]);

  expect(await healthStore.readDays(type, since)).toEqual([{ date: '2027-06-09', value1 }]);
  expect(library.aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter.startTime).toBe(
    new Date(2027, 2, 13).toISOString(),
  );
});

test('without access to older history, the last 30 days are read', async () => {
  library.aggregateGroupByPeriod
    .mockRejectedValueOnce(failure('PERMISSION_ERROR'))
    .mockResolvedValueOnce([]);
  await healthStore.readDays('steps', since);
  expect(library.aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter.startTime).toBe(
    new Date(2027, 4, 12).toISOString(),
  );
});

test.each([
  ['health.sync.denied', failure('PERMISSION_ERROR', 'Caller lacks permission')],
  ['health.sync.quota', failure('UNDERLYING_ERROR', 'API call quota exceeded')],
])('a failed read is explained as %s', async (code, error) => {
  library.getChanges.mockRejectedValue(error);
  await expect(healthStore.readChanges('weight', { since })).rejects.toMatchObject({ code });
});
