import { sumOf } from '../money.js';
import { addDays, dateIn, daysBetween, HOUR_MS, spanOfDates } from '../time.js';
import { dosageFor, plannedUnitsOf } from './dosage.js';
import { dosesBetween, isoOf, isScheduled, missedAt, openFrom, unaskedOf } from './schedule.js';

// Last night's dose can still be logged from Today in the morning.
const LOOK_BACK_MS = 16 * HOUR_MS;

const unloggedStatus = (scheduledAt, now) => {
  if (scheduledAt > isoOf(now)) {
    return 'upcoming';
  }
  return scheduledAt < openFrom(now) ? 'missed' : 'overdue';
};

const within = (doses, { start, end }) => {
  const [from, until] = [isoOf(start), isoOf(end)];
  return doses.filter(({ scheduledAt }) => scheduledAt >= from && scheduledAt < until);
};

const dosesOf = (medicine, span, now) => {
  const unasked = unaskedOf(medicine)
    .filter(scheduledAt => isScheduled(medicine, now) && scheduledAt <= isoOf(now))
    .map(scheduledAt => ({ scheduledAt, status: 'unasked' }));
  const asked = dosesBetween(medicine, span.start, span.end).map(scheduledAt => ({
    scheduledAt,
    status: unloggedStatus(scheduledAt, now),
  }));
  const planned = [...within(unasked, span), ...asked];
  const logged = within(medicine.logs, span);
  const byTime = new Map([...planned, ...logged].map(dose => [dose.scheduledAt, dose]));

  return [...byTime.values()].map(dose => ({
    ...dosageFor(medicine, dose.scheduledAt),
    planned: true,
    ...dose,
    medicine,
    key: `${medicine.id} ${dose.scheduledAt}`,
  }));
};

/** Every dose in a span, by time: as its log says, or else upcoming, overdue, missed or unasked. */
export const dosesIn = (medicines, span, now) =>
  medicines
    .flatMap(medicine => dosesOf(medicine, span, now))
    .sort(
      (one, other) =>
        Date.parse(one.scheduledAt) - Date.parse(other.scheduledAt) ||
        one.medicine.name.localeCompare(other.medicine.name),
    );

export const isLogged = dose => dose.status === 'taken' || dose.status === 'skipped';

/** How much the scheduled ones among some doses come to, whatever was taken. */
export const plannedUnitsIn = doses =>
  sumOf(doses.filter(dose => dose.planned).map(plannedUnitsOf)).toNumber();

/** When a dose was taken, if that is known. One that was logged late says only that it was. */
export const timeTaken = ({ status, takenAt, planned, scheduledAt, loggedAt }) => {
  if (status !== 'taken') {
    return undefined;
  }
  const whenLogged = loggedAt < missedAt(scheduledAt) ? loggedAt : undefined;
  return takenAt ?? (planned ? whenLogged : scheduledAt);
};

/** Each date from `from` to `to`, as `{date, doses}`. */
export const dosesByDate = (medicines, { from, to, timeZone }, now) => {
  const doses = dosesIn(medicines, spanOfDates(from, to, timeZone), now);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day)).map(
    date => ({
      date,
      doses: within(doses, spanOfDates(date, date, timeZone)),
    }),
  );
};

/**
 * Today's doses: those `unlogged` though due (overdue before missed), those for `later`, `earlier` ones that were
 * never asked for, and those `logged`.
 */
export const agendaOf = (medicines, now, timeZone) => {
  const today = dateIn(now, timeZone);
  const { start, end } = spanOfDates(today, today, timeZone);
  const doses = dosesIn(
    medicines,
    { start: Math.min(start, new Date(now) - LOOK_BACK_MS), end },
    now,
  );
  const withStatus = status => doses.filter(dose => dose.status === status);

  return {
    unlogged: [
      ...withStatus('overdue'),
      ...withStatus('missed').filter(dose => dose.medicine.active),
    ],
    later: withStatus('upcoming'),
    earlier: within(withStatus('unasked'), { start, end }),
    logged: doses.filter(
      dose => isLogged(dose) && [dose.scheduledAt, dose.loggedAt].some(at => new Date(at) >= start),
    ),
  };
};
