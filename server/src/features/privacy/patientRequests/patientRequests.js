import { Conflict } from '@ambervial/domain/errors';
import { inTransaction } from '../../../db/connection.js';
import { jsonReply } from '../../../documents/jsonReply.js';
import { confirmPassword } from '../../identity/credentials/credentials.js';
import { erasePatient } from '../../patients/records/erasePatient.js';
import { findPatient, lockPatient } from '../../patients/records/findPatient.js';
import { auditPatient } from '../../patients/records/recordChange.js';
import { describeRecord } from '../download/describeRecord.js';

export const exportRecord = async (staff, id) => {
  const patient = await findPatient(staff, id);
  await auditPatient(staff, 'patient.exported', patient);
  return jsonReply('patient-record.json', {
    exportedAt: new Date(),
    ...(await describeRecord(patient, { isForAdmin: true })),
  });
};

export const eraseWalkIn = async ({ person, staff }, id, { password }) => {
  await findPatient(staff, id);
  await confirmPassword(person, password);

  await inTransaction(async () => {
    const patient = await lockPatient(staff, id);
    if (patient.profileId) {
      throw new Conflict('patients.erasedByOwner');
    }
    await erasePatient(patient);
    await auditPatient(staff, 'patient.erased', patient);
  });
};
