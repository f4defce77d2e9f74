import { Conflict } from '@ambervial/domain/errors';
import { Patient, Profile } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { publishPatient } from '../records/recordChange.js';
import { changePatient, patientRow } from '../records/savePatient.js';
import { lockLinksOf } from './queries.js';

// No more than an order shows the pharmacy. The account's allergies are the person's to share.
const recordFrom = (tenant, { fullName, email, dob, phone }) =>
  Patient.create(patientRow(tenant, { fullName: fullName ?? email, dob, phone }));

/**
 * Gives an account's locked record at a tenant, which is `{id, country}`. An account that has none is linked to the
 * locked `record`, or else to a new one. Call it only for the person's own act, in its transaction.
 */
export const linkPatient = async (tenant, profileId, record) => {
  if (record?.profileId === profileId) {
    return record;
  }
  if (record?.profileId) {
    throw new Conflict('patients.linkedToAnother');
  }
  await lockLinksOf(profileId);
  const own = await Patient.findOne({
    where: { tenantId: tenant.id, profileId },
    lock: !record && 'NO KEY UPDATE',
  });
  if (own && record) {
    const details = { otherRecordId: own.id };
    throw new Conflict('patients.accountHasRecord', { name: own.fullName }, { details });
  }
  if (own) {
    return own;
  }

  const profile = await Profile.findByPk(profileId);
  const patient = record ?? (await recordFrom(tenant, profile));
  await changePatient(tenant, patient, {
    profileId,
    language: patient.language ?? profile.language,
  });
  await announce('patientLinked', { patient });
  await publishPatient(patient);
  return patient;
};
