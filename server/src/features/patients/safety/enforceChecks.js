import { Conflict } from '@ambervial/domain/errors';
import { AlertOverride } from '../../../db/models/index.js';
import { auditAll } from '../../identity/audit/audit.js';
import { checkPatient } from './checkPatient.js';
import { withRestOfOrder } from './withRestOfOrder.js';

const refuseUnanswered = alerts => {
  const unanswered = alerts.filter(alert => !alert.reason);
  if (unanswered.length > 0) {
    throw new Conflict(
      'checks.refusal.needsReason',
      { name: unanswered[0].name, context: unanswered[0].kind },
      {
        details: { alerts: unanswered.map(({ key, kind, severity }) => ({ key, kind, severity })) },
      },
    );
  }
};

/** The reason stays with the record and is erased with it. The audit log, which outlives records, looks it up. */
const recordOverrides = async (staff, { patient, order }, alerts) => {
  const overrides = await AlertOverride.bulkCreate(
    alerts.map(({ key, kind, name, other, reason }) => ({
      ...{ key, kind, name, reason },
      patientId: patient.id,
      orderId: order.id,
      // What a person shares is theirs to take back, so none of it is kept.
      otherName: other?.isShared ? null : other?.name,
    })),
    { returning: false },
  );
  await auditAll(
    staff,
    overrides.map(({ id, kind, name }) => ({
      action: `patient.${kind}Overridden`,
      id: patient.id,
      branchId: order.branchId,
      details: { name, overrideId: id },
    })),
  );
};

/**
 * Refuses `lines` of an order unless each of their alerts that needs a reason has one, in `overrides` or from
 * earlier in this order. `patient` comes from `lockPatient`, so no allergy or supply can arrive before the commit.
 */
export const enforceChecks = async (staff, { patient, order, lines, overrides = [] }) => {
  const { alerts } = await checkPatient(staff, {
    patient,
    order,
    branchId: order.branchId,
    lines: await withRestOfOrder(lines, order.id),
  });
  const due = alerts
    .filter(alert => alert.needsReason && !alert.reason)
    .filter(alert => lines.some(line => alert.productIds.includes(line.productId)))
    .map(alert => ({ ...alert, reason: overrides.find(({ key }) => key === alert.key)?.reason }));

  refuseUnanswered(due);
  if (due.length > 0) {
    await recordOverrides(staff, { patient, order }, due);
  }
};
