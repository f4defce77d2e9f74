import { found } from '@ambervial/domain/errors';
import { Branch, Product } from '../../../db/models/index.js';
import { FileReply } from '../../../http/FileReply.js';
import { IN_SHOP } from '../products/inShop.js';

const WITH_PHOTO = {
  attributes: ['id', 'tenantId'],
  include: { association: 'photo', required: true },
};

const fileOf = ({ photo }) => ({ name: 'product.jpg', content: photo.image });

export const readOwnPhoto = async (staff, productId) =>
  new FileReply(fileOf(found(await Product.ofTenant(staff).findByPk(productId, WITH_PHOTO))));

/** A photo, for as long as its product is in the shop of a listed pharmacy. */
export const readShopPhoto = async photoId => {
  const product = found(await Product.findOne({ ...WITH_PHOTO, where: { ...IN_SHOP, photoId } }));
  found(await Branch.scope('listed').count({ where: { tenantId: product.tenantId } }));
  return new FileReply({ ...fileOf(product), mayBeKept: true });
};
