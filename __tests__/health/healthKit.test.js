import * as library from '@kingstinct/react-native-healthkit';
import { healthStore } from '../../src/device/healthStore/index.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: jest.fn(),
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const since = '2027-06-08';
const june = (day, hour = 0, minute = 0) => new Date(2027, 5, day, hour, minute);
const quantityType = name => `HKQuantityTypeIdentifier${name}`;
const page = given => ({ samples: [], deletedSamples: [], newAnchor: 'next', ...given });
const weight = {
  uuid: 'scale',
  quantity: 80,
  unit: 'kg',
  startDate: june(9, 7),
  endDate: june(9, 7),
};

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
});

test('only read access is asked for, with both halves of blood pressure and never their correlation', async () => {
  await healthStore.requestAccess();
  const quantities = [
    'BloodPressureSystolic',
    'BloodPressureDiastolic',
    'BodyMass',
    'HeartRate',
    'BloodGlucose',
    'StepCount',
  ];
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [...quantities.map(quantityType), 'HKWorkoutTypeIdentifier'],
  });
});

test('on a tablet without Health nothing is asked', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  await expect(healthStore.requestAccess()).rejects.toMatchObject({
    code: 'health.sync.unavailable',
  });
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

test('a first read names its unit and leaves the anchor out', async () => {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue(page({ samples: [weight] }));

  expect(await healthStore.readChanges('weight', { since })).toEqual({
    records: [{ externalId: 'scale', value1: 80, takenAt: june(9, 7).toISOString() }],
    deletedIds: [],
    cursor: 'next',
    hasMore: true,
  });
  expect(library.queryQuantitySamplesWithAnchor.mock.lastCall[1]).toStrictEqual({
    limit: 1000,
    unit: 'kg',
    filter: { date: { startDate: june(8) } },
  });
});

test('paging goes on after a page that holds only deletions', async () => {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue(
    page({ deletedSamples: [{ uuid: 'gone' }] }),
  );
  expect(await healthStore.readChanges('glucose', { since, cursor: 'old' })).toMatchObject({
    deletedIds: ['gone'],
    hasMore: true,
  });
});

test('a denied type reads as empty, which ends the paging and deletes nothing', async () => {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue(page());
  expect(await healthStore.readChanges('weight', { since, cursor: 'old' })).toMatchObject({
    records: [],
    deletedIds: [],
    hasMore: false,
  });
});

test('after a rejected anchor the read starts again without one', async () => {
  library.queryQuantitySamplesWithAnchor
    .mockRejectedValueOnce(new Error('Invalid anchor'))
    .mockResolvedValueOnce(page({ samples: [weight] }));

  expect(
    (await healthStore.readChanges('weight', { since, cursor: 'broken' })).records,
  ).toHaveLength(1);
  expect(library.queryQuantitySamplesWithAnchor.mock.calls.map(([, { anchor }]) => anchor)).toEqual(
    ['broken', undefined],
  );
});

test('a blood pressure takes its halves by type, in whatever order they come', async () => {
  const half = (name, quantity) => ({
    quantityType: quantityType(`BloodPressure${name}`),
    quantity,
    unit: 'mmHg',
  });
  const correlation = {
    uuid: 'cuff',
    startDate: june(9, 7),
    objects: [half('Diastolic', 78), half('Systolic', 124)],
  };
  library.queryCorrelationSamplesWithAnchor.mockResolvedValue({
    correlations: [correlation],
    deletedSamples: [],
    newAnchor: 'next',
  });

  expect((await healthStore.readChanges('bp', { since })).records).toMatchObject([
    { externalId: 'cuff', value1: 124, value2: 78, unit: 'mmHg' },
  ]);
});

test.each([
  ['steps', 'cumulativeSum', 'sumQuantity'],
  ['heart_rate', 'discreteAverage', 'averageQuantity'],
])(
  '%s comes as a %s for each day, without the part of a day before the first',
  async (type, statistic, field) => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue(
      [7, 9].map(day => ({ startDate: june(day), [field]: { quantity: 70 }, sources: [] })),
    );

    expect(await healthStore.readDays(type, since)).toEqual([{ date: '2027-06-09', value1: 70 }]);
    expect(library.queryStatisticsCollectionForQuantity.mock.lastCall.slice(1, 4)).toEqual([
      [statistic],
      june(8),
      { day: 1 },
    ]);
  },
);

test('workouts count without their overlaps and pauses, and their native objects are released', async () => {
  const workout = (startDate, endDate, minutes) => ({
    toJSON: () => ({ startDate, endDate, duration: { quantity: minutes * 60, unit: 's' } }),
    dispose: jest.fn(),
  });
  const workouts = [
    workout(june(9, 8, 10), june(9, 8, 40), 30),
    workout(june(9, 8), june(9, 8, 30), 30),
    workout(june(9, 17), june(9, 18), 45),
  ];
  library.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts,
    deletedSamples: [],
    newAnchor: 'next',
  });

  expect(await healthStore.readDays('active_minutes', since)).toEqual([
    { date: '2027-06-09', value1: 85 },
  ]);
  workouts.forEach(({ dispose }) => expect(dispose).toHaveBeenCalledTimes(1));
});
