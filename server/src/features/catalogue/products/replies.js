import { z } from 'zod';
import { Product } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const product = z
  .object(
    fieldsOf(
      Product,
      `id tenantId name genericName form strength category price taxRate
       rxRequired sku barcode packSize orderMultiple archived photoId
       sellLoose loosePrice tracking counterOnly controlled shelf otherBarcodes priceChangedAt`,
    ),
  )
  .meta({ id: 'Product' });

/** What customers may know of a product. */
export const listedProduct = z.object(
  fieldsOf(
    Product,
    `id tenantId name genericName form strength category price taxRate
     rxRequired barcode packSize sellLoose loosePrice photoId`,
  ),
);

export const savedProduct = product.extend(fieldsOf(Product, 'createdAt'));

export const category = z.object({ name: z.string() });
