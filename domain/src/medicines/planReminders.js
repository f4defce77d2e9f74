import { addDays, dateIn, daysBetween, startOfDate } from '../time.js';
import { isCounted } from './homeStock.js';
import { daysLeft, dosesUntilRefill, isSteady, lastsToEnd } from './refills.js';
import { dosesFrom, instantOf, isoOf, isScheduled, missedAt, openFrom } from './schedule.js';

/** Within what both iOS and Android keep for one app. */
export const MOST_PENDING = 50;

const REFILL_TIME = '10:00';

/** The next times at which something is still to be taken. Medicines due together share one. */
const nextRounds = (medicines, from, count) => {
  const queues = medicines.map(medicine => {
    const doses = dosesFrom(medicine, from);
    return { medicine, doses, next: doses.next().value };
  });
  const rounds = [];

  while (rounds.length < count && queues.some(queue => queue.next)) {
    const [scheduledAt] = queues.map(queue => queue.next).sort();
    const medicineIds = [];
    for (const queue of queues.filter(({ next }) => next === scheduledAt)) {
      queue.next = queue.doses.next().value;
      if (!queue.medicine.logs.some(log => log.scheduledAt === scheduledAt)) {
        medicineIds.push(queue.medicine.id);
      }
    }
    if (medicineIds.length > 0) {
      rounds.push({ scheduledAt, medicineIds });
    }
  }
  return rounds;
};

/** When a refill becomes due, if that is within the `rounds` and every dose until then is taken. */
const refillDueAt = (medicine, rounds, now) => {
  if (isSteady(medicine, now)) {
    const doses = rounds
      .filter(round => round.medicineIds.includes(medicine.id))
      .map(round => round.scheduledAt);
    return [isoOf(now), ...doses][dosesUntilRefill(medicine, doses)];
  }
  const { refillThreshold, timeZone } = medicine;
  const days = daysLeft(medicine, now) - refillThreshold;
  if (days <= 0) {
    return isoOf(now);
  }
  const [today, lastDate] = [now, rounds.at(-1)?.scheduledAt ?? now].map(at =>
    dateIn(at, timeZone),
  );
  return days <= daysBetween(today, lastDate) && isoOf(startOfDate(addDays(today, days), timeZone));
};

/** The first morning on which a refill is due. */
const refillTime = (medicine, rounds, now) => {
  const dueAt = refillDueAt(medicine, rounds, now);
  if (!dueAt || lastsToEnd(medicine, now)) {
    return undefined;
  }
  const { timeZone } = medicine;
  return [0, 1]
    .map(days => instantOf(addDays(dateIn(dueAt, timeZone), days), REFILL_TIME, timeZone))
    .find(at => at > dueAt && at > isoOf(now));
};

/**
 * The soonest reminders as of `now`, each `{kind, at}`, with `scheduledAt` and `medicineIds` for doses.
 * If more would follow, the final one is of the kind `last`. `snoozes` maps a dose's time to a later one.
 * The medicines whose ids are `onOrder` need no refill reminder.
 */
export const planReminders = (
  medicines,
  now,
  { snoozes = {}, onOrder = [], limit = MOST_PENDING } = {},
) => {
  const rounds = nextRounds(medicines, openFrom(now), limit + 1);
  const doses = rounds.map(round => {
    const at = snoozes[round.scheduledAt] ?? round.scheduledAt;
    return { ...round, at, kind: at < missedAt(round.scheduledAt) ? 'dose' : 'missed' };
  });
  const refillTimes = medicines
    .filter(isCounted)
    .filter(medicine => isScheduled(medicine, now) && !onOrder.includes(medicine.id))
    .map(medicine => refillTime(medicine, rounds, now));
  const refills = [...new Set(refillTimes.filter(Boolean))].map(at => ({ kind: 'refill', at }));

  const all = [...doses, ...refills].sort(
    (one, other) => Date.parse(one.at) - Date.parse(other.at),
  );
  return all.length > limit
    ? [...all.slice(0, limit - 1), { kind: 'last', at: all[limit - 1].at }]
    : all;
};
