import { AUDIT_TOPICS } from '@ambervial/domain/admin/auditTopics';
import { branchOf } from '@ambervial/domain/branchReach';
import { betweenDates } from '../../../db/betweenDates.js';
import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { staffNameAt } from '../staff/queries.js';
import { isWithinReach } from '../staff/reach.js';

export const listAuditLogs = (staff, { branchId, actorId, topic, from, to, timeZone, ...page }) => {
  const branch = branchId ? branchOf(staff, branchId) : staff.branches[0];

  return queryPage(
    sql`
      SELECT a.*,
        ${staffNameAt('a.actor_id', 'a.at')} AS actor_name,
        (SELECT name FROM branches WHERE id = a.branch_id) AS branch_name
      FROM audit_logs a WHERE ${isWithinReach(staff, 'a')}
      ${when(branchId, sql`AND a.branch_id = ${branchId}`)}
      ${when(actorId, sql`AND a.actor_id = ${actorId}`)}
      ${when(topic, sql`AND a.entity = ANY(${AUDIT_TOPICS[topic]})`)}
      ${betweenDates('a.at', { from, to }, timeZone ?? branch.timeZone)}`,
    { by: ['at', 'id'], descending: true },
    page,
  );
};
