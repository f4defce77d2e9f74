import { roleCan } from '@ambervial/domain/roles';
import { listWalkIns } from './callWalkIns.js';
import { listRecallCustomers } from './readRecalls.js';
import { traceLot } from './traceLot.js';

/** All that this role is shown of a recall as it opens. Each part is the reply of a call of its own. */
export const openRecall = async (staff, { id, productId, batchNo }, { limit }) => ({
  ...{ id, productId, batchNo },
  trace: await traceLot(staff, { productId, batchNo }),
  ...(roleCan(staff.role, 'read', 'patients') && {
    walkIns: await listWalkIns(staff, id, { limit }),
  }),
  ...(roleCan(staff.role, 'write', 'quarantine') && {
    customers: await listRecallCustomers(staff, id, { limit }),
  }),
});
