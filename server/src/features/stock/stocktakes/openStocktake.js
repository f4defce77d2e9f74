import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict, found } from '@ambervial/domain/errors';
import { createOnce } from '../../../db/createOnce.js';
import { Stocktake } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { audit } from '../../identity/audit/audit.js';
import { publishStocktake } from './publishStocktake.js';
import { summarizeStocktake } from './readStocktakes.js';

export const lockOpenStocktake = async (staff, id) => {
  const stocktake = found(await Stocktake.ofBranches(staff).findByPk(id, { lock: true }));
  if (stocktake.status !== 'open') {
    throw new Conflict('stock.stocktakeClosed');
  }
  return stocktake;
};

export const openStocktake = (staff, { id, branchId }) => {
  const branch = branchOf(staff, branchId);

  return createOnce({
    id,
    sameAs: ['stocktake', branch.id],
    find: () => summarizeStocktake(staff, id),
    create: async () => {
      const number = await nextNumber(staff.tenantId, 'stocktake');
      if (await Stocktake.findOne({ where: { branchId: branch.id, status: 'open' } })) {
        throw new Conflict('stock.stocktakeOpen');
      }
      const stocktake = await Stocktake.create({
        id,
        number,
        branchId: branch.id,
        openedBy: staff.id,
      });
      await audit(staff, 'stocktake.opened', stocktake, { number });
      await publishStocktake(stocktake);
      return summarizeStocktake(staff, id);
    },
  });
};
