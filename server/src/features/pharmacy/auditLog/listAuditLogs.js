import { AUDIT_TOPICS } from '@ambervial/domain/admin/auditTopics';
import { branchOf } from '@ambervial/domain/branchReach';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { AuditLog } from '../../../db/models/index.js';
import { withinReach } from '../staff/reach.js';

const withNames = entry => ({
  ...entry.get(),
  actorName: entry.actor.nameAt(entry.at),
  branchName: entry.branch?.name ?? null,
});

export const listAuditLogs = async (
  staff,
  { branchId, actorId, topic, from, to, timeZone, ...page },
) => {
  const branch = branchId ? branchOf(staff, branchId) : staff.branches[0];

  const { items, nextCursor } = await findPage(
    AuditLog.within(withinReach(staff)),
    {
      where: {
        ...(branchId && { branchId }),
        ...(actorId && { actorId }),
        ...(topic && { entity: AUDIT_TOPICS[topic] }),
        ...inPeriod('at', { from, to }, timeZone ?? branch.timeZone),
      },
      include: [
        {
          association: 'actor',
          attributes: ['id', 'staffName'],
          include: { association: 'formerNames', separate: true },
        },
        { association: 'branch', attributes: ['name'] },
      ],
      order: ['at', 'id'],
      descending: true,
    },
    page,
  );
  return { items: items.map(withNames), nextCursor };
};
