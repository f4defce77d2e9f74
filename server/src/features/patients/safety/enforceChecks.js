import { checkPatient } from './checkPatient.js';
import { overrideAlerts, unansweredOn } from './overrideAlerts.js';
import { withRestOfOrder } from './withRestOfOrder.js';

/**
 * Refuses `lines` of an order unless each of their alerts that needs a reason has one, in `overrides` or from
 * earlier in this order. `patient` comes from `lockPatient`, so no allergy or supply can arrive before the commit.
 * An order that `isNew` has no other lines.
 */
export const enforceChecks = async (staff, { patient, order, lines, overrides }) => {
  const { id: orderId, branchId } = order;
  const { alerts } = await checkPatient(staff, {
    patient,
    order,
    branchId,
    lines: order.isNew ? lines : await withRestOfOrder(lines, orderId),
  });
  const supply = { patientId: patient.id, branchId, orderId };
  await overrideAlerts(staff, supply, unansweredOn(lines, alerts), overrides);
};
