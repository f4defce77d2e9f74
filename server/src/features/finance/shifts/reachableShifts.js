import { branchIdsOf } from '@ambervial/domain/branchReach';
import { roleCan } from '@ambervial/domain/roles';
import { Shift } from '../../../db/models/index.js';

export const overseesShifts = staff => roleCan(staff.role, 'write', 'finance');

/** Those who keep the books reach every shift of their branches, and others only their own. */
export const reachableShifts = (staff, branchId) =>
  Shift.within({
    branchId: branchIdsOf(staff, branchId),
    ...(!overseesShifts(staff) && { membershipId: staff.id }),
  });

export const ownOpenShift = (staff, branchId) =>
  Shift.within({ branchId, membershipId: staff.id, endedAt: null });
