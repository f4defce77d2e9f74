import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { barcodeIn } from '../products/barcodeIn.js';
import { TRACKINGS } from '../products/kinds.js';
import {
  amount,
  because,
  branchPageQuery,
  flag,
  id,
  optional,
  percent,
  quantity,
  text,
} from './fields.js';

/** How a spreadsheet shows a long code: 3.40094E+12. */
export const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

const MOST_OTHER_BARCODES = 20;

const barcode = text().overwrite(barcodeIn).max(64);
const wholeBarcode = barcode.refine(
  code => !ROUNDED_NUMBER.test(code),
  because('products.roundedCode'),
);

export const productSchema = z.object({
  name: text(300),
  genericName: optional(text(300)),
  strength: optional(text(100)),
  form: optional(text(120)),
  category: optional(text(100)),
  price: amount,
  taxRate: percent,
  rxRequired: z.boolean(),
  sku: optional(text(64)),
  barcode: optional(wholeBarcode),
  packSize: quantity,
  orderMultiple: quantity,
});

const furtherDetails = z
  .object({
    sellLoose: z.boolean(),
    loosePrice: optional(amount),
    tracking: z.enum(TRACKINGS),
    counterOnly: z.boolean(),
    shelf: optional(text(40)),
    otherBarcodes: z.array(wholeBarcode).max(MOST_OTHER_BARCODES),
  })
  .partial();

export const PRODUCT_DEFAULTS = { taxRate: '0', packSize: 1, orderMultiple: 1 };

export const newProductSchema = productSchema
  .partial({ taxRate: true, packSize: true, orderMultiple: true })
  .extend({ id, ...furtherDetails.shape });

export const productChangesSchema = productSchema
  .extend({ archived: z.boolean(), ...furtherDetails.shape })
  .partial();

export const productQuerySchema = branchPageQuery.extend({
  q: optional(text(300)),
  barcode: optional(barcode),
  category: optional(text()),
  ids: optional(
    z
      .string()
      .transform(ids => ids.split(','))
      .pipe(z.array(id).max(LIMITS.pageSize)),
  ),
  inStock: optional(flag),
  archived: optional(flag),
  sort: optional(z.enum(['name', 'top'])),
});
