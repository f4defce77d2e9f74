import fc from 'fast-check';
import { reschedule, startSchedule } from '../../src/medicines/reschedule.js';
import { dosesBetween } from '../../src/medicines/schedule.js';
import { MEDICINE_DEFAULTS } from '../../src/schemas/medicines.js';
import { spanOfDates } from '../../src/time.js';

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
  unaskedDoses: {},
  logs: [],
  ...details,
});

/** A medicine as a tablet on 0.2.0 stored it. */
export const storedBy020 = details => {
  const { unaskedDoses, unitsByTime, steps, ...stored } = medicineWith(details);
  return stored;
};

/** The instant for '05-10 08:00', in 2027 and UTC. 10 May is a Monday. */
export const utc = dayAndTime => `2027-${dayAndTime.replace(' ', 'T')}:00.000Z`;

export const logOf = (scheduledAt, status = 'taken', loggedAt = scheduledAt) => ({
  id: `${status} ${scheduledAt} ${loggedAt}`,
  medicineId: 'm1',
  scheduledAt,
  status,
  loggedAt,
});

export const addedAt = (now, details) =>
  medicineWith({ ...details, ...startSchedule(medicineWith(details), now) });

export const dosesOn = (medicine, from, to = from) => {
  const { start, end } = spanOfDates(from, to, medicine.timeZone);
  return dosesBetween(medicine, start, end);
};

export const edit = (before, changes, now) => {
  const after = { ...before, ...changes };
  return { ...after, ...reschedule(before, after, now) };
};

export const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
export const instants = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});
export const hoursBetween = (min, max) =>
  fc.uniqueArray(
    fc.integer({ min, max }).map(hour => `${String(hour).padStart(2, '0')}:30`),
    { minLength: 1, maxLength: 4 },
  );
