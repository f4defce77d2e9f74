import { found } from '@ambervial/domain/errors';
import { isNothing, sellableOf } from '@ambervial/domain/stock/quantity';
import { Op } from 'sequelize';
import { Branch, Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { readStock } from '../../stock/ledger/readStock.js';

export const listStockElsewhere = async (branch, productId) => {
  const { id } = found(await Product.ofTenant(branch).findByPk(productId));
  const others = await Branch.ofTenant(branch).findAll({
    where: { id: { [Op.ne]: branch.id } },
    order: ['name'],
  });
  const shelves = await Promise.all(
    others.map(async other => ({
      ...(await readStock(other, [id], { onHand: true })).get(id),
      branchName: other.name,
    })),
  );
  return wholeList(shelves.filter(shelf => !isNothing(sellableOf(shelf))));
};
