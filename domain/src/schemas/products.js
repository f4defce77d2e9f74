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
  wholeNumber,
} from './fields.js';

/** How a spreadsheet shows a long code: 3.40094E+12. */
export const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

const MOST_OTHER_BARCODES = 20;

const barcode = text().overwrite(barcodeIn).max(64);
const wholeBarcode = barcode.refine(
  code => !ROUNDED_NUMBER.test(code),
  because('products.roundedCode'),
);

const BETWEEN_CODES = /[,;|]|(?<=\d{8})[\s/]+(?=\d{8})/;

/** A list, or one text with the codes set apart. */
const barcodeList = z
  .union([z.array(z.string()), z.string()])
  .transform(codes => String(codes).split(BETWEEN_CODES))
  .transform(codes => codes.filter(code => code.trim()))
  .refine(
    codes => codes.length <= MOST_OTHER_BARCODES,
    because('products.tooManyBarcodes', { limit: MOST_OTHER_BARCODES }),
  )
  .transform(codes => codes.map(code => wholeBarcode.safeParse(code).data))
  .refine(codes => codes.every(Boolean), because('products.unreadableBarcodes'));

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
  sellLoose: z.boolean(),
  loosePrice: optional(amount),
  tracking: z.enum(TRACKINGS),
  counterOnly: z.boolean(),
  controlled: z.boolean(),
  shelf: optional(text(100)),
  otherBarcodes: barcodeList,
});

export const PRODUCT_DEFAULTS = {
  taxRate: '0',
  packSize: 1,
  orderMultiple: 1,
  sellLoose: false,
  tracking: 'lot',
  counterOnly: false,
  controlled: false,
  otherBarcodes: [],
};

export const newProductSchema = productSchema
  .partial(Object.fromEntries(Object.keys(PRODUCT_DEFAULTS).map(field => [field, true])))
  .extend({ id });

export const productChangesSchema = productSchema.extend({ archived: z.boolean() }).partial();

const TILL_PAGE_SIZE = 500;

export const tillProductsQuerySchema = z.object({
  after: wholeNumber(0, Number.MAX_SAFE_INTEGER).default(0),
  limit: wholeNumber(1, TILL_PAGE_SIZE).default(TILL_PAGE_SIZE),
});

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
  rxRequired: optional(flag),
  inStock: optional(flag),
  archived: optional(flag),
  sort: optional(z.enum(['name', 'top'])),
});
