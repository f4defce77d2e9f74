import { Refusal } from '@ambervial/domain/errors';
import { addDays, dateIn, startOfDate } from '@ambervial/domain/time';
import {
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { deviceTimeZone } from '../../utils/deviceTimeZone';

// `read` takes the values from a record, or from a day's aggregate.
const SOURCES = {
  bp: {
    recordType: 'BloodPressure',
    read: ({ systolic, diastolic }) => ({
      value1: systolic.inMillimetersOfMercury,
      value2: diastolic.inMillimetersOfMercury,
    }),
  },
  weight: { recordType: 'Weight', read: ({ weight }) => ({ value1: weight.inKilograms }) },
  heart_rate: { recordType: 'HeartRate', read: day => ({ value1: day.BPM_AVG }) },
  glucose: {
    recordType: 'BloodGlucose',
    read: ({ level }) => ({ value1: level.inMillimolesPerLiter }),
  },
  steps: { recordType: 'Steps', read: day => ({ value1: day.COUNT_TOTAL }) },
  active_minutes: {
    recordType: 'ExerciseSession',
    read: day => ({ value1: day.EXERCISE_DURATION_TOTAL.inSeconds / 60 }),
  },
};

const PERMISSIONS = [
  ...Object.values(SOURCES).map(source => source.recordType),
  'ReadHealthDataHistory',
].map(recordType => ({
  accessType: 'read',
  recordType,
}));

const DAYS_WITHOUT_HISTORY_ACCESS = 29;

const open = async () => {
  const status = await getSdkStatus();
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    throw new Refusal(
      status === SdkAvailabilityStatus.SDK_UNAVAILABLE
        ? 'health.sync.unavailable'
        : 'health.sync.needsUpdate',
    );
  }
  await initialize();
};

const explain = error => {
  if (error.code === 'PERMISSION_ERROR') {
    throw new Refusal('health.sync.denied');
  }
  // A spent quota has no code of its own.
  throw /quota/i.test(error.message) ? new Refusal('health.sync.quota') : error;
};

const rangeFrom = date => ({
  operator: 'between',
  startTime: startOfDate(date, deviceTimeZone()).toISOString(),
  endTime: new Date().toISOString(),
});

// The library never says whether older history was granted, so we try the long range and fall back.
const asFarBackAsAllowed = (since, read) =>
  read(rangeFrom(since)).catch(error => {
    const recent = addDays(dateIn(Date.now(), deviceTimeZone()), -DAYS_WITHOUT_HISTORY_ACCESS);
    return error.code === 'PERMISSION_ERROR' && since < recent
      ? read(rangeFrom(recent))
      : Promise.reject(error);
  });

const asReading = type => record => ({
  externalId: record.metadata.id,
  takenAt: record.time,
  ...SOURCES[type].read(record),
});

const readHistory = async (type, { changesToken, timeRangeFilter, pageToken }) => {
  const page = await readRecords(SOURCES[type].recordType, {
    timeRangeFilter,
    ...(pageToken && { pageToken }),
  });
  // Up to Android 13 the last page's token may be '' instead of missing.
  const hasMore = Boolean(page.pageToken);
  return {
    records: page.records.map(asReading(type)),
    deletedIds: [],
    cursor: hasMore
      ? { changesToken, timeRangeFilter, pageToken: page.pageToken }
      : { changesToken },
    hasMore,
  };
};

// The token is made first, so that what changes while the history is read is not lost.
const startAfresh = async (type, since) => {
  const { nextChangesToken: changesToken } = await getChanges({
    recordTypes: [SOURCES[type].recordType],
  });
  return asFarBackAsAllowed(since, timeRangeFilter =>
    readHistory(type, { changesToken, timeRangeFilter }),
  );
};

const readChanges = async (type, { since, cursor }) => {
  if (cursor?.pageToken) {
    return readHistory(type, cursor);
  }
  const changes = cursor && (await getChanges({ changesToken: cursor.changesToken }));
  if (!changes || changes.changesTokenExpired) {
    return startAfresh(type, since);
  }
  return {
    records: changes.upsertionChanges.map(change => change.record).map(asReading(type)),
    deletedIds: changes.deletionChanges.map(change => change.recordId),
    cursor: { changesToken: changes.nextChangesToken },
    hasMore: changes.hasMore,
  };
};

// Aggregates count a phone and a watch once, where their records would count twice.
const readDays = async (type, since) => {
  const { recordType, read } = SOURCES[type];
  const days = await asFarBackAsAllowed(since, timeRangeFilter =>
    aggregateGroupByPeriod({
      recordType,
      timeRangeFilter,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    }),
  );
  return days.map(({ startTime, result }) => ({ date: startTime.split('T')[0], ...read(result) }));
};

/** Health Connect, read-only. docs/guide/health.md describes the interface. */
export const healthStore = {
  name: 'healthConnect',
  requestAccess: async () => {
    await open();
    await requestPermission(PERMISSIONS);
  },
  readableTypes: async () => {
    await open();
    const granted = (await getGrantedPermissions()).filter(
      ({ accessType }) => accessType === 'read',
    );
    return Object.keys(SOURCES).filter(type =>
      granted.some(({ recordType }) => recordType === SOURCES[type].recordType),
    );
  },
  readChanges: (type, position) => readChanges(type, position).catch(explain),
  readDays: (type, since) => readDays(type, since).catch(explain),
  openSettings: () => openHealthConnectSettings(),
};
