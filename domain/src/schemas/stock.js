import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ADJUSTMENT_KINDS } from '../stock/adjustments.js';
import { readExpiry } from '../stock/readExpiry.js';
import {
  amount,
  because,
  branchChoice,
  branchPageQuery,
  flag,
  id,
  optional,
  quantity,
  searchQuery,
  text,
  wholeNumber,
} from './fields.js';

export const batchNo = text(40);

/** A date, or a month and year as a pack prints them. */
export const expiry = text(20)
  .transform(readExpiry)
  .refine(dates => dates.length > 0, because('stock.expiryUnreadable'))
  .refine(dates => dates.length < 2, because('stock.expiryAmbiguous'))
  .transform(([date]) => date);

export const unitCount = wholeNumber(0, LIMITS.quantity);

/** For a route, which learns the product later and then asks `lotOf`. */
export const lotFields = { batchNo: optional(batchNo), expiry: optional(expiry) };

/** For a form, which knows the product. */
export const lotFieldsFor = ({ tracking }) =>
  tracking === 'lot' ? { batchNo, expiry } : lotFields;

export const lotSchema = z.object({ batchNo, expiry, qty: quantity, costPrice: amount });

export const newBatchSchema = lotSchema.extend({ ...branchChoice.shape, id, productId: id });

export const batchQuerySchema = branchPageQuery.extend({
  productId: optional(id),
  inStock: optional(flag),
});

export const moveQuerySchema = branchPageQuery.extend({ productId: id });

export const productFilterSchema = searchQuery.extend({
  barcode: optional(text()),
  category: optional(text()),
});

export const levelQuerySchema = productFilterSchema.extend({
  ...branchChoice.shape,
  show: z.enum(['all', 'low', 'out', 'expiring']).default('all'),
  archived: flag.default(false),
});

export const reorderLevelSchema = branchChoice.extend({ reorderLevel: unitCount });

export const quarantineSchema = z.object({ id, qty: quantity, note: text(300) });

export const adjustmentSchema = z.object({
  id,
  kind: z.enum(ADJUSTMENT_KINDS),
  qty: quantity,
  fromQuarantine: flag.default(false),
  note: optional(text(300)),
});

export const expiredWriteOffSchema = branchChoice.extend({
  expectedQty: optional(z.number().int()),
});
