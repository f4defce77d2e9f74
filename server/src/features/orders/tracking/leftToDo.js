import { handedOverIn, isOnAccount } from '@ambervial/domain/balances/debtsOf';
import { toMoney } from '@ambervial/domain/money';
import { Op } from 'sequelize';
import { Order } from '../../../db/models/index.js';

const findCancelled = (branchIds, having) =>
  Order.findAll({
    attributes: ['id', 'branchId', 'number'],
    where: { branchId: branchIds, status: 'cancelled' },
    include: { ...having, required: true },
    order: ['number'],
  });

/** The cancelled orders whose bags hold packs that must stay off the shelf, oldest first. */
export const findBagsToUnpack = branchIds =>
  findCancelled(branchIds, { association: 'heldLots', attributes: [] });

/** The failed deliveries for which an `amount` was paid and has not gone back, oldest first. */
export const findDeliveriesToPayBack = async (branchIds, currency) => {
  const orders = await findCancelled(branchIds, {
    association: 'door',
    where: { payments: { [Op.ne]: [] } },
  });
  return orders
    .map(({ id, branchId, number, door }) => ({
      id,
      branchId,
      number,
      payments: door.payments.filter(payment => !isOnAccount(payment)),
      amount: toMoney(handedOverIn(door.payments), currency),
    }))
    .filter(({ amount }) => amount > 0);
};
