import { branchOf } from '@ambervial/domain/branchReach';
import { interruptsSale } from '@ambervial/domain/safety/tillAlerts';
import { findPatient } from '../records/findPatient.js';
import { openPatient } from '../records/openPatient.js';
import { asPharmacistAt } from './asPharmacistAt.js';
import { checkPatient } from './checkPatient.js';

const everyAlertOf = async (staff, branch, patient, lines) =>
  (await checkPatient(asPharmacistAt(branch, staff), { patient, lines })).alerts;

/** The alerts that need a reason before `lines` of `{productId}` are sold to a patient. Show them only to a pharmacist. */
export const alertsOfCart = async (staff, branch, patient, lines) =>
  (await everyAlertOf(staff, branch, patient, lines)).filter(alert => alert.needsReason);

/** All that a cashier may learn of a cart's alerts. A yes hints at the record, so it is audited as an opening. */
export const checkCart = async (staff, { branchId, patientId, productIds }) => {
  const alerts = await everyAlertOf(
    staff,
    branchOf(staff, branchId),
    await findPatient(staff, patientId),
    productIds.map(productId => ({ productId })),
  );
  const askPharmacist = alerts.some(interruptsSale);
  if (askPharmacist) {
    await openPatient(staff, patientId);
  }
  return { askPharmacist, needsReason: alerts.some(alert => alert.needsReason) };
};
