import { dosesBetween, isoOf, openFrom } from './schedule.js';

const unloggedStatus = (scheduledAt, now) => {
  if (scheduledAt > isoOf(now)) {
    return 'upcoming';
  }
  return scheduledAt < openFrom(now) ? 'missed' : 'overdue';
};

const dosesOf = (medicine, { start, end }, now) => {
  const [from, until] = [isoOf(start), isoOf(end)];
  const planned = dosesBetween(medicine, start, end).map(scheduledAt => ({
    scheduledAt,
    status: unloggedStatus(scheduledAt, now),
    units: medicine.unitsPerDose,
    planned: true,
  }));
  const logged = medicine.logs.filter(log => log.scheduledAt >= from && log.scheduledAt < until);
  const byTime = new Map([...planned, ...logged].map(dose => [dose.scheduledAt, dose]));

  return [...byTime.values()].map(dose => ({
    ...dose,
    medicine,
    key: `${medicine.id} ${dose.scheduledAt}`,
  }));
};

/** Every dose in a span, by time: as its log says, or else upcoming, overdue or missed. */
export const dosesIn = (medicines, span, now) =>
  medicines
    .flatMap(medicine => dosesOf(medicine, span, now))
    .sort(
      (one, other) =>
        one.scheduledAt.localeCompare(other.scheduledAt) ||
        one.medicine.name.localeCompare(other.medicine.name),
    );

export const isLogged = dose => dose.status === 'taken' || dose.status === 'skipped';
