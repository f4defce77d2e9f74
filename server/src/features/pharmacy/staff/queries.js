import { raw, sql } from '../../../db/query.js';

/** The name that a member of staff had at a time, given the columns that hold the membership and the time. */
export const staffNameAt = (membershipColumn, timeColumn) => sql`coalesce(
  (SELECT name FROM former_staff_names
    WHERE membership_id = ${raw(membershipColumn)} AND used_until > ${raw(timeColumn)} ORDER BY used_until LIMIT 1),
  (SELECT staff_name FROM memberships WHERE id = ${raw(membershipColumn)}))`;
