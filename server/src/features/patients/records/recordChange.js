import { publish } from '../../../realtime/publish.js';
import { audit } from '../../identity/audit/audit.js';

/** The entry holds the record's id alone. The log looks its name up, so erasing a record leaves none behind. */
export const auditPatient = (staff, action, { id }, details) =>
  audit(staff, action, { id, branchId: staff.branchId }, details);

export const publishPatients = ({ tenantId }) =>
  publish({ type: 'patient.updated' }, { tenantId, modules: ['patientLookup'] });

export const recordChange = async (staff, action, patient) => {
  await auditPatient(staff, action, patient);
  await publishPatients(staff);
};
