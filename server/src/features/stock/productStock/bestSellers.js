import { col, fn } from 'sequelize';
import { Sale, SaleLine } from '../../../db/models/index.js';
import { findProducts } from '../../catalogue/search/findProducts.js';

const RECENT_SALES = 200;

const findMostSoldIds = async (branch, limit) => {
  const sales = await Sale.findAll({
    attributes: ['id'],
    where: { branchId: branch.id },
    order: [['at', 'DESC']],
    limit: RECENT_SALES,
    raw: true,
  });
  const sold = await SaleLine.findAll({
    attributes: ['productId'],
    where: { saleId: sales.map(sale => sale.id) },
    group: 'productId',
    order: [[fn('count', col('sale_id')), 'DESC'], [fn('sum', col('qty')), 'DESC'], 'productId'],
    limit,
    raw: true,
  });
  return sold.map(line => line.productId);
};

/** What the branch's latest sales held most often. The first products by name fill the page of a new shop. */
export const findBestSellerIds = async ({ tenantId, branch, isForStaff }, limit) => {
  const mostSoldIds = await findMostSoldIds(branch, limit);
  const byName = await findProducts({ tenantId, isForShop: !isForStaff }, { limit });
  return [...new Set([...mostSoldIds, ...byName.items.map(product => product.id)])].slice(0, limit);
};
