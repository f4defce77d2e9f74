import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { Op } from 'sequelize';
import { createOnce } from '../../../db/createOnce.js';
import { AuditLog } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { reachableShifts } from './reachableShifts.js';

const OF_SHIFT = 'shift.drawerOpened';

/** Records that a drawer is being opened with no money moving: for a float, a day's count, or that of a shift. */
export const recordDrawerOpening = (staff, { id, branchId, shiftId }) => {
  const branch = branchOf(staff, branchId);
  const find = () => ({ id });

  const create = async () => {
    if (shiftId) {
      const shifts = reachableShifts(staff, branch.id);
      const shift = found(await shifts.findByPk(shiftId, { include: 'membership' }));
      await audit(staff, OF_SHIFT, shift, { name: shift.membership.staffName });
    } else {
      await audit(staff, 'till.drawerOpened', { id: branch.id, branchId: branch.id });
    }
    return find();
  };
  return createOnce({ id, sameAs: [staff.id, branch.id, shiftId], create, find });
};

export const drawerOpeningsOf = async ({ tenantId }, { id, startedAt, endedAt }) => {
  const entries = await AuditLog.findAll({
    where: {
      tenantId,
      entity: 'shift',
      at: { [Op.gte]: startedAt, ...(endedAt && { [Op.lte]: endedAt }) },
      action: OF_SHIFT,
      entityId: id,
    },
    include: { association: 'actor', attributes: ['staffName'] },
    order: ['at'],
  });
  return entries.map(entry => ({ id: entry.id, at: entry.at, staffName: entry.actor.staffName }));
};
