import { checkCountable } from '@ambervial/domain/finance/shifts';
import { exactMoney } from '@ambervial/domain/money';
import { fn } from 'sequelize';
import { createOnce } from '../../../db/createOnce.js';
import { Shift } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { holdShift } from './holdShift.js';
import { findShift } from './readShifts.js';

/** Ends a shift with the count of its drawer. */
export const countShift = (staff, shiftId, { id, countedCash, flowCount, note }) => {
  const find = () => findShift(staff, shiftId);

  const create = async () => {
    checkCountable((await holdShift(staff, shiftId)).shift, flowCount);
    await Shift.update(
      {
        countedCash: exactMoney(countedCash, staff.tenant.currency, 'countedCash'),
        countedBy: staff.id,
        endedAt: fn('clock_timestamp'),
        note,
      },
      { where: { id: shiftId } },
    );
    const shift = await find();
    await audit(staff, 'shift.counted', shift, { name: shift.staffName, diffAmount: shift.diff });
    return shift;
  };
  return createOnce({ id, sameAs: [staff.id, shiftId, countedCash], find, create });
};
