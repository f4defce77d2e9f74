import { branchIdsOf } from '@ambervial/domain/branchReach';
import { orderNumberIn } from '@ambervial/domain/labels/orderCode';
import { OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { Order } from '../../../db/models/index.js';
import { searchOrders } from './queries.js';
import { queueDetails } from './queueDetails.js';
import { wantedStatuses } from './wantedStatuses.js';

const numberOrName = q => {
  const number = orderNumberIn(q);
  return number ? { number } : { name: q };
};

export const listBranchOrders = async (staff, query) => {
  const page = await searchOrders(
    {
      tenantId: staff.tenantId,
      branchIds: branchIdsOf(staff, query.branchId),
      statuses: wantedStatuses(query),
      ...numberOrName(query.q),
    },
    query,
  );
  return { ...page, items: page.items.map(order => ({ ...order, ...queueDetails(staff, order) })) };
};

/** Open orders by status. `review` and `queue` are those that wait for a pharmacist and for the counter. */
export const countOpenOrders = async (staff, { branchId }) => {
  const rows = await Order.ofBranches(staff, branchId).count({
    where: { status: OPEN_STATUSES },
    group: ['status'],
  });
  const byStatus = Object.fromEntries(
    OPEN_STATUSES.map(status => [status, rows.find(row => row.status === status)?.count ?? 0]),
  );
  return { review: byStatus.in_review, queue: byStatus.submitted + byStatus.ready, byStatus };
};
