import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, found } from '@ambervial/domain/errors';
import { publish } from '../../../realtime/publish.js';
import { holdTill } from '../cashDrawer/openTill.js';
import { overseesShifts, reachableShifts } from './reachableShifts.js';
import { findShift } from './readShifts.js';

export const tellCashier = ({ branchId, membershipId }) =>
  publish({ type: 'finance.updated', branchId }, { membershipIds: [membershipId] });

/** Locks a shift's till until commit. Gives the shift as it then stands, with its branch and the till's days. */
export const holdShift = async (staff, id) => {
  const branch = branchOf(staff, found(await reachableShifts(staff).findByPk(id)).branchId);
  const days = await holdTill(branch);
  const shift = await findShift(staff, id);
  await tellCashier(shift);
  return { shift, branch, days };
};

/** The same for a change to its figures, which a cashier who has seen the difference may no longer make. */
export const holdShiftToChange = async (staff, id) => {
  const held = await holdShift(staff, id);
  if (held.shift.endedAt && !overseesShifts(staff)) {
    throw new Conflict('shifts.askFinance');
  }
  return held;
};
