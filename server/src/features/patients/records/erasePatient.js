import { announce } from '../../../facts.js';
import { publishPatient } from './recordChange.js';

/** A handler of `patientErased` for a model whose rows stay, without their patient and with the `blanks` set. */
export const forgetPatient =
  (model, blanks) =>
  ({ patient }) =>
    model.update({ ...blanks, patientId: null }, { where: { patientId: patient.id } });

/** Deletes a locked record. What must keep the name copies it in its handler of `patientErased`. */
export const erasePatient = async patient => {
  await announce('patientErased', { patient });
  await patient.destroy();
  await publishPatient(patient);
};
