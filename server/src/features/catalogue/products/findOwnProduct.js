import { found } from '@ambervial/domain/errors';
import { Product } from '../../../db/models/index.js';

export const findOwnProduct = async ({ tenantId }, id) =>
  found(await Product.findOne({ where: { id, tenantId } }));
