import { branchOf } from '@ambervial/domain/branchReach';
import { areSamePicks } from '@ambervial/domain/orders/heldLots';
import { canTake, isDispensing } from '@ambervial/domain/orders/orderSteps';
import { inTransaction } from '../../../db/connection.js';
import { Reservation } from '../../../db/models/index.js';
import { heldLotsOf } from '../../stock/ledger/reservations.js';
import { lockOrder } from '../core/lockOrder.js';
import { publishOrder } from '../core/publishOrder.js';
import { reserveOrder } from '../core/reserveOrder.js';
import { takeStep } from '../core/takeStep.js';
import { reduceDispensing } from '../dispensing/reduceDispensing.js';
import { uncoveredOrderIds } from './uncoveredOrders.js';

const rework = async order => {
  const before = await heldLotsOf(order.id);
  const { lines, fellShort } = await reserveOrder(order);
  if (fellShort) {
    await (isDispensing(order) ? reduceDispensing(order, lines) : takeStep(order, 'rework'));
  } else if (!areSamePicks(before, await heldLotsOf(order.id))) {
    await publishOrder(order);
  }
};

/**
 * Finds other lots for the orders that have lost theirs, and makes a new offer where there are too few.
 * Call it after the stock change has committed, since an order is locked before its products.
 */
export const reworkOrders = async (branch, productIds) => {
  for (const id of await uncoveredOrderIds(branch, productIds)) {
    await inTransaction(async () => {
      const order = await lockOrder(id);
      if (canTake(order, 'rework')) {
        await rework(order);
      }
    });
  }
};

/** Brings one order up to date before staff rely on its lots, since they may have expired. */
export const reworkOrder = async (staff, orderId) => {
  const reservations = await Reservation.ofBranches(staff).findAll({
    where: { orderId },
    raw: true,
  });
  if (reservations.length > 0) {
    await reworkOrders(
      branchOf(staff, reservations[0].branchId),
      reservations.map(({ productId }) => productId),
    );
  }
};
