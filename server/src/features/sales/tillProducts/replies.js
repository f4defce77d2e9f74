import { TILL_FIELDS } from '@ambervial/domain/products/catalogueCopy';
import { z } from 'zod';
import { Product } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const tillProduct = z.object(fieldsOf(Product, `${TILL_FIELDS.join(' ')} archived`));

export const changedProducts = z.object({
  items: z.array(tillProduct),
  revision: z.int(),
  checksum: z.int().nullable(),
});
