import { branchesOf } from '@ambervial/domain/branchReach';
import { orderNumberIn } from '@ambervial/domain/labels/orderCode';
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
      branches: branchesOf(staff, query.branchId),
      statuses: wantedStatuses(query),
      ...numberOrName(query.q),
    },
    query,
  );
  return { ...page, items: page.items.map(order => ({ ...order, ...queueDetails(staff, order) })) };
};
