import { Conflict } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { AlertOverride } from '../../../db/models/index.js';
import { auditAll } from '../../identity/audit/audit.js';

const AUDITED_AS = {
  allergy: 'patient.allergyOverridden',
  interaction: 'patient.interactionOverridden',
  early: 'patient.earlyOverridden',
};

/** The alerts on any of these lines that still need a reason. */
export const unansweredOn = (lines, alerts) =>
  alerts
    .filter(alert => alert.needsReason && !alert.reason)
    .filter(alert => lines.some(line => alert.productIds.includes(line.productId)));

/** Whoever cannot answer an alert learns nothing of it. */
export const checkMayOverride = staff => {
  if (!roleCan(staff.role, 'write', 'patients')) {
    throw new Conflict('checks.refusal.askPharmacist');
  }
};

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
const recordOverrides = async (staff, { patientId, branchId, orderId, saleId }, alerts) => {
  const overrides = await AlertOverride.bulkCreate(
    alerts.map(({ key, kind, name, other, reason }) => ({
      patientId,
      orderId,
      saleId,
      key,
      kind,
      name,
      reason,
      // What a person shares is theirs to take back, so none of it is kept.
      otherName: other?.isShared ? null : other?.name,
    })),
    { returning: false },
  );
  await auditAll(
    staff,
    overrides.map(({ id, kind, name }) => ({
      action: AUDITED_AS[kind],
      id: patientId,
      branchId,
      details: { name, overrideId: id },
    })),
  );
};

/**
 * Records the reason that `overrides` give for each alert, and refuses if one has none.
 * The `supply` is `{patientId, branchId}` with an `orderId` or a `saleId`.
 */
export const overrideAlerts = async (staff, supply, alerts, overrides = []) => {
  if (alerts.length === 0) {
    return;
  }
  checkMayOverride(staff);
  const answered = alerts.map(alert => ({
    ...alert,
    reason: overrides.find(({ key }) => key === alert.key)?.reason,
  }));
  refuseUnanswered(answered);
  await recordOverrides(staff, supply, answered);
};
