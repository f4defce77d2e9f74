import { addDays, dateIn, datesOf } from '../time.js';
import { askedOn, isoOf, isPlanned, msBetween } from './schedule.js';
import { leastGap } from './shortGap.js';

/** The dose nearest to a time that is off the schedule, if it is too near for both to be taken. */
const movedTo = (medicine, scheduledAt) => {
  if (!medicine.active || isPlanned(medicine, scheduledAt)) {
    return undefined;
  }
  const date = dateIn(scheduledAt, medicine.timeZone);
  const reach = leastGap(medicine) - 1;
  return datesOf({ from: addDays(date, -reach), to: addDays(date, reach) })
    .flatMap(day => askedOn(medicine, day))
    .sort((one, other) => msBetween(one, scheduledAt) - msBetween(other, scheduledAt))[0];
};

/** The times of the doses that a log or an undo may be about. */
export const timesMeant = (medicine, { scheduledAt }) =>
  [scheduledAt, movedTo(medicine, scheduledAt)].filter(Boolean);

/**
 * Gives the `scheduledAt` of the dose that a change is about, and its `existing` log among `logs`. A tablet that has
 * not heard of an edit takes a `planned` dose at its old time, and the dose must not then fall due at its new one.
 */
export const doseMeant = (medicine, logs, change) => {
  const [own, moved] = timesMeant(medicine, change).map(scheduledAt => ({
    scheduledAt,
    existing: logs.find(log => isoOf(log.scheduledAt) === scheduledAt),
  }));
  if (own.existing || !moved) {
    return own;
  }
  const ids = change.entryIds ?? [change.id];
  const wentThere = moved.existing?.entries?.some(({ id }) => ids.includes(id));
  const goesThere =
    change.planned && change.status === 'taken' && moved.existing?.status !== 'taken';
  return wentThere || goesThere ? moved : own;
};
