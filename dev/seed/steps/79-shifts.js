import { addDays, HOUR_MS, startOfDate } from '@ambervial/domain/time';
import Big from 'big.js';
import {
  AuditLog,
  CashMove,
  DailyPayment,
  Shift,
  ShiftSale,
} from '../../../server/src/db/models/index.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { CLOSED_DAYS, FLOAT, MISCOUNTS } from './80-finance.js';

const CASH_MOVES = {
  1: { direction: 'in', amount: '20.00', reason: 'Change from the safe' },
  2: { direction: 'out', amount: '60.00', reason: 'To the bank' },
};

const workShift = async (cashier, daysAgo) => {
  const [branch] = cashier.branches;
  const tillDate = addDays(todayAt(branch), -daysAgo);
  const at = hour => Number(startOfDate(tillDate, branch.timeZone)) + hour * HOUR_MS;
  const day = { branchId: branch.id, tillDate };
  const { taken = 0, refunded = 0 } =
    (await DailyPayment.findOne({ where: { ...day, method: 'cash' } })) ?? {};
  const move = CASH_MOVES[daysAgo];
  const moved = Big(move?.amount ?? 0).times(move?.direction === 'in' ? 1 : -1);

  const { id: shiftId } = await Shift.create({
    ...day,
    membershipId: cashier.id,
    openingFloat: FLOAT,
    startedAt: at(7.9),
    endedAt: at(19.1),
    countedBy: cashier.id,
    countedCash: moved
      .plus(FLOAT)
      .plus(taken)
      .minus(refunded)
      .plus(MISCOUNTS[daysAgo]?.by ?? 0)
      .toFixed(2),
  });
  await ShiftSale.create({ ...day, shiftId, flowCount: 1, taken, refunded });
  await AuditLog.create({
    tenantId: cashier.tenantId,
    branchId: branch.id,
    actorId: cashier.id,
    action: 'shift.drawerOpened',
    entity: 'shift',
    entityId: shiftId,
    details: { name: cashier.name },
    at: at(19),
  });
  if (move) {
    await CashMove.create({
      ...day,
      ...move,
      shiftId,
      businessDate: tillDate,
      membershipId: cashier.id,
      at: at(15.5),
    });
  }
};

// No shift is left open, so that today can be closed at once.
export default async ({ harbour, staff: { cashier } }) => {
  await harbour.tenant.update({ shiftsEnabled: true });
  for (let daysAgo = CLOSED_DAYS; daysAgo > 0; daysAgo--) {
    await workShift(cashier, daysAgo);
  }
};
