import { alertsOfCart } from '../../patients/safety/alertsOfCart.js';
import { overrideAlerts } from '../../patients/safety/overrideAlerts.js';
import { recheckOrder } from '../../patients/safety/recheckOrder.js';

/** Holds a sale to a patient's checks, if it hands over their `order` or has a prescription-only medicine. */
export const checkSafety = async (staff, { branch, patient, order, lines }, { id, overrides }) => {
  if (!patient) {
    return;
  }
  const supply = { patientId: patient.id, branchId: branch.id };

  if (order) {
    const { alerts } = await recheckOrder(staff, { ...order, patientId: patient.id });
    await overrideAlerts(staff, { ...supply, orderId: order.id }, alerts, overrides);
  } else if (lines.some(line => line.rxRequired)) {
    const alerts = await alertsOfCart(staff, branch, patient, lines);
    await overrideAlerts(staff, { ...supply, saleId: id }, alerts, overrides);
  }
};
