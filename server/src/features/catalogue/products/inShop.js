import { Op } from 'sequelize';

/** A `where` for the products that customers may see and order. */
export const IN_SHOP = { archived: false, counterOnly: false, tracking: { [Op.ne]: 'none' } };
