import { currentMedicines } from '../../health/medicines/readMedicines.js';
import { readLatest } from '../../health/readings/readMeasurements.js';
import { sharedWith } from '../consents/sharedWith.js';

/**
 * All that a patient shares from their own app with this pharmacist: `{allergies, medicines, egfr}`, and the
 * `consentIds` that it was read under. What a program shares is up to date, so it comes before an order's copy.
 * An account's details count for its own record alone, never for someone it orders for.
 */
export const sharedByPerson = async (staff, { patient, order }, today) => {
  const where = patient
    ? patient.profileId && { profileId: patient.profileId }
    : { orderId: order.id };
  const consents = where ? await sharedWith(staff, where) : [];
  const copy = consents.find(({ subject }) => subject === 'order_details');
  const list = consents.find(({ subject }) => subject === 'medicines');
  const kidney = consents.find(({ types }) => types.includes('egfr'));

  const { allergies, ...copied } = copy?.content ?? { medicines: [], results: {} };
  const medicines = list ? await currentMedicines(list.profileId) : copied.medicines;
  const { egfr } = kidney ? await readLatest(kidney.profileId, ['egfr']) : copied.results;

  return {
    consentIds: [copy, list, kidney].filter(Boolean).map(({ id }) => id),
    allergies: allergies ? [allergies] : [],
    medicines: medicines.filter(({ endDate }) => !endDate || endDate >= today),
    egfr: egfr && { value: egfr.value1, takenAt: new Date(egfr.takenAt).toISOString() },
  };
};
