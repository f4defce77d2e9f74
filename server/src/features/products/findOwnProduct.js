import { found } from '@ambervial/domain/errors';
import { Product } from '../../db/models/Product.js';

export const findOwnProduct = async ({ tenantId }, id) =>
  found(await Product.findOne({ where: { id, tenantId } }));
