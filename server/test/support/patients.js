import { Patient } from '../../src/db/models/index.js';

export const createPatient = ({ pharmacist }, details) =>
  pharmacist.post('/patients', { fullName: 'Samuel O’Connor', dob: '1949-03-03', ...details });

/** A record that is linked to the account of `person`, without the steps that link it. */
export const createLinkedPatient = async (pharmacy, { profile }, details) => {
  const patient = await createPatient(pharmacy, { fullName: profile.fullName, ...details });
  await Patient.update({ profileId: profile.id }, { where: { id: patient.id } });
  return { ...patient, profileId: profile.id, usesApp: true };
};
