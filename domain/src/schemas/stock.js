import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { hasLots } from '../products/kinds.js';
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
import { withQuantity } from './quantityLines.js';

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
export const lotFieldsFor = product => (hasLots(product) ? { batchNo, expiry } : lotFields);

export const lotSchema = z.object({ batchNo, expiry, qty: quantity, costPrice: amount });

const newBatchWith = lot =>
  withQuantity({ ...branchChoice.shape, id, productId: id, ...lot, costPrice: amount });

export const newBatchSchema = newBatchWith(lotFields);

export const newBatchSchemaFor = product => newBatchWith(lotFieldsFor(product));

export const batchCorrectionSchema = z.object({
  ...lotFields,
  costPrice: amount.optional(),
  reason: text(300),
});

export const batchQuerySchema = branchPageQuery.extend({
  productId: optional(id),
  inStock: optional(flag),
  soldOut: optional(flag),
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

export const quarantineSchema = withQuantity({ id, note: text(300) });

export const adjustmentSchema = withQuantity({
  id,
  kind: z.enum(ADJUSTMENT_KINDS),
  fromQuarantine: flag.default(false),
  note: optional(text(300)),
});

export const expiredWriteOffSchema = branchChoice.extend({
  expectedQty: optional(z.number().int()),
  expectedLooseQty: optional(z.number().int()),
});
