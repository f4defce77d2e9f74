import { queryRow, sql } from '../../../db/query.js';
import { listLevels, productsThatAre } from '../../stock/levels/readLevels.js';

export const countStockOuts = async branch => ({
  branchId: branch.id,
  branchName: branch.name,
  ...(await queryRow(sql`SELECT count(*)::int FROM (${productsThatAre('out', branch)}) missing`)),
});

const briefly = ({ id, name, strength, form, packSize, onHand }) => ({
  id,
  name,
  strength,
  form,
  packSize,
  onHand,
});

export const listStockOuts = async (staff, query) => {
  const { items, nextCursor } = await listLevels(staff, { ...query, show: 'out' });
  return { items: items.map(briefly), nextCursor };
};
