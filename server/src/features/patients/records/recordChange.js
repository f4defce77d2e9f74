import { publish } from '../../../realtime/publish.js';
import { audit } from '../../identity/audit/audit.js';

/** The entry holds the record's id alone. The log looks its name up, so erasing a record leaves none behind. */
export const auditPatient = (staff, action, { id }, details) =>
  audit(staff, action, { id, branchId: staff.branchId }, details);

export const publishPatients = ({ tenantId }, profileIds) =>
  publish(
    { type: 'patient.updated' },
    { tenantId, modules: ['patientLookup', 'credit'], profileIds },
  );

/** Tells the staff, and the person whose account the record is linked to. */
export const publishPatient = patient =>
  publishPatients(patient, [patient.profileId].filter(Boolean));

export const recordChange = async (staff, action, patient) => {
  await auditPatient(staff, action, patient);
  await publishPatient(patient);
};
