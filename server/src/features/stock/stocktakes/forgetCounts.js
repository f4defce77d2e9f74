import { Stocktake, StocktakeCount, StocktakeLine } from '../../../db/models/index.js';
import { publishStocktake } from './publishStocktake.js';

/**
 * Puts a locked product back among those to count in the branches' open stocktakes. A count names its lots and
 * packs, so it no longer fits the books once one of those is corrected.
 */
export const forgetCounts = async (productId, branchIds) => {
  for (const stocktake of await Stocktake.findAll({
    where: { branchId: branchIds, status: 'open' },
  })) {
    const where = { stocktakeId: stocktake.id, productId };
    await StocktakeCount.destroy({ where });
    await StocktakeLine.destroy({ where });
    await publishStocktake(stocktake);
  }
};
