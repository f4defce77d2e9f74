import { addPressure } from './health.js';
import { addMedicine } from './medicines.js';
import { createPerson, createPharmacy } from './people.js';

/** Joins a program and shares it. Gives the enrolment, with the `patientId` of the record that this links. */
export const joinAndShare = async (person, program, choices = { sharedWithPharmacy: true }) => {
  const { id } = await person.post('/enrollments', { program });
  const enrollment = await person.patch(`/enrollments/${id}`, choices);
  const { items } = await person.get('/me/patient-links');
  return { ...enrollment, patientId: items.at(-1).id };
};

export const EVERYTHING = { sharedWithPharmacy: true, medicinesShared: true };

/** A pharmacy whose `person` has logged 187/103, takes Warfarin and shares both. `record` is the path of theirs. */
export const openWithSharing = async () => {
  const pharmacy = await createPharmacy();
  const person = await createPerson({ homeBranchId: pharmacy.branch.id });
  await addPressure(person, 187, 103);
  await addMedicine(person, { name: 'Warfarin', strength: null });
  const { id, patientId } = await joinAndShare(person, 'bp', EVERYTHING);
  return {
    ...pharmacy,
    person,
    patientId,
    enrollment: `/enrollments/${id}`,
    record: `/patients/${patientId}`,
  };
};

export const takeReading = (pharmacist, { id }, details) =>
  pharmacist.post(`/patients/${id}/counter-readings`, {
    type: 'bp',
    value1: 148,
    value2: 92,
    ...details,
  });
