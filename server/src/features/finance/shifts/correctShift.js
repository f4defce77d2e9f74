import { Conflict } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { createOnce } from '../../../db/createOnce.js';
import { Shift, ShiftCorrection } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { holdShiftToChange } from './holdShift.js';
import { findShift } from './readShifts.js';

const ACTIONS = { openingFloat: 'shift.floatCorrected', countedCash: 'shift.countCorrected' };

export const correctShift = (staff, shiftId, correction) => {
  const { id, figure } = correction;
  const find = () => findShift(staff, shiftId);

  const create = async () => {
    const { shift } = await holdShiftToChange(staff, shiftId);
    const amount = exactMoney(correction.amount, staff.tenant.currency, 'amount');
    const formerAmount = shift[figure];
    if (formerAmount === null) {
      throw new Conflict('shifts.notCounted');
    }

    const floatSource = (figure === 'openingFloat' && correction.floatSource) || shift.floatSource;
    await Shift.update({ [figure]: amount, floatSource }, { where: { id: shiftId } });
    await ShiftCorrection.create({
      ...correction,
      shiftId,
      formerAmount,
      amount,
      floatSource: floatSource === shift.floatSource ? null : floatSource,
      membershipId: staff.id,
    });
    await audit(staff, ACTIONS[figure], shift, {
      name: shift.staffName,
      formerAmount,
      newAmount: amount,
    });
    return find();
  };
  return createOnce({ id, sameAs: [staff.id, shiftId, correction], find, create });
};
