import { branchIdsOf } from '@ambervial/domain/branchReach';
import { needsRepack } from '@ambervial/domain/orders/heldLots';
import { OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { col, fn } from 'sequelize';
import { HeldLot, Order } from '../../../db/models/index.js';
import { findBagsToUnpack, findDeliveriesToPayBack } from './leftToDo.js';

const countByBranchAndStatus = branchIds =>
  Order.count({
    attributes: ['branchId', 'status', [fn('min', col('submitted_at')), 'since']],
    where: { branchId: branchIds, status: OPEN_STATUSES },
    group: ['branchId', 'status'],
  });

const summarise = rows => {
  const byStatus = Object.fromEntries(OPEN_STATUSES.map(status => [status, 0]));
  for (const { status, count } of rows) {
    byStatus[status] += count;
  }
  return { review: byStatus.in_review, queue: byStatus.submitted + byStatus.ready, byStatus };
};

/**
 * Open orders by status, and the cancelled ones `toUnpack` and `toPayBack`.
 * `review` and `queue` count those that wait for a pharmacist and for the counter.
 */
export const countOpenOrders = async (staff, { branchId }) => {
  const branchIds = branchIdsOf(staff, branchId);
  const counts = summarise(await countByBranchAndStatus(branchIds));
  const toUnpack = await findBagsToUnpack(branchIds);
  const toPayBack = await findDeliveriesToPayBack(branchIds, staff.tenant.currency);
  const queue = counts.queue + toUnpack.length + toPayBack.length;
  return { ...counts, queue, toUnpack, toPayBack };
};

/** The open orders of each branch, with the time `since` which its oldest review has waited. */
export const countOpenOrdersByBranch = async branchIds => {
  const rows = await countByBranchAndStatus(branchIds);
  return branchIds.map(branchId => {
    const own = rows.filter(row => row.branchId === branchId);
    const since = own.find(row => row.status === 'in_review')?.since;
    return { branchId, since, ...summarise(own) };
  });
};

export const countRepacksByBranch = async branchIds => {
  const lots = await HeldLot.findAll({
    include: {
      association: 'order',
      attributes: ['branchId'],
      where: { branchId: branchIds, status: 'ready' },
    },
    raw: true,
    nest: true,
  });
  const unpacked = lots.filter(lot => needsRepack([lot]));
  return branchIds.map(branchId => {
    const own = unpacked.filter(lot => lot.order.branchId === branchId);
    return { branchId, count: new Set(own.map(lot => lot.orderId)).size };
  });
};
