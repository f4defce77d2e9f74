import { inUseAt } from '@ambervial/domain/formerValues';
import { spanOfDates } from '@ambervial/domain/time';
import { FormerTimeZone } from '../../../db/models/index.js';

/** Gives `zoneAt(branchId, instant)`: the time zone that one of the branches had then. */
export const readZoneHistory = async branches => {
  const formerZones = await FormerTimeZone.findAll({
    where: { branchId: branches.map(({ id }) => id) },
    raw: true,
  });
  return (branchId, instant) => {
    const ownZones = formerZones.filter(zone => zone.branchId === branchId);
    return (inUseAt(ownZones, instant) ?? branches.find(({ id }) => id === branchId)).timeZone;
  };
};

/** The instant at which a date ended at a branch, in the zone that it had then. */
export const endOfDayAt = async (branch, date) => {
  const endIn = ({ timeZone }) => spanOfDates(date, date, timeZone).end;
  const zones = await FormerTimeZone.findAll({
    where: { branchId: branch.id },
    order: ['usedUntil'],
  });
  return endIn(zones.find(zone => zone.usedUntil >= endIn(zone)) ?? branch);
};
