import { Refusal } from '@ambervial/domain/errors';
import { minutesByDay } from '@ambervial/domain/health/deviceRecords';
import { dateIn, startOfDate } from '@ambervial/domain/time';
import {
  isHealthDataAvailable,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { deviceTimeZone } from '../../utils/deviceTimeZone';

const PAGE_SIZE = 1000;
const NO_LIMIT = 0;

const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

// Without a unit, HealthKit answers in the person's own, which may be pounds.
const QUANTITIES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  heart_rate: {
    identifier: 'HKQuantityTypeIdentifierHeartRate',
    unit: 'count/min',
    statistic: 'discreteAverage',
  },
  glucose: {
    identifier: 'HKQuantityTypeIdentifierBloodGlucose',
    unit: 'mmol<180.15588000005408>/l',
  },
  steps: {
    identifier: 'HKQuantityTypeIdentifierStepCount',
    unit: 'count',
    statistic: 'cumulativeSum',
  },
};

// Asking for the blood pressure correlation itself, or for one half alone, raises a native exception.
const TO_READ = [
  SYSTOLIC,
  DIASTOLIC,
  ...Object.values(QUANTITIES).map(quantity => quantity.identifier),
  'HKWorkoutTypeIdentifier',
];

const open = () => {
  if (!isHealthDataAvailable()) {
    throw new Refusal('health.sync.unavailable');
  }
};

const filterFrom = date => ({ date: { startDate: startOfDate(date, deviceTimeZone()) } });

const identityOf = sample => ({ externalId: sample.uuid, takenAt: sample.startDate.toISOString() });

const readPressures = async options => {
  const { correlations, ...page } = await queryCorrelationSamplesWithAnchor(
    'HKCorrelationTypeIdentifierBloodPressure',
    options,
  );
  const records = correlations.map(correlation => {
    const [systolic, diastolic] = [SYSTOLIC, DIASTOLIC].map(half =>
      correlation.objects.find(sample => sample.quantityType === half),
    );
    // This query takes no unit. The server refuses any but mmHg.
    return {
      ...identityOf(correlation),
      value1: systolic.quantity,
      value2: diastolic.quantity,
      unit: systolic.unit,
    };
  });
  return { ...page, records };
};

const readQuantities = async ({ identifier, unit }, options) => {
  const { samples, ...page } = await queryQuantitySamplesWithAnchor(identifier, {
    ...options,
    unit,
  });
  return {
    ...page,
    records: samples.map(sample => ({ ...identityOf(sample), value1: sample.quantity })),
  };
};

const readChanges = async (type, { since, cursor }) => {
  const read = position => {
    const options = { limit: PAGE_SIZE, filter: filterFrom(since), ...position };
    return type === 'bp' ? readPressures(options) : readQuantities(QUANTITIES[type], options);
  };
  // A stored anchor may be rejected, and reading again from the start is safe.
  const { records, deletedSamples, newAnchor } = await (cursor
    ? read({ anchor: cursor }).catch(() => read())
    : read());

  return {
    records,
    deletedIds: deletedSamples.map(sample => sample.uuid),
    cursor: newAnchor,
    hasMore: records.length + deletedSamples.length > 0,
  };
};

const readWorkoutDays = async since => {
  const { workouts } = await queryWorkoutSamplesWithAnchor({
    limit: NO_LIMIT,
    filter: filterFrom(since),
  });
  const spans = workouts.map(proxy => {
    const { startDate, endDate, duration } = proxy.toJSON();
    proxy.dispose();
    return { start: startDate.getTime(), end: endDate.getTime(), minutes: duration.quantity / 60 };
  });
  return minutesByDay(spans, deviceTimeZone());
};

// Statistics count a phone and a watch once, where their samples would count twice.
const readStatisticDays = async ({ identifier, unit, statistic }, since) => {
  const zone = deviceTimeZone();
  const filter = filterFrom(since);
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    [statistic],
    filter.date.startDate,
    { day: 1 },
    { unit, filter },
  );
  return days.map(day => ({
    date: dateIn(day.startDate, zone),
    value1: (day.sumQuantity ?? day.averageQuantity)?.quantity ?? 0,
  }));
};

const readDays = async (type, since) => {
  const days = await (type === 'active_minutes'
    ? readWorkoutDays(since)
    : readStatisticDays(QUANTITIES[type], since));
  // What runs past midnight into the first day brings a part of the day before, which must not pass for its total.
  return days.filter(({ date }) => date >= since);
};

/** HealthKit, read-only. docs/guide/health.md describes the interface. */
export const healthStore = {
  name: 'appleHealth',
  requestAccess: async () => {
    open();
    await requestAuthorization({ toRead: TO_READ });
  },
  // HealthKit does not tell what was denied: such a type reads as empty.
  readableTypes: async () => {
    open();
    return ['bp', ...Object.keys(QUANTITIES), 'active_minutes'];
  },
  readChanges,
  readDays,
  openSettings: () => Linking.openURL('x-apple-health://'),
};
