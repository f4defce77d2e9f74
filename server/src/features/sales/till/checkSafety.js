import { alertsOfCart } from '../../patients/safety/alertsOfCart.js';
import { overrideAlerts } from '../../patients/safety/overrideAlerts.js';
import { recheckOrder } from '../../patients/safety/recheckOrder.js';

const hasKeyOf = (list, alert) => list.some(({ key }) => key === alert.key);

const alertsThatStop = async (staff, { branch, patient, order, lines }) => {
  if (order) {
    return (await recheckOrder(staff, { ...order, patientId: patient.id })).alerts;
  }
  return lines.some(line => line.rxRequired) ? alertsOfCart(staff, branch, patient, lines) : [];
};

/**
 * Holds a sale to a patient's checks, if it hands over their `order` or has a prescription-only medicine.
 * No other alert stops it, but a reason that was given for one is kept too.
 */
export const checkSafety = async (staff, sale, { id, overrides = [] }) => {
  const { branch, patient, order, lines } = sale;
  if (!patient) {
    return;
  }
  const stopping = await alertsThatStop(staff, sale);
  const further = overrides.filter(override => !hasKeyOf(stopping, override));
  // An order on a record has had its other reasons recorded already.
  const others =
    further.length > 0 && !order?.patientId
      ? await alertsOfCart(staff, branch, patient, lines)
      : [];

  await overrideAlerts(
    staff,
    {
      patientId: patient.id,
      branchId: branch.id,
      ...(order ? { orderId: order.id } : { saleId: id }),
    },
    [...stopping, ...others.filter(alert => hasKeyOf(further, alert))],
    overrides,
  );
};
