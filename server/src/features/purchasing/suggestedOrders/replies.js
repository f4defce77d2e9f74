import { z } from 'zod';
import { Product, PurchaseOrder } from '../../../db/models/index.js';
import { fieldsOf, id } from '../../../http/replies.js';
import { purchaseOrderHeading } from '../purchaseOrders/replies.js';

export const suggestion = z
  .object({
    ...fieldsOf(Product, 'id name strength form packSize orderMultiple'),
    productId: id,
    sellable: z.int(),
    sellableLoose: z.int(),
    onOrder: z.int(),
    waiting: z.int(),
    owedUnits: z.int(),
    reorderLevel: z.int(),
    sold: z.int(),
    soldLoose: z.int(),
    inStockDays: z.int(),
    supplierName: z.string().nullable(),
    qty: z.int(),
  })
  .meta({ id: 'SuggestedOrder' });

export const suggestedDrafts = z.object({
  id,
  drafts: z.array(purchaseOrderHeading.extend(fieldsOf(PurchaseOrder, 'tenantId suggestionId'))),
});
