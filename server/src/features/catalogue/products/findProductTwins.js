import { col, fn, where } from 'sequelize';
import { Product } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

const MOST_TWINS = 10;

/** The products with this name and strength, whichever of the two fields holds the strength. Archived ones come last. */
export const findProductTwins = async (staff, { name, strength }) =>
  wholeList(
    await Product.ofTenant(staff).findAll({
      where: where(
        fn('replace', col('sort_name'), ' ', ''),
        fn('name_key', `${name} ${strength ?? ''}`),
      ),
      order: ['archived', 'createdAt', 'id'],
      limit: MOST_TWINS,
    }),
  );
