import { Refusal } from '@ambervial/domain/errors';
import { findPatient } from '../../patients/records/findPatient.js';

/** Whose history a sale goes into: that of its order's patient, or else of the one `chosen` at the till. */
export const patientOfSale = async (staff, { chosen, order }) => {
  if (!order?.patientId) {
    return chosen;
  }
  if (chosen && chosen.id !== order.patientId) {
    throw new Refusal('patients.notWhoItIsFor', {}, { field: 'patientId' });
  }
  return chosen ?? findPatient(staff, order.patientId);
};
