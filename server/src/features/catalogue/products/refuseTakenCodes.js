import { Conflict } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { cast, col, fn, Op, where } from 'sequelize';
import { Product } from '../../../db/models/index.js';
import { withBarcode } from './withBarcode.js';

const WITH_CODE = {
  // Without the cast, Sequelize would double any $ in the code.
  sku: sku => where(fn('upper', col('sku')), fn('upper', cast(sku, 'text'))),
  barcode: withBarcode,
  otherBarcodes: withBarcode,
};

/** Refuses any code in `details` that another product of the pharmacy has. */
export const refuseTakenCodes = async (product, details) => {
  for (const [field, withCode] of Object.entries(WITH_CODE)) {
    for (const code of [details[field] ?? []].flat()) {
      const holder = await Product.ofTenant(product).findOne({
        where: { id: { [Op.ne]: product.id }, [Op.and]: withCode(code) },
      });
      if (holder) {
        throw new Conflict(
          holder.archived ? 'products.codeArchived' : 'products.codeTaken',
          { name: productLabel(holder), code },
          { field },
        );
      }
    }
  }
};
