import { findPage } from '../../../db/findPage.js';
import { CounterReading } from '../../../db/models/index.js';
import { readingsCsv } from '../../health/readings/readingsCsv.js';
import { findPatient } from '../records/findPatient.js';
import { openPatient } from '../records/openPatient.js';
import { auditPatient } from '../records/recordChange.js';

const readPage = async (staff, patient, { type, ...page }) => {
  const { items, nextCursor } = await findPage(
    CounterReading.ofBranches(staff),
    {
      where: { patientId: patient.id, ...(type && { type }) },
      include: [{ association: 'membership', attributes: ['staffName'] }],
      order: ['takenAt', 'id'],
      descending: true,
    },
    page,
  );
  return {
    items: items.map(item => ({ ...item.get(), staffName: item.membership.staffName })),
    nextCursor,
  };
};

export const listCounterReadings = async (staff, patientId, query) =>
  readPage(staff, await openPatient(staff, patientId), query);

/** An admin's export of a record leaves its readings out, so a walk-in gets them from a pharmacist. */
export const exportCounterReadings = async (staff, patientId, query, reader) => {
  const patient = await findPatient(staff, patientId);
  await auditPatient(staff, 'patient.exported', patient);
  return readingsCsv(
    page => readPage(staff, patient, { ...query, ...page }),
    staff.branches[0].timeZone,
    reader,
  );
};
