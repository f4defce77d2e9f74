import { amountsOn, hasOneAmount } from '../regimens/amounts.js';
import { running, scheduleOn } from './schedule.js';
import { nearestSlot, slotsOn, unitsAt } from './unitsAt.js';

const hasItsTime = (dose, slot) => slot.at === dose.at;
const hasItsAmount = (dose, slot) => slot.units === dose.units;
const wasUsedByIt = (dose, slot) => dose.isPast && hasItsAmount(dose, slot);
const isAny = () => true;

/** Gives each dose the amount of a slot of its own, by the first test that finds one. A dose left over keeps its own. */
const shareOut = (doses, slots, tests) => {
  const slotOf = new Map();
  for (const fits of tests) {
    for (const dose of doses.filter(other => !slotOf.get(other))) {
      const given = [...slotOf.values()];
      const free = slots.filter(slot => !given.includes(slot) && fits(dose, slot));
      slotOf.set(dose, nearestSlot(free, dose.at));
    }
  }
  return doses.map(dose => [dose.at, (slotOf.get(dose) ?? dose).units]);
};

const amountsInAnyOrder = (medicine, date) =>
  String(
    amountsOn(medicine, date)
      .map(({ units }) => units)
      .sort(),
  );

/**
 * The amounts of the doses that an edit has carried, by instant. When only the times or the zone moved, the day keeps
 * its amounts: a morning's 18 units that were taken are not asked for again at the morning's new time.
 */
export const carryUnits = (before, after, now) => {
  if (hasOneAmount(before) && hasOneAmount(after)) {
    return {};
  }
  const isLogged = at => before.logs.some(log => log.scheduledAt === at);

  const unitsOn = ([date, asked]) => {
    const slots = scheduleOn(running(after), date).length > 0 ? slotsOn(after, date) : [];
    const doses = [...(after.unaskedDoses[date] ?? []).filter(isLogged), ...asked].map(at => ({
      at,
      units: unitsAt(before, at),
      isPast: at <= now || isLogged(at),
    }));
    const isOnlyMoved =
      amountsInAnyOrder(before, date) === amountsInAnyOrder(after, date) &&
      doses.some(dose => !slots.some(slot => hasItsTime(dose, slot)));

    return shareOut(doses, slots, [
      ...(isOnlyMoved ? [wasUsedByIt] : []),
      hasItsTime,
      hasItsAmount,
      isAny,
    ]);
  };
  return Object.fromEntries(Object.entries(after.carriedDoses).flatMap(unitsOn));
};
