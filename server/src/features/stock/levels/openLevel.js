import { LIMITS } from '@ambervial/domain/limits';
import { roleCan } from '@ambervial/domain/roles';
import { readSubstances } from '../../catalogue/substances/productSubstances.js';
import { listMoves } from '../batches/listMoves.js';
import { listBatches } from '../batches/readBatches.js';
import { findLevel } from './readLevels.js';

/** All that Inventory shows of a product as it opens. Each part is the reply of a call of its own. */
export const openLevel = async (staff, productId, { branchId, limit }) => {
  const shelf = { branchId, productId };
  const level = await findLevel(staff, productId, { branchId });

  return {
    level,
    batches: await listBatches(staff, { ...shelf, inStock: true, limit: LIMITS.pageSize }),
    moves: await listMoves(staff, { ...shelf, limit }),
    substances: roleCan(staff.role, 'read', 'patients') ? await readSubstances(level) : undefined,
  };
};
