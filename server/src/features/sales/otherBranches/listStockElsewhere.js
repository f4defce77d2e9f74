import { found } from '@ambervial/domain/errors';
import { Op } from 'sequelize';
import { Branch, Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { sellableAt } from './queries.js';

export const listStockElsewhere = async (branch, productId) => {
  const { id } = found(await Product.ofTenant(branch).findByPk(productId));
  const others = await Branch.ofTenant(branch).findAll({ where: { id: { [Op.ne]: branch.id } } });
  return wholeList(await sellableAt(others, id));
};
