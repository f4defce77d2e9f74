import { found } from '@ambervial/domain/errors';
import { checkShiftCovers } from '@ambervial/domain/finance/shifts';
import { isInOpenTill } from '@ambervial/domain/finance/till';
import { ownOpenShift, reachableShifts } from './reachableShifts.js';

/**
 * The id of the shift whose drawer a payment's cash went through, or null. Without a `shiftId` it is the caller's own,
 * for cash that moves now. The till must be held.
 */
export const shiftOfPayment = async (staff, payment, days) => {
  const { branchId, method, fromDrawer, tillDate, shiftId } = payment;
  if (method !== 'cash' || fromDrawer === false || shiftId === null) {
    return null;
  }
  if (shiftId) {
    checkShiftCovers(found(await reachableShifts(staff).findByPk(shiftId)), payment, days);
    return shiftId;
  }
  const own = tillDate === days.openDate && (await ownOpenShift(staff, branchId).findOne());
  return own ? own.id : null;
};

/** A cancellation puts right the payment's own shift, unless the cash of a closed day changes hands again now. */
export const shiftOfCancellation = (staff, payment, { toDrawer }, days) => {
  const { branchId, method } = payment;
  return toDrawer && !isInOpenTill(payment, days)
    ? shiftOfPayment(staff, { branchId, method, tillDate: days.openDate }, days)
    : payment.shiftId;
};
