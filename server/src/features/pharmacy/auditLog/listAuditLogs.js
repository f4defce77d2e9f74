import { AUDIT_TOPICS } from '@ambervial/domain/admin/auditTopics';
import { branchOf } from '@ambervial/domain/branchReach';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { AlertOverride, AuditLog, MergedPatient, Patient } from '../../../db/models/index.js';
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

// Nor does it store a pharmacist's reason for overriding an alert.
const reasonsIn = async entries => {
  const id = entries.flatMap(({ details }) => details.overrideId ?? []);
  const overrides = await AlertOverride.findAll({ attributes: ['id', 'reason'], where: { id } });
  return new Map(overrides.map(override => [override.id, override.reason]));
};

const withReason = ({ overrideId, ...details }, reasons) =>
  overrideId ? { ...details, reason: reasons.get(overrideId) ?? null } : details;

const withNames = (entry, patientNames, reasons) => ({
  ...entry.get(),
  details: withReason(entry.details, reasons),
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
  const [patientNames, reasons] = await Promise.all([patientNamesIn(items), reasonsIn(items)]);
  return { items: items.map(entry => withNames(entry, patientNames, reasons)), nextCursor };
};
