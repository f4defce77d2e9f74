import { roleCan } from '@ambervial/domain/roles';
import { listWalkIns } from './callWalkIns.js';
import { listRecallCustomers } from './readRecalls.js';
import { traceLot } from './traceLot.js';

/** All that this role is shown of a recall as it opens. Each part is the reply of a call of its own. */
export const openRecall = async (staff, { id, productId, batchNo }, { limit }) => {
  const [trace, walkIns, customers] = await Promise.all([
    traceLot(staff, { productId, batchNo }),
    roleCan(staff.role, 'read', 'patients') ? listWalkIns(staff, id, { limit }) : undefined,
    roleCan(staff.role, 'write', 'quarantine')
      ? listRecallCustomers(staff, id, { limit })
      : undefined,
  ]);
  return { id, productId, batchNo, trace, walkIns, customers };
};
