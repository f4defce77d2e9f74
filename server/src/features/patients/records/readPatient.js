import { roleCan } from '@ambervial/domain/roles';
import { describeAccount } from './describeAccount.js';
import { findPatient } from './findPatient.js';
import { openPatient } from './openPatient.js';

const readsRecords = staff => roleCan(staff.role, 'read', 'patients');

/** As much of a record's plain values as the role may see. */
export const shownTo = (staff, { id, fullName, phone, creditLimit, ...record }) => ({
  id,
  fullName,
  phone,
  creditLimit,
  ...(readsRecords(staff) && { ...record, usesApp: Boolean(record.profileId) }),
});

/** `shownTo` for one whole record, with the account that it is linked to. */
export const presentPatient = async (staff, patient) => {
  const profile = patient.profileId && (await patient.getProfile());
  const account = profile && (await describeAccount(profile, patient));
  return shownTo(staff, { ...patient.get(), account });
};

export const readPatient = async (staff, id) =>
  presentPatient(staff, await (readsRecords(staff) ? openPatient : findPatient)(staff, id));
