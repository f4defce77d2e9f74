import { audit } from '../../identity/audit/audit.js';

/** Audits a payment or a write-off under its patient, whose name the log looks up. */
export const auditDebt = (staff, action, { patientId, branchId, amount }, details) =>
  audit(staff, action, { id: patientId, branchId }, { debtAmount: amount, ...details });
