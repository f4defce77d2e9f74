import { branchIdsOf } from '@ambervial/domain/branchReach';
import { pageOfLastDeliveries } from './queries.js';
import { findSupplier } from './readSuppliers.js';

export const listSuppliedProducts = async (staff, id, { branchId, ...page }) =>
  pageOfLastDeliveries(await findSupplier(staff, id), branchIdsOf(staff, branchId), page);
