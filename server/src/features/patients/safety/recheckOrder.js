import { Conflict } from '@ambervial/domain/errors';
import { drawOf } from '@ambervial/domain/orders/drawOf';
import { isSupplied } from '@ambervial/domain/orders/suppliedLines';
import { Op } from 'sequelize';
import { AlertOverride } from '../../../db/models/index.js';
import { findPatient } from '../records/findPatient.js';
import { asPharmacistAt } from './asPharmacistAt.js';
import { checkPatient } from './checkPatient.js';
import { checkMayOverride, unansweredOn } from './overrideAlerts.js';

/** An interaction that was answered for the later of its two medicines needs no second reason. */
const withoutAnsweredSince = async ({ patientId, submittedAt }, alerts) => {
  const since = await AlertOverride.findAll({
    attributes: ['key'],
    where: { patientId, at: { [Op.gte]: submittedAt } },
  });
  return alerts.filter(alert => !since.some(({ key }) => key === alert.key));
};

/**
 * The `alerts` that need a reason and have come up since a pharmacist passed an order's lines, and the `consentIds`
 * that were read. Whoever asks, they are those that the branch's pharmacist would see, so show them to no other role.
 */
export const recheckOrder = async (staff, order) => {
  const lines = order.lines.filter(isSupplied);
  const passed = lines.filter(line => line.reviewerId).map(drawOf);
  if (!order.patientId || passed.length === 0) {
    return { alerts: [] };
  }
  const { alerts, consentIds } = await checkPatient(asPharmacistAt(order.branch, staff), {
    patient: await findPatient(staff, order.patientId),
    order,
    lines: lines.map(drawOf),
  });
  // Waiting makes no repeat early. A later supply of the same medicine had that alert itself.
  const due = unansweredOn(passed, alerts).filter(alert => alert.kind !== 'early');
  return { alerts: due.length > 0 ? await withoutAnsweredSince(order, due) : [], consentIds };
};

/** Keeps an order in the pharmacy while it has a new alert. */
export const refuseNewAlerts = async (staff, order) => {
  const { alerts } = await recheckOrder(staff, order);
  if (alerts.length > 0) {
    checkMayOverride(staff);
    throw new Conflict('checks.refusal.newAlert', { name: alerts[0].name, number: order.number });
  }
};
