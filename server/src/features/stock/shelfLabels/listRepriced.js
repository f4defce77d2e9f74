import { branchOf } from '@ambervial/domain/branchReach';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { Product } from '../../../db/models/index.js';

export const listRepriced = (staff, { branchId, from, to, ...page }) =>
  findPage(
    Product.ofTenant(staff),
    {
      where: {
        archived: false,
        tracking: { [Op.ne]: 'none' },
        priceChangedAt: { [Op.ne]: null },
        ...inPeriod('priceChangedAt', { from, to }, branchOf(staff, branchId).timeZone),
      },
      order: ['sortName', 'id'],
    },
    page,
  );
