import { sumOf } from '../money.js';
import { DAY_MS } from '../time.js';
import { dosageFor } from './dosage.js';
import { timeTaken } from './doses.js';
import { isCurrent, isoOf, startsLater } from './schedule.js';

export const isTakenAsNeeded = (medicine, now) =>
  medicine.schedule === 'as_needed' && isCurrent(medicine, now) && !startsLater(medicine, now);

/** A dose that no schedule asked for, ready to be logged. */
export const extraDose = (medicine, instant) => {
  const scheduledAt = isoOf(instant);
  return { ...dosageFor(medicine, scheduledAt), medicine, scheduledAt };
};

const takenDoses = ({ logs }) =>
  logs
    .filter(log => log.status === 'taken')
    .map(log => ({ at: timeTaken(log) ?? log.scheduledAt, units: log.units }));

/** A medicine comes with its recent logs, and with `lastTakenBefore` for the time before them. */
export const lastTakenAt = medicine =>
  [...takenDoses(medicine).map(({ at }) => at), medicine.lastTakenBefore]
    .filter(Boolean)
    .sort()
    .at(-1);

/** The units taken in the 24 hours up to `now`, and since: a screen's clock runs behind a dose just logged. */
export const unitsInLastDay = (medicine, now) =>
  sumOf(
    takenDoses(medicine)
      .filter(({ at }) => at > isoOf(now, -DAY_MS))
      .map(({ units }) => units),
  ).toNumber();

/** Whether one more dose would pass the maximum that the person copied from the label. */
export const wouldPassMaximum = (medicine, now) =>
  Boolean(medicine.maxPerDay) &&
  sumOf([unitsInLastDay(medicine, now), medicine.unitsPerDose]).gt(medicine.maxPerDay);
