import { daysLeft, isDiscardDue, lastsToEnd, needsRefillCard } from '../medicines/refills.js';
import { isCurrent } from '../medicines/schedule.js';

export const isNeededSoon = (medicine, now) =>
  needsRefillCard(medicine, now) || isDiscardDue(medicine, now);

/** The medicines that a person takes now, in the order in which they will need more. */
export const soonestFirst = (medicines, now) =>
  medicines
    .filter(medicine => isCurrent(medicine, now))
    .map(medicine => ({
      medicine,
      isNeeded: isNeededSoon(medicine, now),
      days: (lastsToEnd(medicine, now) ? null : daysLeft(medicine, now)) ?? Number.MAX_VALUE,
    }))
    .sort((one, other) => other.isNeeded - one.isNeeded || one.days - other.days)
    .map(({ medicine }) => medicine);
