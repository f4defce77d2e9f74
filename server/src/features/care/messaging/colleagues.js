import { queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';

export const listColleagues = async staff =>
  wholeList(
    await queryRows(sql`
    SELECT profile_id AS id, min(staff_name) AS name, array_agg(DISTINCT role) AS roles FROM memberships
    WHERE tenant_id = ${staff.tenantId} AND active AND profile_id <> ${staff.profileId}
    GROUP BY profile_id ORDER BY name`),
  );
