import { inUseAt } from '@ambervial/domain/formerValues';
import { spanOfDates } from '@ambervial/domain/time';
import { FormerTimeZone } from '../../../db/models/index.js';

const formerZonesOf = branches =>
  FormerTimeZone.findAll({
    where: { branchId: branches.map(({ id }) => id) },
    order: ['usedUntil'],
    raw: true,
  });

/** Gives `zoneAt(branchId, instant)`: the time zone that one of the branches had then. */
export const readZoneHistory = async branches => {
  const formerZones = await formerZonesOf(branches);
  return (branchId, instant) => {
    const ownZones = formerZones.filter(zone => zone.branchId === branchId);
    return (inUseAt(ownZones, instant) ?? branches.find(({ id }) => id === branchId)).timeZone;
  };
};

/** Gives each branch its `dayEnd`: the instant at which a date ended there, in the zone that it had then. */
export const withDayEnds = async (branches, date) => {
  const endIn = ({ timeZone }) => spanOfDates(date, date, timeZone).end;
  const formerZones = await formerZonesOf(branches);
  return branches.map(branch => {
    const zone = formerZones.find(one => one.branchId === branch.id && one.usedUntil >= endIn(one));
    return { ...branch, dayEnd: endIn(zone ?? branch) };
  });
};
