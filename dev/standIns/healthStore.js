import { surroundings } from './surroundings';

const TYPES = ['bp', 'weight', 'heart_rate', 'glucose', 'steps', 'active_minutes'];
const PAGE_SIZE = 20;

/**
 * A health store kept in the surroundings. `healthLog` lists every record as it was written, where one with
 * `deleted` removes those before it with its `externalId`. `healthDays` holds `{type, date, value1}`.
 */
export const healthStore = {
  name: 'healthConnect',
  requestAccess: async () => surroundings.set({ healthRequested: true }),
  readableTypes: async () => {
    const { healthRequested, healthDenied } = surroundings.get();
    return healthRequested && !healthDenied ? TYPES : [];
  },
  readChanges: async (type, { since, cursor = 0 }) => {
    const { healthLog = [] } = surroundings.get();
    const log = healthLog.filter(entry => entry.type === type);
    const page = log.slice(cursor, cursor + PAGE_SIZE);
    return {
      records: page.filter(entry => !entry.deleted && entry.takenAt >= since),
      deletedIds: page.filter(entry => entry.deleted).map(entry => entry.externalId),
      cursor: cursor + page.length,
      hasMore: cursor + page.length < log.length,
    };
  },
  readDays: async (type, since) => {
    const { healthDays = [] } = surroundings.get();
    return healthDays.filter(day => day.type === type && day.date >= since);
  },
  openSettings: () => document.querySelector('#drawer details').setAttribute('open', ''),
};
