import { z } from 'zod';
import { Product, Repricing, RepricingLine } from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';
import { product } from '../../catalogue/products/replies.js';

export const productCost = z.object({ costPrice: decimal.nullable() });

export const productBelowCost = product.extend({ costPrice: decimal, oldCost: decimal.nullable() });

export const repricing = z
  .object({
    ...fieldsOf(
      Repricing,
      `id category supplierId method percent roundTo status
       lineCount belowCost withoutCost restored at`,
    ),
    supplier: z.object({ name: z.string() }).nullable(),
  })
  .meta({ id: 'Repricing' });

export const repricingLine = z.object({
  ...fieldsOf(RepricingLine, 'productId oldPrice newPrice oldLoosePrice newLoosePrice isBelowCost'),
  product: z.object(fieldsOf(Product, 'name strength form packSize')),
});
