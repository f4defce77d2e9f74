import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { createOnce } from '../../../db/createOnce.js';
import { Shift } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { lockTenant } from '../../pharmacy/settings/lockTenant.js';
import { holdTill } from '../cashDrawer/openTill.js';
import { tellCashier } from './holdShift.js';
import { sumSoldOutsideShifts } from './queries.js';
import { ownOpenShift } from './reachableShifts.js';
import { findShift } from './readShifts.js';

export const startShift = (staff, details) => {
  const { id } = details;
  const find = () => findShift(staff, id);

  const create = async () => {
    const branch = branchOf(staff, details.branchId);
    const openingFloat = exactMoney(details.openingFloat, staff.tenant.currency, 'openingFloat');
    if (!(await lockTenant(staff.tenantId)).shiftsEnabled) {
      throw new Conflict('shifts.turnedOff');
    }
    const { openDate } = await holdTill(branch);
    if (await ownOpenShift(staff, branch.id).findOne()) {
      throw new Conflict('shifts.alreadyOpen');
    }

    const shift = await Shift.create({
      id,
      branchId: branch.id,
      membershipId: staff.id,
      tillDate: openDate,
      openingFloat,
      floatSource: details.floatSource,
      soldBefore: (await sumSoldOutsideShifts(branch.id, openDate)).amount,
    });
    await audit(staff, 'shift.started', shift, { floatAmount: openingFloat });
    await tellCashier(shift);
    return find();
  };
  return createOnce({ id, sameAs: [staff.id, details], find, create });
};
