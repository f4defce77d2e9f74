import { asPharmacistAt } from './asPharmacistAt.js';
import { checkPatient } from './checkPatient.js';

/** The alerts that need a reason before `lines` of `{productId}` are sold to a patient. Show them only to a pharmacist. */
export const alertsOfCart = async (staff, branch, patient, lines) => {
  const { alerts } = await checkPatient(asPharmacistAt(branch, staff), { patient, lines });
  return alerts.filter(alert => alert.needsReason);
};
