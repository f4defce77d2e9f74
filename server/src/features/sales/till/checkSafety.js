import { alertsOfCart } from '../../patients/safety/alertsOfCart.js';
import { overrideAlerts } from '../../patients/safety/overrideAlerts.js';
import { recheckOrder } from '../../patients/safety/recheckOrder.js';

const hasKeyOf = (list, alert) => list.some(({ key }) => key === alert.key);

/** The alerts that stop the sale, and those others that were given a reason. */
const alertsToAnswer = async (staff, { branch, patient, order, lines }, overrides) => {
  if (!order && lines.some(line => line.rxRequired)) {
    return alertsOfCart(staff, branch, patient, lines);
  }
  const stopping = order
    ? (await recheckOrder(staff, { ...order, patientId: patient.id })).alerts
    : [];
  const further = overrides.filter(override => !hasKeyOf(stopping, override));
  // An order on a record has had its other reasons recorded already.
  if (further.length === 0 || order?.patientId) {
    return stopping;
  }
  const others = await alertsOfCart(staff, branch, patient, lines);
  return [...stopping, ...others.filter(alert => hasKeyOf(further, alert))];
};

/**
 * Holds a sale to a patient's checks, if it hands over their `order` or has a prescription-only medicine.
 * No other alert stops it, but a reason that was given for one is kept too.
 */
export const checkSafety = async (staff, sale, { id, overrides = [] }) => {
  const { branch, patient, order } = sale;
  if (!patient) {
    return;
  }
  await overrideAlerts(
    staff,
    {
      patientId: patient.id,
      branchId: branch.id,
      ...(order ? { orderId: order.id } : { saleId: id }),
    },
    await alertsToAnswer(staff, sale, overrides),
    overrides,
  );
};
