import { col, fn, Op, where } from 'sequelize';
import { Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

const MOST_TWINS = 10;

const named = (staff, key, name) => ({
  tenantId: staff.tenantId,
  [Op.and]: where(key, fn('name_key', name)),
});

/** The products with this name and strength, whichever of the two fields holds the strength. Archived ones come last. */
export const findProductTwins = async (staff, { name, strength }) =>
  wholeList(
    await Product.findAll({
      where: named(staff, fn('replace', col('sort_name'), ' ', ''), `${name} ${strength ?? ''}`),
      order: ['archived', 'createdAt', 'id'],
      limit: MOST_TWINS,
    }),
  );
