import { saleOf } from '../../support/sales.js';
import { cancelCashMove, countShift, startShift } from '../../support/shifts.js';
import { less, NO_CHANGE, oneOf, tryTo } from './steps.js';

/** Each branch closes its day on a count that is never the expected one. */
export const closeTills = async ({ admin, shops, coins }) => {
  for (const { branch } of shops) {
    await admin.post('/day-closes', { branchId: branch.id, countedCash: coins(1003) });
  }
};

export default {
  shift: async ({ admin, shop: { pharmacist }, id, line, dice, coins, later }) => {
    const shift = await startShift(pharmacist, coins(2000));
    const move = { id, direction: oneOf(['in', 'out'], dice), amount: coins(dice + 1) };
    await pharmacist.post('/cash-moves', { ...move, shiftId: shift.id, reason: 'The safe' });
    const sale = await tryTo(pharmacist, '/sales', saleOf([line]));
    await countShift(pharmacist, shift, coins(1999));
    later('cash move cancelled', async () => (await cancelCashMove(admin, move)) && NO_CHANGE);
    return sale ? less(line) : NO_CHANGE;
  },

  expense: async ({ admin, shop, dice, count, coins, later }) => {
    const { id } = await admin.post('/expenses', {
      branchId: shop.branch.id,
      category: oneOf(['rent', 'wages', 'supplies'], dice),
      method: oneOf(['cash', 'bank'], count),
      fromDrawer: false,
      amount: coins(dice + 1),
    });
    later('expense removed', async () => {
      const { status } = await admin.attempt.delete(`/expenses/${id}`);
      return status === 204 && NO_CHANGE;
    });
    return NO_CHANGE;
  },
};
