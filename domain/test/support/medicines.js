import { MEDICINE_DEFAULTS } from '../../src/schemas/medicines.js';

/** A medicine as the API gives it, added long ago. */
export const medicineWith = details => ({
  ...MEDICINE_DEFAULTS,
  id: 'm1',
  name: 'Amlodipine',
  times: ['08:00'],
  stockCount: 9999,
  startDate: '2020-01-01',
  endDate: null,
  timeZone: 'UTC',
  scheduleFrom: '2019-01-01T00:00:00.000Z',
  carriedDoses: {},
  logs: [],
  ...details,
});

/** The instant for '05-10 08:00', in 2027 and UTC. 10 May is a Monday. */
export const utc = dayAndTime => `2027-${dayAndTime.replace(' ', 'T')}:00.000Z`;

export const logOf = (scheduledAt, status = 'taken', loggedAt = scheduledAt) => ({
  medicineId: 'm1',
  scheduledAt,
  status,
  loggedAt,
});
