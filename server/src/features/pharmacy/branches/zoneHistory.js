import { inUseAt } from '@ambervial/domain/formerValues';
import { spanOfDates } from '@ambervial/domain/time';
import { FormerTimeZone } from '../../../db/models/index.js';
import { raw, sql } from '../../../db/query.js';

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

/** SQL for what a branch's clock showed at the instant in `column`. Its `id` and `timeZone` may be SQL too. */
export const clockAt = ({ id, timeZone }, column) => sql`(${raw(column)} AT TIME ZONE coalesce(
  (SELECT time_zone FROM former_time_zones WHERE branch_id = ${id} AND used_until > ${raw(column)} ORDER BY used_until LIMIT 1),
  ${timeZone}))`;
