import { AUDIT_TOPICS } from '@ambervial/domain/admin/auditTopics';
import { branchOf } from '@ambervial/domain/branchReach';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { AuditLog, MergedPatient, Patient } from '../../../db/models/index.js';
import { withinReach } from '../staff/reach.js';

// The log stores no patient's name, so a record that was erased has none.
const patientNamesIn = async entries => {
  const id = entries.filter(({ entity }) => entity === 'patient').map(entry => entry.entityId);
  const attributes = ['id', 'fullName'];
  const [patients, merged] = await Promise.all([
    Patient.findAll({ attributes, where: { id } }),
    MergedPatient.findAll({ where: { id }, include: { association: 'patient', attributes } }),
  ]);
  return new Map([...patients, ...merged].map(row => [row.id, (row.patient ?? row).fullName]));
};

const withNames = (entry, patientNames) => ({
  ...entry.get(),
  actorName: entry.actor.nameAt(entry.at),
  branchName: entry.branch?.name ?? null,
  patientName: patientNames.get(entry.entityId) ?? null,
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
  const patientNames = await patientNamesIn(items);
  return { items: items.map(entry => withNames(entry, patientNames)), nextCursor };
};
