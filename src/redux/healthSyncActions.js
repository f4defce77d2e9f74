import { Refusal } from '@ambervial/domain/errors';
import {
  dayReadings,
  FIRST_SYNC_DAYS,
  firstDayToRead,
  SYNCED_BY_DAY,
} from '@ambervial/domain/health/deviceRecords';
import { LIMITS } from '@ambervial/domain/limits';
import { dateIn, lastDays } from '@ambervial/domain/time';
import { api } from '../api/api';
import { callServer } from '../api/client';
import {
  storeConnected,
  storeDisconnected,
  syncFinished,
  typeSynced,
} from './slices/healthSyncSlice';

const REFUSALS_KEPT = 5;

const inBatches = list =>
  Array.from({ length: Math.ceil(list.length / LIMITS.bulkItems) }, (_, index) =>
    list.slice(index * LIMITS.bulkItems, (index + 1) * LIMITS.bulkItems),
  );

const readPage = async (healthStore, type, { since, cursor, zone }) => {
  if (!SYNCED_BY_DAY.includes(type)) {
    return healthStore.readChanges(type, { since, cursor });
  }
  const now = Date.now();
  const figures = await healthStore.readDays(type, firstDayToRead(since, cursor));
  return {
    records: dayReadings(type, figures, { now, zone }),
    deletedIds: [],
    cursor: dateIn(now, zone),
  };
};

const sendPage = async (context, { records, deletedIds }, tally) => {
  const bodies = [
    ...inBatches(records.map(record => ({ ...record, type: tally.type }))).map(items => ({
      items,
    })),
    ...inBatches(deletedIds).map(deletedExternalIds => ({ items: [], deletedExternalIds })),
  ];
  for (const body of bodies) {
    const { data, error } = await callServer(context, {
      url: '/measurements/bulk',
      method: 'POST',
      body,
    });
    if (error) {
      throw new Refusal('health.sync.stopped', { reason: error.message });
    }
    const refusals = data.refused.map(({ index, ...refusal }) => ({
      ...body.items[index],
      ...refusal,
    }));
    tally.added += data.added;
    tally.updated += data.updated;
    tally.removed += data.removed;
    tally.refused += refusals.length;
    tally.refusals = [...tally.refusals, ...refusals].slice(-REFUSALS_KEPT);
  }
};

const syncType = (type, zone) => async (dispatch, getState, context) => {
  const { since, cursors } = getState().healthSync;
  const tally = { type, added: 0, updated: 0, removed: 0, refused: 0, refusals: [] };
  let page = { cursor: cursors[type] };
  try {
    do {
      if (!getState().healthSync.since) {
        throw new Refusal('health.sync.denied');
      }
      page = await readPage(context.device.healthStore, type, { since, zone, cursor: page.cursor });
      await sendPage(context, page, tally);
    } while (page.hasMore);
  } catch (error) {
    // A refusal ends the sync. Any other fault is one type's, and must not hold up the rest.
    if (error instanceof Refusal) {
      throw error;
    }
    return { ...tally, failed: true };
  }
  dispatch(typeSynced({ type, cursor: page.cursor }));
  return tally;
};

/** Asks the platform for read access, once the person has said that the records here are their own. */
export const connectHealthStore =
  zone =>
  async (dispatch, getState, { device: { healthStore } }) => {
    await healthStore.requestAccess();
    if ((await healthStore.readableTypes()).length === 0) {
      throw new Refusal('health.sync.denied');
    }
    dispatch(storeConnected(lastDays(FIRST_SYNC_DAYS, dateIn(Date.now(), zone)).from));
  };

/** Sends the server what changed in the store. A type's cursor moves only once the server holds all of its pages. */
export const syncHealthStore =
  (zone, onProgress) =>
  async (dispatch, getState, { device: { healthStore } }) => {
    const types = await healthStore.readableTypes();
    if (types.length === 0) {
      dispatch(storeDisconnected());
      throw new Refusal('health.sync.denied');
    }
    const tallies = [];
    try {
      for (const type of types) {
        onProgress?.({ type, share: tallies.length / types.length });
        tallies.push(await dispatch(syncType(type, zone)));
      }
    } finally {
      dispatch(api.util.invalidateTags(['measurement']));
    }
    dispatch(syncFinished({ at: new Date().toISOString(), tallies }));
  };
