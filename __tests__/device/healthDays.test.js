import { queryStatisticsCollectionForQuantity } from '@kingstinct/react-native-healthkit';
import { aggregateGroupByPeriod } from 'react-native-health-connect';
import { healthStore as healthConnect } from '../../src/device/healthStore/index.android';
import { healthStore as healthKit } from '../../src/device/healthStore/index.ios';

// After a journey the stores count days in the new zone, while Hermes's Date stays in the one where the app started.
jest.mock('../../src/utils/deviceTimeZone', () => ({ deviceTimeZone: () => 'Australia/Eucla' }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {},
  aggregateGroupByPeriod: jest.fn(async () => []),
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  queryStatisticsCollectionForQuantity: jest.fn(async (type, statistics, startDate) => [
    { startDate, sumQuantity: { quantity: 4000 } },
  ]),
}));

const since = '2026-05-10';
const MIDNIGHT_THERE = '2026-05-09T15:15:00.000Z';

test('Health Connect’s days start at midnight where the tablet is', async () => {
  await healthConnect.readDays('steps', since);

  expect(aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter.startTime).toBe(MIDNIGHT_THERE);
});

test('HealthKit’s days start at midnight where the tablet is', async () => {
  expect(await healthKit.readDays('steps', since)).toEqual([{ date: since, value1: 4000 }]);
  expect(queryStatisticsCollectionForQuantity.mock.lastCall[2]).toEqual(new Date(MIDNIGHT_THERE));
});
