import { publish } from '../../../realtime/publish.js';
import { auditPatient } from '../records/recordChange.js';

export const publishPrescriptions = ({ tenantId, profileId }) =>
  publish(
    { type: 'prescription.updated' },
    { tenantId, modules: ['patients'], profileIds: profileId ? [profileId] : [] },
  );

export const recordPrescriptionChange = async (staff, action, patient, { issuedOn }) => {
  await auditPatient(staff, action, patient, { issueDate: issuedOn });
  await publishPrescriptions(patient);
};
