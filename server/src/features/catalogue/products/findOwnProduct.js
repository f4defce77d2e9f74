import { found } from '@ambervial/domain/errors';
import { Product } from '../../../db/models/index.js';

export const findOwnProduct = async (staff, id) =>
  found(await Product.ofTenant(staff).findByPk(id));
