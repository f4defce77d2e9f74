import { LIMITS } from '@ambervial/domain/limits';
import { Op } from 'sequelize';
import { Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { IN_SHOP } from './inShop.js';

export const listCategories = async catalogue =>
  wholeList(
    await Product.ofTenant(catalogue).findAll({
      attributes: [['category', 'name']],
      where: {
        ...(catalogue.isForStaff ? { archived: false } : IN_SHOP),
        category: { [Op.ne]: '' },
      },
      group: 'category',
      order: ['category'],
      limit: LIMITS.pageSize,
    }),
  );
