import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { AuditLog } from '../../../db/models/index.js';
import { findPatient, lockPatient } from './findPatient.js';
import { auditPatient } from './recordChange.js';

// An open screen reads its record again at every live update.
const ONE_OPENING_MS = 10 * 60 * 1000;

const hasOpen = (staff, patient) =>
  AuditLog.findOne({
    attributes: ['id'],
    where: {
      actorId: staff.id,
      at: { [Op.gt]: new Date(Date.now() - ONE_OPENING_MS) },
      action: 'patient.opened',
      entityId: patient.id,
    },
  });

/** `findPatient` for whatever shows clinical details. The look is audited before anything is given out. */
export const openPatient = async (staff, id) => {
  const patient = await findPatient(staff, id);
  if (await hasOpen(staff, patient)) {
    return patient;
  }
  // The parts of a screen ask at once, and the lock makes one entry of them.
  return inTransaction(async () => {
    const locked = await lockPatient(staff, id);
    if (!(await hasOpen(staff, locked))) {
      await auditPatient(staff, 'patient.opened', locked);
    }
    return locked;
  });
};
