import { col, fn, Op } from 'sequelize';
import { Product } from '../../../db/models/index.js';
import { tillProduct } from './replies.js';

/** The checksum of the products on sale, unless any has changed after `revision`. One statement sees both. */
const checksumAt = async (staff, revision) => {
  const parts = await Product.ofTenant(staff).findAll({
    attributes: [
      'archived',
      [fn('max', col('revision')), 'latest'],
      [fn('bit_xor', col('stamp')), 'checksum'],
    ],
    group: 'archived',
    raw: true,
  });
  return parts.some(part => Number(part.latest) > revision)
    ? null
    : (parts.find(part => !part.archived)?.checksum ?? 0);
};

/** A page of the products that changed `after` a revision. It has a `checksum` once there are no more. */
export const listChangedProducts = async (staff, { after, limit }) => {
  const items = await Product.ofTenant(staff).findAll({
    attributes: [...Object.keys(tillProduct.shape), 'revision'],
    where: { revision: { [Op.gt]: after } },
    order: ['revision'],
    limit,
    raw: true,
  });
  const revision = Number(items.at(-1)?.revision ?? after);
  return {
    items,
    revision,
    checksum: items.length < limit ? await checksumAt(staff, revision) : null,
  };
};
